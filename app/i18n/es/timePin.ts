import type { Catalog } from "../Catalog"

export const timePin: Catalog["timePin"] = {
  title: "PIN horario",
  previewCaption: "Tu PIN ahora ({{time}})",
  previewLabel: "PIN {{pin}}",
  countdown: "Cambia en {{seconds}} s",
  pattern: "Patrón",
  preset: {
    normal: "Normal",
    swap: "Intercambiar",
    revHour: "Invertir hora",
    revMinute: "Invertir minuto",
    revAll: "Invertir todo",
    h24: "24 horas",
    custom: "Personalizado",
  },
  options: "Opciones",
  use24h: "Formato de 24 horas",
  clockIs12Hour: "El reloj de tu pantalla de bloqueo es de 12 horas",
  clockIs24Hour: "El reloj de tu pantalla de bloqueo es de 24 horas",
  shuffle: "Mezclar teclas",
  shuffleDescription: "Contra miradas y marcas de dedos",
  note: "También sirve el PIN del minuto anterior.",
  saved: "PIN horario guardado",
  savedUnused: "Guardado. Elige “PIN horario” o “Ambos” para desbloquear con él.",
}

export const builder: Catalog["builder"] = {
  title: "Patrón personalizado",
  parts: "Partes, en orden",
  part: { H: "Hora", M: "Minuto", F: "Relleno" },
  shortPart: { H: "H", M: "Min", F: "Rell" },
  partLabel: "{{name}}, parte {{number}}",
  noParts: "Añade una parte para empezar.",
  add: "Añadir: {{name}}",
  moveUp: "Subir: {{label}}",
  moveDown: "Bajar: {{label}}",
  remove: "Quitar: {{label}}",
  fillerDigit: "Dígito de relleno",
  padding: "Completar a dos dígitos",
  paddingDescription: "9 pasa a ser 09 y el relleno se duplica",
  length: "Longitud",
  lengthRange: "Sin completar, este PIN tiene de {{min}} a {{max}} dígitos según la hora.",
  lengthHint: "Las partes suman {{digitCount}}",
  error: {
    noTimePart: "Este PIN nunca cambiaría. Añade la hora o el minuto.",
    tooShort:
      "A cierta hora ({{time}}), este PIN solo tiene {{digitCount}} de los 4 dígitos necesarios. Añade una parte.",
    tooLong:
      "A cierta hora ({{time}}), este PIN tiene {{digitCount}} dígitos. Quita partes hasta que tenga 8 o menos.",
    lengthMismatch:
      "A cierta hora ({{time}}), este PIN tiene {{digitCount}} dígitos, no {{length}}. Cambia la longitud o las partes.",
  },
  useLength: "Usar {{digitCount}}",
}
