<resources>
    <color name="app_accent">#FF9F45</color>
    <color name="app_background">#1C1C1D</color>
</resources>
