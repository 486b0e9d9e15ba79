<?xml version="1.0" encoding="utf-8"?>
<resources>
    <dimen name="keypad_key_size">48dp</dimen>
    <dimen name="keypad_key_margin_horizontal">12dp</dimen>
    <dimen name="keypad_key_margin_vertical">2dp</dimen>
    <dimen name="overlay_footer_padding_horizontal">16dp</dimen>
    <dimen name="overlay_padding_top">24dp</dimen>
</resources>
