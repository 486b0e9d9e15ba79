<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:gravity="center_vertical"
    android:paddingHorizontal="@dimen/overlay_footer_padding_horizontal"
    android:paddingTop="8dp">

    <ImageButton
        android:id="@+id/overlay_call"
        style="@style/OverlayShortcut"
        android:contentDescription="@string/overlay_call"
        android:src="@drawable/ic_overlay_call" />

    <LinearLayout
        android:layout_width="0dp"
        android:layout_height="wrap_content"
        android:layout_marginHorizontal="8dp"
        android:layout_weight="1"
        android:gravity="center">

        <Button
            android:id="@+id/overlay_launch"
            style="@style/OverlayText.Button" />
    </LinearLayout>

    <ImageButton
        android:id="@+id/overlay_alarm"
        style="@style/OverlayShortcut"
        android:contentDescription="@string/overlay_alarm"
        android:src="@drawable/ic_overlay_alarm" />
</LinearLayout>
