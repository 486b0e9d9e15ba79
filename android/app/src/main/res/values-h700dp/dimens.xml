<?xml version="1.0" encoding="utf-8"?>
<resources>
    <dimen name="keypad_key_size">72dp</dimen>
    <dimen name="keypad_key_margin_vertical">7dp</dimen>
</resources>
