<resources>
    <color name="accent">#A85200</color>
    <color name="background">#FFFFFF</color>
    <color name="ic_launcher_background">#2A2A2A</color>
</resources>
