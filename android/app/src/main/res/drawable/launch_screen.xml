<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/launch" />
    <!-- The size at which Android 12's own splash screen draws it. -->
    <item
        android:width="288dp"
        android:height="288dp"
        android:drawable="@drawable/north_arrow"
        android:gravity="center" />
</layer-list>
