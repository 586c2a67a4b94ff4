<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@drawable/icon_background" />
    <foreground android:drawable="@drawable/north_arrow" />
    <monochrome android:drawable="@drawable/north_arrow" />
</adaptive-icon>
