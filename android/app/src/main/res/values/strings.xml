<resources>
    <string name="app_name">Kapsel</string>
</resources>
