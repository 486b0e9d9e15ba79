import type { Catalog } from "../Catalog"

export const timePin: Catalog["timePin"] = {
  title: "PIN horário",
  previewCaption: "Seu PIN agora ({{time}})",
  previewLabel: "PIN {{pin}}",
  countdown: "Muda em {{seconds}} s",
  pattern: "Padrão",
  preset: {
    normal: "Normal",
    swap: "Trocar ordem",
    revHour: "Inverter hora",
    revMinute: "Inverter minuto",
    revAll: "Inverter tudo",
    h24: "24 horas",
    custom: "Personalizado",
  },
  options: "Opções",
  use24h: "Formato de 24 horas",
  clockIs12Hour: "O relógio da sua tela de bloqueio é de 12 horas",
  clockIs24Hour: "O relógio da sua tela de bloqueio é de 24 horas",
  shuffle: "Embaralhar teclas",
  shuffleDescription: "Contra olhares e marcas de dedo",
  note: "O PIN do minuto anterior também funciona.",
  saved: "PIN horário salvo",
  savedUnused: "Salvo. Escolha “PIN horário” ou “Ambos” para desbloquear com ele.",
}

export const builder: Catalog["builder"] = {
  title: "Padrão personalizado",
  parts: "Partes, em ordem",
  part: { H: "Hora", M: "Minuto", F: "Fixo" },
  shortPart: { H: "H", M: "Min", F: "Fixo" },
  partLabel: "{{name}}, parte {{number}}",
  noParts: "Adicione uma parte para começar.",
  add: "Adicionar: {{name}}",
  moveUp: "Mover para cima: {{label}}",
  moveDown: "Mover para baixo: {{label}}",
  remove: "Remover: {{label}}",
  fillerDigit: "Dígito fixo",
  padding: "Sempre dois dígitos",
  paddingDescription: "9 vira 09, e o dígito fixo é repetido",
  length: "Tamanho",
  lengthRange:
    "Sem “Sempre dois dígitos”, este PIN tem de {{min}} a {{max}} dígitos ao longo do dia.",
  lengthHint: "As partes somam {{digitCount}}",
  error: {
    noTimePart: "Este PIN nunca mudaria. Adicione a hora ou o minuto.",
    tooShort:
      "Em certo horário ({{time}}), este PIN tem só {{digitCount}} dos 4 dígitos necessários. Adicione uma parte.",
    tooLong:
      "Em certo horário ({{time}}), este PIN tem {{digitCount}} dígitos. Remova partes até ficar com 8 ou menos.",
    lengthMismatch:
      "Em certo horário ({{time}}), este PIN tem {{digitCount}} dígitos, não {{length}}. Altere o tamanho ou as partes.",
  },
  useLength: "Usar {{digitCount}}",
}
