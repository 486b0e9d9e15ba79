<?xml version="1.0" encoding="utf-8"?>
<resources>
    <dimen name="overlay_footer_padding_horizontal">0dp</dimen>
</resources>
