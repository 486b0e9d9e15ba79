<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:pathData="M0 0H108V108H0Z">
        <aapt:attr name="android:fillColor">
            <gradient
                android:endX="0"
                android:endY="108"
                android:startX="0"
                android:startY="0"
                android:type="linear">
                <item android:color="@color/forest_sky_top" android:offset="0.12" />
                <item android:color="@color/forest_sky_middle" android:offset="0.56" />
                <item android:color="@color/forest_sky_bottom" android:offset="1" />
            </gradient>
        </aapt:attr>
    </path>
    <path
        android:fillColor="@color/forest_dune_3"
        android:pathData="M0 82C18 74 34 76 52 81C70 86 88 80 108 72V108H0Z" />
</vector>
