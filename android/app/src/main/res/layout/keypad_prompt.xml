<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@+id/keypad_prompt"
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:gravity="center_horizontal"
    android:orientation="vertical"
    android:paddingHorizontal="16dp"
    android:paddingVertical="8dp">

    <TextView
        android:id="@+id/keypad_title"
        style="@style/OverlayText"
        android:accessibilityLiveRegion="polite" />

    <TextView
        android:id="@+id/keypad_detail"
        style="@style/OverlayText.Detail"
        android:layout_marginTop="4dp" />

    <TextView
        android:id="@+id/keypad_warning"
        style="@style/OverlayText"
        android:layout_marginTop="8dp"
        android:accessibilityLiveRegion="polite"
        android:textSize="14sp" />
</LinearLayout>
