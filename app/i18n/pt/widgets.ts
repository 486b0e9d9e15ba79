import type { Catalog } from "../Catalog"

export const widgets: Catalog["widgets"] = {
  title: "Na tela de bloqueio",
  personalTitle: "Visível para quem pegar seu celular",
  personalNote:
    "O Paraph mostra as notificações e nunca as armazena nem envia. As secretas ficam ocultas, e nenhuma abre até você desbloquear.",
  status: {
    label: "Bateria e próximo alarme",
    battery: {
      discharging: "{{level}}%",
      charging: "{{level}}% · Carregando",
      charged: "Carregada",
    },
    batteryLevel: "{{level}}%",
    batteryLabel: {
      discharging: "Bateria em {{level}}%",
      charging: "Bateria em {{level}}%, carregando",
      charged: "Bateria carregada",
    },
    alarm: { time: "{{time}}", weekdayAndTime: "{{weekday}} {{time}}" },
    alarmLabel: "Próximo alarme: {{time}}",
    notificationsLabel_one: "{{count}} notificação nova",
    notificationsLabel_many: "{{count}} de notificações novas",
    notificationsLabel_other: "{{count}} notificações novas",
  },
  torch: {
    label: "Lanterna",
    description: "Toque e segure",
    holdToTurnOn: "Segure para acender",
    holdToTurnOff: "Segure para apagar",
    failed: "Lanterna indisponível",
  },
  message: {
    label: "Mensagem",
    title: "Mensagem na tela",
    hint: "Qualquer pessoa pode ler. Deixe em branco para não mostrar nada.",
    placeholder: "Se encontrar, ligue para…",
  },
  music: {
    label: "Controles de música",
    command: { play: "Tocar", pause: "Pausar", previous: "Faixa anterior", next: "Próxima faixa" },
    failed: "O player não respondeu",
  },
  notifications: {
    label: "Notificações",
    mode: { off: "Nenhuma", icons: "Ícones", text: "Com texto" },
    description: {
      off: "Não são mostradas",
      icons: "De quais apps e quantas",
      text: "Nomes e mensagens, até códigos de acesso",
    },
    newCount_one: "{{count}} nova",
    newCount_many: "{{count}} novas",
    newCount_other: "{{count}} novas",
    moreCount_one: "Mais {{count}}",
    moreCount_many: "Mais {{count}}",
    moreCount_other: "Mais {{count}}",
    shortCount: { new: "{{count}}", more: "+{{count}}" },
    unknownApp: "Notificação",
    hiddenText: "Texto oculto",
    unlockToOpen: "Desbloqueie para abrir",
  },
}
