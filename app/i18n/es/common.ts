import type { Catalog } from "../Catalog"

export const common: Catalog["common"] = {
  appName: "Paraph",
  back: "Atrás",
  cancel: "Cancelar",
  clear: "Borrar",
  close: "Cerrar",
  continue: "Continuar",
  delete: "Eliminar",
  dismiss: "Cerrar",
  loading: "Cargando",
  notNow: "Ahora no",
  notSet: "Sin definir",
  save: "Guardar",
  tryAgain: "Reintentar",
  today: "Hoy",
  yesterday: "Ayer",
  dayAndTime: "{{day}}, {{time}}",
  listSeparator: ", ",
  increase: "{{label}}: aumentar",
  decrease: "{{label}}: reducir",
  tooLong: "Usa {{max}} caracteres como máximo.",
  discardTitle: "¿Descartar los cambios?",
  discardMessage: "Lo que hiciste en esta pantalla no se ha guardado.",
  discardTextMessage: "Lo que escribiste no se ha guardado.",
  discard: "Descartar",
  linkFailed: "Ninguna app de este teléfono puede abrir ese enlace.",
  crashTitle: "No se pudo abrir Paraph",
  crashMessage:
    "Tus ajustes están a salvo y tu PIN de respaldo sigue funcionando. Reinicia el teléfono e inténtalo de nuevo.",
}

export const storage: Catalog["storage"] = {
  writeFailedTitle: "Cambios sin guardar",
  writeFailedMessage: "Puede que el teléfono no tenga espacio.",
  writeFailedToast: "No se pudo guardar ese cambio. Puede que el teléfono no tenga espacio.",
  unreadableTitle: "No se pudieron leer algunos datos",
  quarantined: "La copia ilegible se guardó aparte.\nRevisa: {{names}}",
  protected:
    "No se perdió nada. Reinicia el teléfono para intentarlo de nuevo.\nSin abrir: {{names}}",
  newerFormatTitle: "Actualiza Paraph",
  newerFormat:
    "Una versión más reciente guardó parte de tus datos. No se perdió nada: actualiza Paraph para volver a usarlos.\nSin abrir: {{names}}",
  kind: {
    settings: "Ajustes de bloqueo",
    timePin: "PIN horario",
    attempts: "Número de intentos fallidos",
    appearance: "Ajustes de apariencia",
    widgets: "Contenido de la pantalla de bloqueo",
    intruderSettings: "Ajustes de intrusos",
    capture: "Último registro de intrusos",
    gesture: "Gestos",
    gestureIndex: "Gestos",
    intruderEvent: "Historial de intrusos",
    intruderNotice: "Historial de intrusos",
    wrongDrawings: "Historial de intrusos",
    cameraStatus: "Ajustes de intrusos",
  },
}

export const ads: Catalog["ads"] = {
  label: "Anuncio",
  signature: { headline: "Firma para desbloquear", action: "Añadir una firma" },
  timePin: { headline: "Un PIN nuevo cada minuto", action: "Probar el PIN horario" },
  wallpaper: { headline: "Renueva tu pantalla", action: "Elegir un fondo" },
  gestures: { headline: "Un gesto para cada mano", action: "Añadir otro gesto" },
}
