<?xml version="1.0" encoding="utf-8"?>
<!-- Also the splash logo and the monochrome icon. The flourish stays inside the 66 dp safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.54"
        android:scaleY="0.54"
        android:translateX="26.5"
        android:translateY="28">
        <path
            android:pathData="M8 72 C26 66 46 38 48 20 C49 6 33 8 31 28 C29 50 33 84 46 80 C56 77 62 52 68 52 C73 52 68 72 76 72 C82 72 88 64 94 58"
            android:strokeColor="@color/logo"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="7" />
    </group>
</vector>
