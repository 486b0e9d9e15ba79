import type { Catalog } from "../Catalog"

export const privacy: Catalog["privacy"] = {
  title: "Privacidad",
  headline: "Paraph no recopila ni comparte datos",
  summary:
    "No hay cuenta, análisis de uso ni red publicitaria. Tus gestos, PIN y fotos se guardan solo en este teléfono. Paraph nunca ve tu huella.",
  transfersTitle: "Qué sale de tu teléfono",
  transfers: {
    mail: {
      title: "Alertas por correo",
      text: "Solo si las activas. La alerta, su foto y, si la añades, la ubicación se envían con tu propia cuenta de correo.",
    },
    sharing: {
      title: "Registros que compartes",
      text: "Solo cuando tocas “Compartir” o “Ver mapa”. La app que elijas recibe las fotos, las horas y la ubicación, y Google Maps recibe la posición. Los dibujos nunca salen.",
    },
    unsplash: {
      title: "Búsquedas en Unsplash",
      text: "Solo cuando buscas. Unsplash ve tus palabras, la foto que eliges y tu dirección IP.",
    },
  },
  permissionsTitle: "Para qué es cada permiso",
  strangersTitle: "Sin desbloquear",
  strangers: {
    shortcuts: {
      title: "Lo que puede hacer cualquiera",
      text: "Contestar una llamada, llamar a emergencias, usar la linterna, y ver y cambiar tus alarmas. Durante una llamada o una alarma, puede leer las notificaciones emergentes.",
    },
    options: {
      title: "Solo si lo activas",
      text: "Las notificaciones, los controles de música y la app Teléfono completa, con tus contactos y llamadas recientes. Un teléfono sin marcador de emergencia siempre abre su app Teléfono.",
    },
  },
  limitsTitle: "Lo que ninguna app de bloqueo evita",
  limits: {
    bypass: {
      title: "Formas de eludir el bloqueo",
      text: "El modo seguro, la depuración por USB, apagar el teléfono, restablecerlo de fábrica y los primeros segundos tras un reinicio. La Protección avanzada desactiva Paraph.",
    },
    stoppedService: {
      title: "Que Android lo detenga",
      text: "Si Android detiene el servicio de accesibilidad, cualquiera puede abrir el panel de notificaciones y llegar a tus apps a través de una llamada o una alarma. Paraph te avisa al cabo de un minuto.",
    },
    encryption: {
      title: "Paraph no cifra el teléfono",
      text: "Si tienes datos sensibles, mantén también el bloqueo de pantalla de Android. Si activas “Huella digital”, desbloqueas los dos a la vez.",
    },
    onlookers: {
      title: "Alguien que te vio desbloquear",
      text: "Cualquiera que conozca la forma de tu gesto o el patrón de tu PIN puede entrar. Copiar una firma es más difícil, pero no imposible.",
    },
    signs: {
      title: "Lo que puede notar un intruso",
      text: "Android muestra un punto mientras la cámara está encendida, y en algunas regiones el sonido del obturador es obligatorio.",
    },
  },
}
