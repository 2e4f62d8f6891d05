<resources>
    <string name="app_name">Kapsel Staging</string>
</resources>
