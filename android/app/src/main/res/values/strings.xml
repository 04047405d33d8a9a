<resources>
    <string name="app_name">Taplet</string>
</resources>
