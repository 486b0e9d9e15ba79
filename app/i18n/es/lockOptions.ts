import type { Catalog } from "../Catalog"

export const lockOptions: Catalog["lockOptions"] = {
  loadFailed:
    "No se pudieron leer los ajustes “Huella digital”, “Bloquear tras” y “App Teléfono completa”.",
  fingerprint: {
    label: "Huella digital",
    enabledHint: "El PIN de Android también abre Paraph",
    availability: {
      noSensor: "Este teléfono no tiene sensor",
      notEnrolled: "No hay ninguna en este teléfono",
      unavailable: "El sensor no está disponible ahora",
    },
    confirmTitle: "¿Desbloquear con la huella?",
    benefit:
      "Toca el botón de huella en la pantalla de bloqueo para desbloquear Paraph y Android a la vez.",
    warning:
      "Con la huella activada, el PIN, el patrón o la contraseña de Android también abren Paraph, al igual que cualquier huella, rostro o reloj que desbloquee este teléfono.",
    confirm: "Activar",
    enrollTitle: "Primero añade una huella",
    enrollMessage: "Añádela en los ajustes de seguridad del teléfono y vuelve aquí.",
    button: "Desbloquear con la huella",
    failure: {
      cancelled: "Huella cancelada",
      lockedOut: "Huella bloqueada por\u00A0ahora",
      unavailable: "Huella no disponible",
    },
  },
  delay: {
    label: "Bloquear tras",
    options: {
      "0ms": "De inmediato",
      "5000ms": "5 segundos",
      "30000ms": "30 segundos",
      "60000ms": "1 minuto",
    },
    note: "Cualquiera que encienda la pantalla durante este tiempo entrará sin pasar por Paraph. No hay margen tras “Bloquear ahora”, un reinicio o un intento fallido.",
  },
  phoneApp: {
    label: "App Teléfono completa",
    disabledHint: "“Llamar” es solo para emergencias",
    enabledHint: "Cualquiera puede ver tus contactos y llamar",
    confirmTitle: "¿Abrir la app Teléfono completa desde el bloqueo?",
    warning:
      "Sin desbloquear, cualquiera que tenga tu teléfono podría ver tus contactos y tu historial de llamadas, escuchar tu buzón de voz y llamar a cualquier número.",
    confirm: "Permitir",
  },
}
