<?xml version="1.0" encoding="utf-8"?>
<ripple xmlns:android="http://schemas.android.com/apk/res/android"
    android:color="@color/overlay_ripple">
    <item>
        <shape>
            <corners android:radius="36dp" />
            <solid android:color="@color/overlay_button" />
        </shape>
    </item>
    <item android:id="@android:id/mask">
        <shape>
            <corners android:radius="36dp" />
            <solid android:color="@android:color/white" />
        </shape>
    </item>
</ripple>
