<?xml version="1.0" encoding="utf-8"?>
<resources>
    <style name="Theme.Paraph" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@color/settings_background</item>
        <item name="colorAccent">@color/primary</item>
    </style>

    <style name="Theme.Paraph.Splash" parent="Theme.BootSplash">
        <item name="bootSplashBackground">@color/forest_sky_top</item>
        <item name="bootSplashLogo">@drawable/ic_launcher_foreground</item>
        <item name="darkContentBarsStyle">false</item>
        <item name="postBootSplashTheme">@style/Theme.Paraph</item>
    </style>

    <style name="Theme.Paraph.Lock">
        <item name="android:enforceNavigationBarContrast">false</item>
        <item name="android:windowAnimationStyle">@null</item>
        <item name="android:windowBackground">@color/forest_sky_top</item>
        <item name="android:windowDisablePreview">true</item>
    </style>

    <!-- The overlay has no Activity, so it uses the platform's widgets and theme. -->
    <style name="Theme.Paraph.Overlay" parent="android:Theme.Material.NoActionBar">
        <item name="android:colorControlHighlight">@color/overlay_ripple</item>
    </style>
</resources>
