import type { Catalog } from "../Catalog"

export const onboarding: Catalog["onboarding"] = {
  tagline: "Dibuja para desbloquear. Mira quién lo intentó.\nSin cuenta y sin rastreo.",
  start: "Empezar",
  progress: "{{step}} de {{stepCount}}",
  maker: { headline: "Mantén el bloqueo activo en tu {{maker}}" },
  recoveryPin: {
    savedTitle: "Ya tienes PIN de respaldo",
    savedMessage: "Sirve para desbloquear cuando todo lo demás falla.",
    change: "Cambiar PIN",
  },
  gesture: {
    headline: "Elige tu gesto",
    useTimePin: "PIN horario",
    savedTitle: "Tu gesto está guardado",
    savedMessage: "Puedes añadir más después.",
  },
  enableLock: {
    missingPermissionHeadline: "Casi listo",
    fingerprintHint: "También desbloquea Android",
    gesture: {
      headline: "Todo listo",
      message: "El teléfono te pedirá tu gesto cada vez que se encienda la pantalla.",
    },
    timePin: {
      headline: "La hora es tu PIN",
      message: "Un patrón intercambiado o invertido es más difícil de adivinar.",
    },
  },
  trial: {
    headline: "Ahora pruébalo",
    message: "El bloqueo está activado. Desbloquea una vez para terminar.",
    pressPower: "Apaga la pantalla con el botón de encendido y vuelve a encenderla.",
    unlock: { gesture: "Dibuja tu gesto.", timePin: "Escribe tu PIN horario." },
    unlockAndroid: "Si luego aparece el bloqueo de Android, desbloquéalo también.",
    note: "¿No lo logras? También sirve tu PIN de respaldo.",
    skip: "Probar después",
    failedTitle: "La pantalla de bloqueo no apareció",
    failedMessage:
      "Puede que un ajuste del teléfono la oculte. Inténtalo de nuevo o mira qué corregir.",
    review: "Ver qué corregir",
  },
  completeMessage: "Ahora tu teléfono se bloquea cada vez que se apaga la pantalla.",
}

export const permissions: Catalog["permissions"] = {
  status: { allowed: "Permitido", notYet: "Pendiente", later: "Más tarde" },
  turnOn: "Activar",
  advancing: "Permitido. Vamos al siguiente paso.",
  illustration: "En “{{listName}}”, elige Paraph y activa “{{switchName}}”.",
  illustrationCaption: "Busca esto en los ajustes",
  openFailed: "No se pudieron abrir los ajustes. Ábrelos tú y busca Paraph en Aplicaciones.",
  requestFailed: "Android no pudo pedir este permiso. Inténtalo de nuevo.",
  unansweredTitle: "Aún falta el permiso",
  unansweredMessage:
    "Inténtalo de nuevo. Si Android no pregunta, concédelo en la información de la app Paraph.",
  openAppInfo: "Abrir info. de la app",
  blockedTitle: "Android no volverá a preguntar",
  blockedMessage: "Abre la información de la app Paraph, permite “{{name}}” y vuelve aquí.",
  overlay: {
    name: "Mostrar sobre apps",
    headline: "Cubre tu pantalla",
    reason: "Paraph necesita este permiso para mostrar el bloqueo sobre las demás apps.",
    action: "Permitir mostrar sobre apps",
    settings: { list: "Mostrar sobre otras apps", switch: "Permitir mostrar sobre otras apps" },
    missingTitle: "“Mostrar sobre apps” está desactivado",
    missingMessage: "El bloqueo lo necesita.",
  },
  accessibility: {
    name: "Accesibilidad",
    headline: "Mantén el bloqueo al frente",
    reason: "Paraph sigue en primer plano tras Inicio, Recientes o una llamada.",
    action: "Activar la accesibilidad",
    settings: { list: "Apps descargadas", switch: "Usar Paraph" },
    missingTitle: "La accesibilidad está desactivada",
    missingMessage: "El bloqueo la necesita.",
    disclosure: {
      usage:
        "Paraph usa el servicio de accesibilidad de Android para saber qué app está en primer plano y si una notificación es una llamada o una alarma. Así puede cubrir la pantalla, cerrar el panel de notificaciones y dejar pasar llamadas y alarmas.",
      promise:
        "No lee tus mensajes ni lo que escribes. Nada de lo que ve se guarda ni se comparte.",
    },
  },
  camera: {
    name: "Cámara",
    headline: "Mira quién intentó entrar",
    reason: "Si hay intentos fallidos, la cámara frontal toma una foto en silencio.",
    action: "Permitir la cámara",
    missingTitle: "Falta el permiso de cámara",
    missingMessage: "Los intrusos quedan registrados sin foto.",
  },
  notifications: {
    name: "Notificaciones",
    headline: "Entérate si el bloqueo falla",
    reason: "Paraph te avisa si pierde un permiso o deja de funcionar. No envía nada más.",
    action: "Permitir notificaciones",
    missingTitle: "Las notificaciones están desactivadas",
    missingMessage: "No recibirás ningún aviso si el bloqueo se detiene.",
  },
  location: {
    name: "Ubicación",
    headline: "Mira dónde está tu teléfono",
    reason:
      "Solo tras intentos fallidos, Paraph añade la ubicación del teléfono al registro y a su alerta. Elige “Mientras la app está en uso” y “Precisa”.",
    action: "Permitir ubicación",
    missingTitle: "Falta el permiso de ubicación",
    missingMessage: "Los registros y las alertas no dirán dónde está el teléfono.",
  },
  notificationAccess: {
    name: "Acceso a notificaciones",
    headline: "Mira qué hay de nuevo y qué suena",
    reason:
      "Solo si activas los controles de música o las notificaciones. Paraph los muestra en la pantalla de bloqueo y nunca los guarda ni los envía.",
    missingTitle: "El acceso a notificaciones está desactivado",
    missingMessage: "No se pueden mostrar la música ni las notificaciones.",
    disclosure: {
      usage:
        "Android permite que Paraph lea tus notificaciones, incluidos nombres y mensajes, y controle lo que se reproduce. Paraph solo lo usa para mostrar todo eso en su pantalla de bloqueo, donde puede verlo cualquiera que tenga tu teléfono.",
      promise:
        "Nada se guarda, se registra ni se envía. Las notificaciones que una app marca como secretas nunca aparecen.",
    },
  },
  agree: "Aceptar y continuar",
  restricted: {
    link: "¿El ajuste aparece en gris?",
    title: "Permitir ajustes restringidos",
    reason: "Android restringe este ajuste para las apps que no se instalaron desde una tienda.",
    steps: {
      attempt: "Intenta activar el ajuste una vez y cierra la advertencia.",
      open: "Abre la información de la app Paraph y toca los tres puntos de arriba.",
      allow:
        "Toca “Permitir ajustes restringidos” o “Permitir configuración restringida” y vuelve a intentarlo aquí.",
    },
  },
}
