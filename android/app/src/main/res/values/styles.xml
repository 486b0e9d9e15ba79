<?xml version="1.0" encoding="utf-8"?>
<resources>
    <!-- OverlayView loads the font that android:tag names from assets/fonts. -->
    <style name="OverlayText" parent="">
        <item name="android:layout_width">wrap_content</item>
        <item name="android:layout_height">wrap_content</item>
        <item name="android:gravity">center</item>
        <item name="android:includeFontPadding">false</item>
        <item name="android:tag">Inter-Medium</item>
        <item name="android:textColor">@color/overlay_text</item>
        <item name="android:textSize">17sp</item>
    </style>

    <style name="OverlayText.Clock">
        <item name="android:fontFeatureSettings">tnum</item>
        <item name="android:format12Hour">h:mm</item>
        <item name="android:format24Hour">HH:mm</item>
        <item name="android:letterSpacing">-0.03</item>
        <item name="android:tag">Inter-SemiBold</item>
    </style>

    <style name="OverlayText.Detail">
        <item name="android:fontFeatureSettings">tnum</item>
        <item name="android:tag">Inter-Regular</item>
        <item name="android:textColor">@color/overlay_text_secondary</item>
        <item name="android:textSize">14sp</item>
    </style>

    <!-- The text size is in dp, because the label is one word in a fixed width between the shortcuts. -->
    <style name="OverlayText.Button">
        <item name="android:background">@drawable/overlay_button</item>
        <item name="android:minHeight">48dp</item>
        <item name="android:minWidth">104dp</item>
        <item name="android:paddingHorizontal">16dp</item>
        <item name="android:stateListAnimator">@null</item>
        <item name="android:textAllCaps">false</item>
        <item name="android:textSize">15dp</item>
    </style>

    <!-- The text size is in dp, because a key does not grow with the font scale. -->
    <style name="OverlayText.Key">
        <item name="android:layout_width">@dimen/keypad_key_size</item>
        <item name="android:layout_height">@dimen/keypad_key_size</item>
        <item name="android:layout_marginHorizontal">@dimen/keypad_key_margin_horizontal</item>
        <item name="android:layout_marginVertical">@dimen/keypad_key_margin_vertical</item>
        <item name="android:background">@drawable/overlay_button</item>
        <item name="android:stateListAnimator">@null</item>
        <item name="android:tag">Inter-Regular</item>
        <item name="android:textSize">30dp</item>
    </style>

    <style name="OverlayIconKey" parent="">
        <item name="android:layout_width">@dimen/keypad_key_size</item>
        <item name="android:layout_height">@dimen/keypad_key_size</item>
        <item name="android:layout_marginHorizontal">@dimen/keypad_key_margin_horizontal</item>
        <item name="android:layout_marginVertical">@dimen/keypad_key_margin_vertical</item>
        <item name="android:background">?android:attr/selectableItemBackgroundBorderless</item>
    </style>

    <style name="OverlayShortcut" parent="">
        <item name="android:layout_width">56dp</item>
        <item name="android:layout_height">56dp</item>
        <item name="android:background">@drawable/overlay_button</item>
    </style>
</resources>
