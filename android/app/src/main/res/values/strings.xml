<resources>
    <string name="app_name">Twoyes</string>
</resources>
