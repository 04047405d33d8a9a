<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/taplet_background" />
    <item android:width="96dp" android:height="96dp" android:gravity="center">
        <shape>
            <corners android:radius="22dp" />
            <solid android:color="@color/taplet_accent" />
        </shape>
    </item>
    <item
        android:width="96dp"
        android:height="96dp"
        android:drawable="@drawable/logo_mark"
        android:gravity="center" />
</layer-list>
