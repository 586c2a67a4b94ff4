<!-- The paths of assets/icon.svg -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M63.2,28.6 A27,27 0 1 1 44.8,28.6 M27,54 H31 M81,54 H77 M54,81 V77"
        android:strokeAlpha="0.55"
        android:strokeColor="#ffffff"
        android:strokeLineCap="round"
        android:strokeWidth="2" />
    <path
        android:pathData="M50.4,32.5 V23.5 L57.6,32.5 V23.5"
        android:strokeColor="#ffffff"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2.4" />
    <path android:fillColor="#ffffff" android:pathData="M54,37 L42,70 L54,63.5 Z" />
    <path android:fillAlpha="0.7" android:fillColor="#ffffff" android:pathData="M54,37 L66,70 L54,63.5 Z" />
</vector>
