<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name" translatable="false">Paraph</string>
    <!-- The ISO 639-1 code of this file's language. -->
    <string name="language_code">en</string>

    <string name="accessibility_summary">Keeps your lock screen in place</string>
    <string name="accessibility_description">Paraph uses this service to see which app is on screen, and which app is ringing with a call or an alarm. That lets it keep your lock screen in front, close the notification shade while the phone is locked, and step aside for calls and alarms.\n\nParaph does not read what is on your screen or what you type. Nothing from this service is saved or leaves your phone.</string>

    <string name="permission_channel_name">Missing permissions</string>
    <string name="permission_title">Paraph needs a permission</string>
    <string name="permission_overlay_text">Your lock screen can’t stay on without “Display over other apps”. Tap to allow it again.</string>
    <string name="permission_accessibility_text">Your lock screen can’t stay on without Paraph’s accessibility service. Tap to turn it back on.</string>
    <string name="service_stopped_title">Your lock screen needs attention</string>
    <string name="service_stopped_text">Android stopped Paraph’s accessibility service, so your lock screen is easier to get past. Tap to fix it.</string>

    <string name="fingerprint_title">Unlock your phone</string>
    <string name="fingerprint_cancel">Cancel</string>

    <string name="overlay_locked">Locked by Paraph</string>
    <string name="overlay_date_format">EEEE, d MMMM</string>
    <string name="overlay_date_format_month_first" translatable="false">EEEE, MMMM d</string>
    <string name="overlay_unlock">Unlock</string>
    <string name="overlay_retry">Reload</string>
    <string name="overlay_call">Emergency call</string>
    <string name="overlay_alarm">Alarms</string>
    <string name="overlay_unpin_hint">An app is pinned. Unpin it to make a call.</string>
    <string name="shortcut_unavailable">That app can’t open from the lock screen right now.</string>

    <string name="keypad_title">Enter recovery PIN</string>
    <string name="keypad_detail">Paraph couldn’t open your lock screen.</string>
    <string name="keypad_wrong_pin">Wrong PIN</string>
    <string name="keypad_locked_out">Too many attempts</string>
    <string name="keypad_delete">Delete last digit</string>
    <string name="keypad_submit">Submit PIN</string>
    <plurals name="keypad_retry_delay">
        <item quantity="one">Try again in %d second.</item>
        <item quantity="other">Try again in %d seconds.</item>
    </plurals>
    <!-- It names no duration, because this keypad's own delay outlasts the first lockout. -->
    <plurals name="keypad_attempts_left">
        <item quantity="one">%d attempt left before all unlocking is paused</item>
        <item quantity="other">%d attempts left before all unlocking is paused</item>
    </plurals>
    <plurals name="keypad_next_lockout">
        <item quantity="one">Another mistake means a %d-minute wait</item>
        <item quantity="other">Another mistake means a %d-minute wait</item>
    </plurals>
    <plurals name="keypad_digit_count">
        <item quantity="one">%d digit entered</item>
        <item quantity="other">%d digits entered</item>
    </plurals>
</resources>
