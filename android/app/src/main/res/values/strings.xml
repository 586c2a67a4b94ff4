<resources>
    <string name="app_name" translatable="false">Northing</string>
</resources>
