<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="settings_background">#141414</color>
</resources>
