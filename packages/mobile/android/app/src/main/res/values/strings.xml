<resources>
    <string name="app_name">Nodkin</string>
</resources>
