import type { Catalog } from "../Catalog"

export const timePin: Catalog["timePin"] = {
  title: "PIN horaire",
  previewCaption: "À {{time}}, votre PIN est",
  previewLabel: "PIN {{pin}}",
  countdown: "Change dans {{seconds}}\u00A0s",
  pattern: "Formule",
  preset: {
    normal: "Standard",
    swap: "Permuté",
    revHour: "Heure inversée",
    revMinute: "Minute inversée",
    revAll: "Tout inversé",
    h24: "24\u00A0heures",
    custom: "Sur mesure",
  },
  options: "Options",
  use24h: "Format 24\u00A0h",
  clockIs12Hour: "L’horloge de l’écran de verrouillage est au format 12\u00A0h",
  clockIs24Hour: "L’horloge de l’écran de verrouillage est au format 24\u00A0h",
  shuffle: "Mélanger les touches",
  shuffleDescription: "Contre les regards et les traces de doigts",
  note: "Le PIN de la minute précédente fonctionne aussi.",
  saved: "PIN horaire enregistré",
  savedUnused:
    "Enregistré. Choisissez «\u00A0PIN horaire\u00A0» ou «\u00A0Les deux\u00A0» pour l’utiliser.",
}

export const builder: Catalog["builder"] = {
  title: "Formule sur mesure",
  parts: "Éléments, dans l’ordre",
  part: { H: "Heure", M: "Minute", F: "Fixe" },
  shortPart: { H: "H", M: "Min", F: "Fixe" },
  partLabel: "{{name}}, élément {{number}}",
  noParts: "Ajoutez un élément pour commencer.",
  add: "Ajouter «\u00A0{{name}}\u00A0»",
  moveUp: "{{label}}\u00A0: monter",
  moveDown: "{{label}}\u00A0: descendre",
  remove: "{{label}}\u00A0: retirer",
  fillerDigit: "Chiffre fixe",
  padding: "Compléter à deux chiffres",
  paddingDescription: "9 devient 09, et le chiffre fixe est doublé",
  length: "Longueur",
  lengthRange:
    "S’il n’est pas complété, ce PIN a de {{min}} à {{max}}\u00A0chiffres selon l’heure.",
  lengthHint: "Longueur obtenue\u00A0: {{digitCount}}",
  error: {
    noTimePart: "Ce PIN ne changerait jamais. Ajoutez l’heure ou la minute.",
    tooShort:
      "À {{time}}, ce PIN a seulement {{digitCount}} des 4\u00A0chiffres requis. Ajoutez un élément.",
    tooLong:
      "À {{time}}, ce PIN a {{digitCount}}\u00A0chiffres. Retirez des éléments pour ne pas dépasser 8\u00A0chiffres.",
    lengthMismatch:
      "À {{time}}, ce PIN a {{digitCount}}\u00A0chiffres au lieu de {{length}}. Modifiez la longueur ou les éléments.",
  },
  useLength: "Passer à {{digitCount}}",
}
