<resources>
    <string name="app_name">Curbnote</string>
</resources>
