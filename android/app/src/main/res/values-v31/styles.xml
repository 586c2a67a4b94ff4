<resources>
    <style name="AppTheme" parent="BaseTheme">
        <item name="android:windowSplashScreenBackground">@color/launch</item>
        <item name="android:windowSplashScreenAnimatedIcon">@drawable/north_arrow</item>
    </style>
</resources>
