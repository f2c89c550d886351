<resources>
    <string name="app_name">Pinnie</string>
</resources>
