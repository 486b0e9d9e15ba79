<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="360dp"
    android:height="780dp"
    android:viewportWidth="360"
    android:viewportHeight="780">
    <path android:pathData="M0 0H360V780H0Z">
        <aapt:attr name="android:fillColor">
            <gradient
                android:endX="0"
                android:endY="780"
                android:startX="0"
                android:startY="0"
                android:type="linear">
                <item android:color="@color/forest_sky_top" android:offset="0" />
                <item android:color="@color/forest_sky_middle" android:offset="0.4" />
                <item android:color="@color/forest_sky_bottom" android:offset="0.72" />
            </gradient>
        </aapt:attr>
    </path>
    <path
        android:fillColor="@color/forest_dune_1"
        android:pathData="M0 540C50 506 100 504 152 528C215 558 280 560 360 495V780H0Z" />
    <path
        android:fillColor="@color/forest_dune_2"
        android:pathData="M0 575C45 595 95 602 150 580C215 552 275 545 360 590V780H0Z" />
    <path
        android:fillColor="@color/forest_dune_3"
        android:pathData="M0 650C55 618 115 618 180 642C245 664 300 660 360 628V780H0Z" />
    <path
        android:fillColor="@color/forest_dune_4"
        android:pathData="M0 702C60 720 125 712 190 688C250 666 305 670 360 698V780H0Z" />
    <path
        android:fillColor="@color/overlay_scrim"
        android:pathData="M0 0H360V780H0Z" />
</vector>
