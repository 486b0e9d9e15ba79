<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="language_code">de</string>

    <string name="accessibility_summary">Hält deinen Sperrbildschirm im Vordergrund</string>
    <string name="accessibility_description">Mit diesem Dienst erkennt Paraph, welche App gerade zu sehen ist und in welcher App ein Anruf oder Wecker klingelt. So kann es deinen Sperrbildschirm im Vordergrund halten, bei gesperrtem Handy die Mitteilungsleiste schließen und Anrufe und Wecker durchlassen.\n\nParaph liest weder den Inhalt deines Displays noch deine Eingaben. Nichts aus diesem Dienst wird gespeichert oder verlässt dein Handy.</string>

    <string name="permission_channel_name">Fehlende Berechtigungen</string>
    <string name="permission_title">Paraph braucht eine Berechtigung</string>
    <string name="permission_overlay_text">Ohne „Über anderen Apps einblenden“ kann deine Sperre nicht aktiv bleiben. Tippe, um es wieder zu erlauben.</string>
    <string name="permission_accessibility_text">Ohne die Bedienungshilfe von Paraph kann deine Sperre nicht aktiv bleiben. Tippe, um die Bedienungshilfe wieder einzuschalten.</string>
    <string name="service_stopped_title">Bitte prüfe deine Sperre</string>
    <string name="service_stopped_text">Android hat die Bedienungshilfe von Paraph gestoppt. Deine Sperre ist dadurch leichter zu umgehen. Tippe, um das zu beheben.</string>

    <string name="fingerprint_title">Handy entsperren</string>
    <string name="fingerprint_cancel">Abbrechen</string>

    <string name="overlay_locked">Von Paraph gesperrt</string>
    <string name="overlay_date_format">EEEE, d. MMMM</string>
    <string name="overlay_unlock">Entsperren</string>
    <string name="overlay_retry">Neu laden</string>
    <string name="overlay_call">Notruf</string>
    <string name="overlay_alarm">Wecker</string>
    <string name="overlay_unpin_hint">Eine App ist fixiert. Löse sie, um anzurufen.</string>
    <string name="shortcut_unavailable">Diese App lässt sich gerade nicht vom Sperrbildschirm aus öffnen.</string>

    <string name="keypad_title">Ersatz-PIN eingeben</string>
    <string name="keypad_detail">Paraph konnte deinen Sperrbildschirm nicht öffnen.</string>
    <string name="keypad_wrong_pin">Falsche PIN</string>
    <string name="keypad_locked_out">Zu viele Versuche</string>
    <string name="keypad_delete">Letzte Ziffer löschen</string>
    <string name="keypad_submit">PIN bestätigen</string>
    <plurals name="keypad_retry_delay">
        <item quantity="one">Versuch es in %d Sekunde erneut.</item>
        <item quantity="other">Versuch es in %d Sekunden erneut.</item>
    </plurals>
    <plurals name="keypad_attempts_left">
        <item quantity="one">Noch %d Versuch, dann ist jedes Entsperren vorerst blockiert</item>
        <item quantity="other">Noch %d Versuche, dann ist jedes Entsperren vorerst blockiert</item>
    </plurals>
    <plurals name="keypad_next_lockout">
        <item quantity="one">Noch ein Fehler, dann %d Minute Wartezeit</item>
        <item quantity="other">Noch ein Fehler, dann %d Minuten Wartezeit</item>
    </plurals>
    <plurals name="keypad_digit_count">
        <item quantity="one">%d Ziffer eingegeben</item>
        <item quantity="other">%d Ziffern eingegeben</item>
    </plurals>
</resources>
