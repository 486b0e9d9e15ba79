<?xml version="1.0" encoding="utf-8"?>
<!-- Covers one floating window. -->
<ImageView xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@color/forest_sky_top"
    android:contentDescription="@string/overlay_locked"
    android:scaleType="center"
    android:src="@drawable/ic_overlay_lock" />
