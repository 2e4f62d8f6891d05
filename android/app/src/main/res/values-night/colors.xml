<resources>
    <color name="accent">#FF9500</color>
    <color name="background">#2A2A2A</color>
</resources>
