<?xml version="1.0" encoding="utf-8"?>
<resources>
    <dimen name="keypad_key_size">56dp</dimen>
    <dimen name="keypad_key_margin_vertical">4dp</dimen>
    <dimen name="overlay_padding_top">48dp</dimen>
</resources>
