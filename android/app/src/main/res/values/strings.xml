<resources>
    <string name="app_name">Fixlane</string>
</resources>
