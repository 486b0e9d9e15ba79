<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@+id/keypad"
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:gravity="center_horizontal"
    android:orientation="vertical">

    <LinearLayout
        android:id="@+id/keypad_dots"
        android:layout_width="match_parent"
        android:layout_height="32dp"
        android:accessibilityLiveRegion="polite"
        android:gravity="center"
        android:importantForAccessibility="yes" />

    <LinearLayout
        android:layout_width="wrap_content"
        android:layout_height="wrap_content">

        <Button
            android:id="@+id/keypad_1"
            style="@style/OverlayText.Key" />

        <Button
            android:id="@+id/keypad_2"
            style="@style/OverlayText.Key" />

        <Button
            android:id="@+id/keypad_3"
            style="@style/OverlayText.Key" />
    </LinearLayout>

    <LinearLayout
        android:layout_width="wrap_content"
        android:layout_height="wrap_content">

        <Button
            android:id="@+id/keypad_4"
            style="@style/OverlayText.Key" />

        <Button
            android:id="@+id/keypad_5"
            style="@style/OverlayText.Key" />

        <Button
            android:id="@+id/keypad_6"
            style="@style/OverlayText.Key" />
    </LinearLayout>

    <LinearLayout
        android:layout_width="wrap_content"
        android:layout_height="wrap_content">

        <Button
            android:id="@+id/keypad_7"
            style="@style/OverlayText.Key" />

        <Button
            android:id="@+id/keypad_8"
            style="@style/OverlayText.Key" />

        <Button
            android:id="@+id/keypad_9"
            style="@style/OverlayText.Key" />
    </LinearLayout>

    <LinearLayout
        android:layout_width="wrap_content"
        android:layout_height="wrap_content">

        <ImageButton
            android:id="@+id/keypad_delete"
            style="@style/OverlayIconKey"
            android:contentDescription="@string/keypad_delete"
            android:src="@drawable/ic_overlay_backspace" />

        <Button
            android:id="@+id/keypad_0"
            style="@style/OverlayText.Key" />

        <ImageButton
            android:id="@+id/keypad_submit"
            style="@style/OverlayIconKey"
            android:contentDescription="@string/keypad_submit"
            android:src="@drawable/ic_overlay_arrow_right" />
    </LinearLayout>
</LinearLayout>
