import type { Catalog } from "../Catalog"

export const lock: Catalog["lock"] = {
  drawPrompt: "Geste zeichnen",
  wrongGesture: "Nicht erkannt. Noch\u00A0einmal.",
  enterPin: "PIN eingeben",
  enterRecoveryPin: "Ersatz-PIN eingeben",
  wrongPin: "Falsche PIN. Noch einmal.",
  usePin: "PIN nutzen",
  useRecoveryPin: "Ersatz-PIN nutzen",
  drawInstead: "Geste nutzen",
  firstLockoutWarning_one: "Noch {{count}} Versuch, dann {{seconds}}\u00A0Sekunden Wartezeit",
  firstLockoutWarning_other: "Noch {{count}} Versuche, dann {{seconds}}\u00A0Sekunden Wartezeit",
  nextLockoutWarning_one: "Noch ein Fehler, dann {{count}}\u00A0Minute Wartezeit",
  nextLockoutWarning_other: "Noch ein Fehler, dann {{count}}\u00A0Minuten Wartezeit",
  lockoutTitle: "Zu viele Versuche",
  lockoutMessage: "Anrufe und Wecker bleiben nutzbar.",
  rerecord: {
    title: "Geste vergessen?",
    message: "Du kannst jetzt eine neue zeichnen.",
    action: "Neu zeichnen",
  },
  shortcut: { call: "Anruf", alarm: "Wecker" },
}

export const keypad: Catalog["keypad"] = {
  delete: "Ziffer löschen",
  submit: "Bestätigen",
  digitCount_one: "{{count}} Ziffer eingegeben",
  digitCount_other: "{{count}} Ziffern eingegeben",
}

export const recoveryPin: Catalog["recoveryPin"] = {
  title: "Ersatz-PIN",
  current: {
    headline: "Aktuelle PIN eingeben",
    hint: "Erst dann kannst du eine neue wählen.",
  },
  new: { headline: "Wähle eine Ersatz-PIN", hint: "4 bis 8 Ziffern. Sie entsperrt immer." },
  confirm: { headline: "Gib sie erneut ein", hint: "Vergisst du sie, gibt es kein Zurücksetzen." },
  weakness: {
    repetition: "Wiederholungen sind leicht zu erraten",
    sequence: "Zahlenreihen sind leicht zu erraten",
    keypadPattern: "Tastenmuster sind leicht zu erraten",
    date: "Ein Jahr oder Datum ist leicht zu erraten",
  },
  chooseAnother: "Andere PIN wählen",
  invalidLength: "4–8 Ziffern",
  match: "Die PINs stimmen überein.",
  mismatch: "PINs verschieden. Beginne von vorn.",
  saving: "Wird gespeichert…",
  saveFailed: "PIN nicht gespeichert. Versuch es erneut.",
  saved: "Ersatz-PIN gespeichert",
  lockoutMessage: "Nach der Wartezeit kannst du es erneut versuchen.",
}
