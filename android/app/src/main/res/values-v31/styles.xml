<resources>
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowSplashScreenAnimatedIcon">@drawable/launch_mark</item>
        <item name="android:windowSplashScreenBackground">@color/background</item>
    </style>
</resources>
