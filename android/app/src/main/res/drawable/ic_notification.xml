<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="100"
    android:viewportHeight="100">
    <group
        android:translateX="-1"
        android:translateY="4">
        <path
            android:pathData="M8 72 C26 66 46 38 48 20 C49 6 33 8 31 28 C29 50 33 84 46 80 C56 77 62 52 68 52 C73 52 68 72 76 72 C82 72 88 64 94 58"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="9" />
    </group>
</vector>
