import type { Catalog } from "../Catalog"

export const common: Catalog["common"] = {
  appName: "Paraph",
  back: "Zurück",
  cancel: "Abbrechen",
  clear: "Leeren",
  close: "Schließen",
  continue: "Weiter",
  delete: "Löschen",
  dismiss: "Schließen",
  loading: "Wird geladen",
  notNow: "Jetzt nicht",
  notSet: "Nicht gesetzt",
  save: "Speichern",
  tryAgain: "Wiederholen",
  today: "Heute",
  yesterday: "Gestern",
  dayAndTime: "{{day}}, {{time}}",
  listSeparator: ", ",
  increase: "{{label}}: erhöhen",
  decrease: "{{label}}: verringern",
  tooLong: "Gib höchstens {{max}} Zeichen ein.",
  discardTitle: "Änderungen verwerfen?",
  discardMessage: "Deine Änderungen auf dieser Seite sind nicht gespeichert.",
  discardTextMessage: "Deine Eingabe ist nicht gespeichert.",
  discard: "Verwerfen",
  linkFailed: "Keine App auf diesem Handy kann den Link öffnen.",
  crashTitle: "Paraph konnte nicht starten",
  crashMessage:
    "Deine Einstellungen sind noch da, und deine Ersatz-PIN gilt weiter. Starte dein Handy neu und versuch es erneut.",
}

export const storage: Catalog["storage"] = {
  writeFailedTitle: "Änderungen nicht gespeichert",
  writeFailedMessage: "Vielleicht ist der Speicher deines Handys voll.",
  writeFailedToast: "Die Änderung wurde nicht gespeichert. Vielleicht ist der Speicher voll.",
  unreadableTitle: "Einige Daten waren nicht lesbar",
  quarantined: "Die unlesbare Kopie wird aufbewahrt.\nBitte prüfen: {{names}}",
  protected:
    "Nichts ist verloren. Starte dein Handy neu, um es noch einmal zu versuchen.\nNicht geöffnet: {{names}}",
  newerFormatTitle: "Aktualisiere Paraph",
  newerFormat:
    "Einige deiner Daten stammen aus einer neueren Version. Nichts ist verloren: Aktualisiere Paraph, um sie wieder zu nutzen.\nNicht geöffnet: {{names}}",
  kind: {
    settings: "Einstellungen der Sperre",
    timePin: "Zeit-PIN",
    attempts: "Zahl der Fehlversuche",
    appearance: "Design-Einstellungen",
    widgets: "Inhalte des Sperrbildschirms",
    intruderSettings: "Wächter-Einstellungen",
    capture: "Letzter Vorfall",
    gesture: "Gesten",
    gestureIndex: "Gesten",
    intruderEvent: "Protokoll",
    intruderNotice: "Protokoll",
    wrongDrawings: "Protokoll",
    cameraStatus: "Wächter-Einstellungen",
  },
}

export const ads: Catalog["ads"] = {
  label: "Anzeige",
  signature: { headline: "Dein Name als Schlüssel", action: "Unterschrift hinzufügen" },
  timePin: { headline: "Jede Minute eine neue PIN", action: "Zeit-PIN ausprobieren" },
  wallpaper: { headline: "Deine Sperre im neuen Look", action: "Hintergrund wählen" },
  gestures: { headline: "Für jede Hand eine Geste", action: "Geste hinzufügen" },
}
