<?xml version="1.0" encoding="utf-8"?>
<!-- The clock sizes are in dp, because they already exceed the largest scaled body text. -->
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:gravity="center_horizontal"
    android:orientation="vertical">

    <ImageView
        android:layout_width="wrap_content"
        android:layout_height="wrap_content"
        android:contentDescription="@string/overlay_locked"
        android:src="@drawable/ic_overlay_lock" />

    <TextView
        android:id="@+id/overlay_date"
        style="@style/OverlayText"
        android:layout_marginTop="12dp" />

    <TextClock
        android:id="@+id/overlay_clock_large"
        style="@style/OverlayText.Clock"
        android:textSize="92dp" />

    <TextClock
        android:id="@+id/overlay_clock_small"
        style="@style/OverlayText.Clock"
        android:textSize="48dp" />

    <TextView
        android:id="@+id/overlay_unpin_hint"
        style="@style/OverlayText.Detail"
        android:layout_marginHorizontal="16dp"
        android:layout_marginVertical="4dp"
        android:text="@string/overlay_unpin_hint" />
</LinearLayout>
