<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/forest_wallpaper"
    android:orientation="vertical"
    android:paddingTop="@dimen/overlay_padding_top"
    android:paddingBottom="48dp">

    <ScrollView
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_weight="1"
        android:fillViewport="true">

        <LinearLayout
            android:layout_width="match_parent"
            android:layout_height="wrap_content"
            android:orientation="vertical">

            <include layout="@layout/overlay_header" />

            <LinearLayout
                android:layout_width="match_parent"
                android:layout_height="wrap_content"
                android:layout_weight="1"
                android:gravity="center"
                android:orientation="vertical">

                <ImageView
                    android:id="@+id/overlay_logo"
                    android:layout_width="wrap_content"
                    android:layout_height="wrap_content"
                    android:importantForAccessibility="no"
                    android:src="@drawable/logo" />

                <include layout="@layout/keypad_prompt" />

                <include layout="@layout/keypad" />
            </LinearLayout>
        </LinearLayout>
    </ScrollView>

    <include layout="@layout/overlay_footer" />
</LinearLayout>
