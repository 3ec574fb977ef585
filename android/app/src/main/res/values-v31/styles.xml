<resources>

    <!-- The system draws the app icon on the window's background. -->
    <style name="LaunchTheme" parent="AppTheme" />

</resources>
