<resources>
    <string name="app_name">Amps</string>
</resources>
