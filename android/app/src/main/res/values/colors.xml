<resources>
    <color name="app_accent">#E4760F</color>
    <color name="app_background">#FFFFFF</color>
</resources>
