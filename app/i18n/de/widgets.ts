import type { Catalog } from "../Catalog"

export const widgets: Catalog["widgets"] = {
  title: "Auf dem Sperrbildschirm",
  personalTitle: "Das sieht jeder, der dein Handy hat",
  personalNote:
    "Paraph zeigt Mitteilungen, speichert oder sendet sie aber nie. Geheime bleiben verborgen, und keine öffnet sich vor dem Entsperren.",
  status: {
    label: "Akku und nächster Wecker",
    battery: {
      discharging: "{{level}}\u00A0%",
      charging: "{{level}}\u00A0% · Lädt",
      charged: "Geladen",
    },
    batteryLevel: "{{level}}\u00A0%",
    batteryLabel: {
      discharging: "Akku {{level}}\u00A0%",
      charging: "Akku {{level}}\u00A0%, wird geladen",
      charged: "Akku geladen",
    },
    alarm: { time: "{{time}}", weekdayAndTime: "{{weekday}} {{time}}" },
    alarmLabel: "Nächster Wecker: {{time}}",
    notificationsLabel_one: "{{count}} neue Mitteilung",
    notificationsLabel_other: "{{count}} neue Mitteilungen",
  },
  torch: {
    label: "Taschenlampe",
    description: "Gedrückt halten",
    holdToTurnOn: "Zum Einschalten halten",
    holdToTurnOff: "Zum Ausschalten halten",
    failed: "Taschenlampe nicht verfügbar",
  },
  message: {
    label: "Nachricht",
    title: "Nachricht auf dem Sperrbildschirm",
    hint: "Jeder kann sie lesen. Lass das Feld leer, wenn du keine möchtest.",
    placeholder: "Gefunden? Bitte anrufen…",
  },
  music: {
    label: "Musik steuern",
    command: {
      play: "Abspielen",
      pause: "Pausieren",
      previous: "Vorheriger Titel",
      next: "Nächster Titel",
    },
    failed: "Der Player reagiert nicht",
  },
  notifications: {
    label: "Mitteilungen",
    mode: { off: "Aus", icons: "Symbole", text: "Mit Text" },
    description: {
      off: "Es werden keine angezeigt",
      icons: "Welche Apps und wie viele",
      text: "Namen und Nachrichten, sogar Anmeldecodes",
    },
    newCount_one: "{{count}} neue",
    newCount_other: "{{count}} neue",
    moreCount_one: "{{count}} weitere",
    moreCount_other: "{{count}} weitere",
    shortCount: { new: "{{count}}", more: "+{{count}}" },
    unknownApp: "Mitteilung",
    hiddenText: "Text verborgen",
    unlockToOpen: "Zum Öffnen entsperren",
  },
}
