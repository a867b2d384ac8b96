<resources>
    <string name="app_name">Sennight</string>
</resources>
