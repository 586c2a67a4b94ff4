<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="270" android:endColor="@color/icon_bottom" android:startColor="@color/icon_top" />
</shape>
