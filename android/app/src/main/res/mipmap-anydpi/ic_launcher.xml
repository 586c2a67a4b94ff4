<!-- For Android 7, which has no adaptive icons. -->
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item>
        <shape android:shape="oval">
            <gradient android:angle="270" android:endColor="@color/icon_bottom" android:startColor="@color/icon_top" />
        </shape>
    </item>
    <item android:drawable="@drawable/north_arrow" />
</layer-list>
