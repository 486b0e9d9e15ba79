import type { Catalog } from "../Catalog"

export const widgets: Catalog["widgets"] = {
  title: "En la pantalla de bloqueo",
  personalTitle: "Visible para quien tenga tu teléfono",
  personalNote:
    "Paraph muestra las notificaciones y nunca las guarda ni las envía. Las secretas siguen ocultas, y ninguna se abre hasta que desbloqueas.",
  status: {
    label: "Batería y próxima alarma",
    battery: { discharging: "{{level}}%", charging: "{{level}}% · Cargando", charged: "Cargada" },
    batteryLevel: "{{level}}%",
    batteryLabel: {
      discharging: "Batería al {{level}}%",
      charging: "Batería al {{level}}%, cargando",
      charged: "Batería cargada",
    },
    alarm: { time: "{{time}}", weekdayAndTime: "{{weekday}} {{time}}" },
    alarmLabel: "Próxima alarma: {{time}}",
    notificationsLabel_one: "{{count}} notificación nueva",
    notificationsLabel_many: "{{count}} de notificaciones nuevas",
    notificationsLabel_other: "{{count}} notificaciones nuevas",
  },
  torch: {
    label: "Linterna",
    description: "Mantén presionado",
    holdToTurnOn: "Mantén para encenderla",
    holdToTurnOff: "Mantén para apagarla",
    failed: "Linterna no disponible",
  },
  message: {
    label: "Mensaje",
    title: "Mensaje en pantalla",
    hint: "Cualquiera puede leerlo. Déjalo vacío si no quieres ninguno.",
    placeholder: "Si lo encuentras, llama al…",
  },
  music: {
    label: "Controles de música",
    command: {
      play: "Reproducir",
      pause: "Pausar",
      previous: "Pista anterior",
      next: "Pista siguiente",
    },
    failed: "El reproductor no respondió",
  },
  notifications: {
    label: "Notificaciones",
    mode: { off: "Ninguna", icons: "Iconos", text: "Con texto" },
    description: {
      off: "No se muestran",
      icons: "De qué apps y cuántas",
      text: "Nombres y mensajes, incluso códigos de acceso",
    },
    newCount_one: "{{count}} nueva",
    newCount_many: "{{count}} nuevas",
    newCount_other: "{{count}} nuevas",
    moreCount_one: "{{count}} más",
    moreCount_many: "{{count}} más",
    moreCount_other: "{{count}} más",
    shortCount: { new: "{{count}}", more: "+{{count}}" },
    unknownApp: "Notificación",
    hiddenText: "Texto oculto",
    unlockToOpen: "Desbloquea para abrirla",
  },
}
