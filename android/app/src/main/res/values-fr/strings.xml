<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="language_code">fr</string>

    <string name="accessibility_summary">Maintient votre écran de verrouillage en place</string>
    <string name="accessibility_description">Paraph utilise ce service pour savoir quelle appli est à l’écran et laquelle sonne pour un appel ou une alarme. Il peut ainsi garder votre écran de verrouillage au premier plan, fermer le volet des notifications quand le téléphone est verrouillé et laisser passer les appels et les alarmes.\n\nParaph ne lit ni le contenu de votre écran ni ce que vous saisissez. Aucune donnée de ce service n’est enregistrée ni ne quitte votre téléphone.</string>

    <string name="permission_channel_name">Autorisations manquantes</string>
    <string name="permission_title">Paraph a besoin d’une autorisation</string>
    <string name="permission_overlay_text">Votre écran de verrouillage ne peut pas rester actif sans «\u00A0Superposition sur d’autres applis\u00A0». Appuyez pour l’autoriser à nouveau.</string>
    <string name="permission_accessibility_text">Votre écran de verrouillage ne peut pas rester actif sans le service d’accessibilité de Paraph. Appuyez pour le réactiver.</string>
    <string name="service_stopped_title">Écran de verrouillage\u00A0: action requise</string>
    <string name="service_stopped_text">Android a arrêté le service d’accessibilité de Paraph\u00A0: votre écran de verrouillage est plus facile à contourner. Appuyez pour y remédier.</string>

    <string name="fingerprint_title">Déverrouillez votre téléphone</string>
    <string name="fingerprint_cancel">Annuler</string>

    <string name="overlay_locked">Verrouillé par Paraph</string>
    <string name="overlay_date_format">EEEE d MMMM</string>
    <string name="overlay_unlock">Déverrouiller</string>
    <string name="overlay_retry">Relancer</string>
    <string name="overlay_call">Appel d’urgence</string>
    <string name="overlay_alarm">Alarmes</string>
    <string name="overlay_unpin_hint">Une appli est épinglée. Annulez l’épinglage pour appeler.</string>
    <string name="shortcut_unavailable">Cette appli ne peut pas s’ouvrir depuis l’écran verrouillé pour l’instant.</string>

    <string name="keypad_title">Entrez le PIN de secours</string>
    <string name="keypad_detail">Paraph n’a pas pu ouvrir votre écran de verrouillage.</string>
    <string name="keypad_wrong_pin">PIN incorrect</string>
    <string name="keypad_locked_out">Trop de tentatives</string>
    <string name="keypad_delete">Effacer le dernier chiffre</string>
    <string name="keypad_submit">Valider le PIN</string>
    <plurals name="keypad_retry_delay">
        <item quantity="one">Réessayez dans %d\u00A0seconde.</item>
        <item quantity="many">Réessayez dans %d de secondes.</item>
        <item quantity="other">Réessayez dans %d\u00A0secondes.</item>
    </plurals>
    <plurals name="keypad_attempts_left">
        <item quantity="one">Encore %d tentative avant que tout déverrouillage soit suspendu</item>
        <item quantity="many">Encore %d de tentatives avant que tout déverrouillage soit suspendu</item>
        <item quantity="other">Encore %d tentatives avant que tout déverrouillage soit suspendu</item>
    </plurals>
    <plurals name="keypad_next_lockout">
        <item quantity="one">Au prochain échec, %d\u00A0minute d’attente</item>
        <item quantity="many">Au prochain échec, %d de minutes d’attente</item>
        <item quantity="other">Au prochain échec, %d\u00A0minutes d’attente</item>
    </plurals>
    <plurals name="keypad_digit_count">
        <item quantity="one">%d chiffre saisi</item>
        <item quantity="many">%d de chiffres saisis</item>
        <item quantity="other">%d chiffres saisis</item>
    </plurals>
</resources>
