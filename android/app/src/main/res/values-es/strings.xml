<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="language_code">es</string>

    <string name="accessibility_summary">Mantiene tu pantalla de bloqueo al frente</string>
    <string name="accessibility_description">Paraph usa este servicio para saber qué app está en pantalla y en cuál suena una llamada o una alarma. Así puede mantener tu pantalla de bloqueo al frente, cerrar el panel de notificaciones mientras el teléfono está bloqueado y dejar pasar llamadas y alarmas.\n\nParaph no lee lo que hay en tu pantalla ni lo que escribes. Ningún dato de este servicio se guarda ni sale de tu teléfono.</string>

    <string name="permission_channel_name">Permisos que faltan</string>
    <string name="permission_title">Paraph necesita un permiso</string>
    <string name="permission_overlay_text">Tu pantalla de bloqueo no puede seguir activa sin “Mostrar sobre otras apps”. Toca para volver a permitirlo.</string>
    <string name="permission_accessibility_text">Tu pantalla de bloqueo no puede seguir activa sin el servicio de accesibilidad de Paraph. Toca para volver a activarlo.</string>
    <string name="service_stopped_title">Tu bloqueo requiere atención</string>
    <string name="service_stopped_text">Android detuvo el servicio de accesibilidad de Paraph, así que es más fácil eludir tu pantalla de bloqueo. Toca para corregirlo.</string>

    <string name="fingerprint_title">Desbloquea tu teléfono</string>
    <string name="fingerprint_cancel">Cancelar</string>

    <string name="overlay_locked">Bloqueado por Paraph</string>
    <string name="overlay_date_format">EEEE, d \'de\' MMMM</string>
    <string name="overlay_unlock">Desbloquear</string>
    <string name="overlay_retry">Recargar</string>
    <string name="overlay_call">Emergencias</string>
    <string name="overlay_alarm">Alarmas</string>
    <string name="overlay_unpin_hint">Hay una app fijada. Deja de fijarla para llamar.</string>
    <string name="shortcut_unavailable">Ahora no se puede abrir esa app desde la pantalla de bloqueo.</string>

    <string name="keypad_title">Escribe el PIN de respaldo</string>
    <string name="keypad_detail">Paraph no pudo abrir tu pantalla de bloqueo.</string>
    <string name="keypad_wrong_pin">PIN incorrecto</string>
    <string name="keypad_locked_out">Demasiados intentos</string>
    <string name="keypad_delete">Borrar el último dígito</string>
    <string name="keypad_submit">Confirmar PIN</string>
    <plurals name="keypad_retry_delay">
        <item quantity="one">Reinténtalo en %d segundo.</item>
        <item quantity="many">Reinténtalo en %d de segundos.</item>
        <item quantity="other">Reinténtalo en %d segundos.</item>
    </plurals>
    <plurals name="keypad_attempts_left">
        <item quantity="one">%d fallo más y se pausará cualquier desbloqueo</item>
        <item quantity="many">%d de fallos más y se pausará cualquier desbloqueo</item>
        <item quantity="other">%d fallos más y se pausará cualquier desbloqueo</item>
    </plurals>
    <plurals name="keypad_next_lockout">
        <item quantity="one">Otro fallo y tendrás que esperar %d minuto</item>
        <item quantity="many">Otro fallo y tendrás que esperar %d de minutos</item>
        <item quantity="other">Otro fallo y tendrás que esperar %d minutos</item>
    </plurals>
    <plurals name="keypad_digit_count">
        <item quantity="one">%d dígito escrito</item>
        <item quantity="many">%d de dígitos escritos</item>
        <item quantity="other">%d dígitos escritos</item>
    </plurals>
</resources>
