<resources>
    <string name="app_name">Soleboard</string>
</resources>
