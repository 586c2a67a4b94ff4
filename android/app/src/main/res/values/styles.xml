<resources>
    <style name="BaseTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <!-- Shows until the app has read its settings and draws over it. -->
        <item name="android:windowBackground">@drawable/launch_screen</item>
    </style>

    <style name="AppTheme" parent="BaseTheme" />
</resources>
