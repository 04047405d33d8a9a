<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="68"
    android:viewportHeight="68">
    <group android:translateX="-14" android:translateY="-14">
        <path
            android:pathData="M34,23V59a14,14 0 0 0 14,14h2M23,41h23"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="11" />
        <path
            android:pathData="M59,31.5a16,16 0 0 1 0,19M69,24.25a28.5,28.5 0 0 1 0,33.5"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="7" />
    </group>
</vector>
