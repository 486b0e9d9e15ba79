import type { Catalog } from "../Catalog"

export const lockOptions: Catalog["lockOptions"] = {
  loadFailed:
    "Deine Einstellungen für „Fingerabdruck“, „Sperren nach“ und die Telefon-App waren nicht lesbar.",
  fingerprint: {
    label: "Fingerabdruck",
    enabledHint: "Auch die Android-PIN öffnet Paraph",
    availability: {
      noSensor: "Dieses Handy hat keinen Sensor",
      notEnrolled: "Auf diesem Handy nicht eingerichtet",
      unavailable: "Der Sensor ist gerade nicht verfügbar",
    },
    confirmTitle: "Mit Fingerabdruck entsperren?",
    benefit:
      "Tippe auf dem Sperrbildschirm auf das Fingerabdruck-Symbol, um Paraph und die Displaysperre von Android zugleich zu öffnen.",
    warning:
      "Ist der Fingerabdruck an, öffnen PIN, Muster oder Passwort von Android auch Paraph, ebenso alle Fingerabdrücke, Gesichter und Uhren, die dieses Handy entsperren.",
    confirm: "Einschalten",
    enrollTitle: "Erst Fingerabdruck hinzufügen",
    enrollMessage:
      "Füge in den Einstellungen deines Handys unter Sicherheit einen hinzu und komm dann zurück.",
    button: "Mit Fingerabdruck entsperren",
    failure: {
      cancelled: "Fingerabdruck abgebrochen",
      lockedOut: "Fingerabdruck vorerst\u00A0gesperrt",
      unavailable: "Fingerabdruck nicht verfügbar",
    },
  },
  delay: {
    label: "Sperren nach",
    options: {
      "0ms": "Sofort",
      "5000ms": "5 Sekunden",
      "30000ms": "30 Sekunden",
      "60000ms": "1 Minute",
    },
    note: "Wer das Display in dieser Zeit wieder einschaltet, kommt an Paraph vorbei. Nach „Jetzt sperren“, einem Neustart oder einem Fehlversuch gilt die Sperre sofort.",
  },
  phoneApp: {
    label: "Volle Telefon-App",
    disabledHint: "„Anruf“ erlaubt nur Notrufe",
    enabledHint: "Jeder kann deine Kontakte sehen und telefonieren",
    confirmTitle: "Volle Telefon-App trotz Sperre öffnen?",
    warning:
      "Wer dein Handy in der Hand hat, könnte ohne Entsperren deine Kontakte und Anrufliste sehen, deine Mailbox abhören und jede Nummer anrufen.",
    confirm: "Erlauben",
  },
}
