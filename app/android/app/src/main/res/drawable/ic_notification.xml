<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp" android:viewportWidth="24" android:viewportHeight="24">
    <path android:pathData="M7,3v17M17,3v17M4,7h16M4,16h16M7,16l10,-9M3,21h18"
        android:strokeColor="#FFFFFF" android:strokeWidth="2" android:strokeLineCap="round" />
</vector>
