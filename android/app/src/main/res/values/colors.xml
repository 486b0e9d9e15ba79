<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="primary">#268334</color>
    <color name="settings_background">#F5F5F5</color>
    <color name="logo">#8CF5B0</color>
    <color name="forest_sky_top">#04141F</color>
    <color name="forest_sky_middle">#0B3B44</color>
    <color name="forest_sky_bottom">#2F8A6E</color>
    <color name="forest_dune_1">#1B6A5C</color>
    <color name="forest_dune_2">#11504B</color>
    <color name="forest_dune_3">#0A3538</color>
    <color name="forest_dune_4">#051E25</color>
    <color name="overlay_scrim">#26000000</color>
    <color name="overlay_text">#FFFFFF</color>
    <color name="overlay_text_secondary">#D9FFFFFF</color>
    <color name="overlay_button">#24FFFFFF</color>
    <color name="overlay_ripple">#52FFFFFF</color>
</resources>
