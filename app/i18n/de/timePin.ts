import type { Catalog } from "../Catalog"

export const timePin: Catalog["timePin"] = {
  title: "Zeit-PIN",
  previewCaption: "Um {{time}} lautet deine PIN",
  previewLabel: "PIN {{pin}}",
  countdown: "Wechselt in {{seconds}} s",
  pattern: "Muster",
  preset: {
    normal: "Normal",
    swap: "Vertauscht",
    revHour: "Stunde gedreht",
    revMinute: "Minute gedreht",
    revAll: "Alles gedreht",
    h24: "24 Stunden",
    custom: "Eigenes",
  },
  options: "Optionen",
  use24h: "24-Stunden-Format",
  clockIs12Hour: "Dein Sperrbildschirm zeigt das 12-Stunden-Format",
  clockIs24Hour: "Dein Sperrbildschirm zeigt das 24-Stunden-Format",
  shuffle: "Tasten mischen",
  shuffleDescription: "Gegen Blicke und Fingerspuren",
  note: "Die PIN der vorigen Minute gilt auch.",
  saved: "Zeit-PIN gespeichert",
  savedUnused: "Gespeichert. Wähle „Zeit-PIN“ oder „Beides“, um damit zu entsperren.",
}

export const builder: Catalog["builder"] = {
  title: "Eigenes Muster",
  parts: "Teile, der Reihe nach",
  part: { H: "Stunde", M: "Minute", F: "Füllziffer" },
  shortPart: { H: "Std", M: "Min", F: "Füll" },
  partLabel: "{{name}}, Teil {{number}}",
  noParts: "Füge den ersten Teil hinzu.",
  add: "{{name}} hinzufügen",
  moveUp: "{{label}}: nach oben",
  moveDown: "{{label}}: nach unten",
  remove: "{{label}}: entfernen",
  fillerDigit: "Füllziffer",
  padding: "Immer zweistellig",
  paddingDescription: "Aus 9 wird 09, Füllziffern werden verdoppelt",
  length: "Länge",
  lengthRange:
    "Ohne „Immer zweistellig“ hat diese PIN je nach Uhrzeit {{min}} bis {{max}} Ziffern.",
  lengthHint: "Die Teile ergeben {{digitCount}}",
  error: {
    noTimePart: "Diese PIN würde sich nie ändern. Füge die Stunde oder die Minute hinzu.",
    tooShort:
      "Um {{time}} hat diese PIN nur {{digitCount}} von 4 nötigen Ziffern. Füge einen Teil hinzu.",
    tooLong:
      "Um {{time}} hat diese PIN {{digitCount}} Ziffern. Entferne Teile, bis es höchstens 8 sind.",
    lengthMismatch:
      "Um {{time}} hat diese PIN {{digitCount}} statt {{length}} Ziffern. Ändere die Länge oder die Teile.",
  },
  useLength: "Auf {{digitCount}} ändern",
}
