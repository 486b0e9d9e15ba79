<?xml version="1.0" encoding="utf-8"?>
<View xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="12dp"
    android:layout_height="12dp"
    android:layout_marginHorizontal="7dp"
    android:background="@drawable/keypad_dot" />
