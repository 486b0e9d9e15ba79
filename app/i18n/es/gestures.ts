import type { Catalog } from "../Catalog"

export const gestures: Catalog["gestures"] = {
  title: "Gestos",
  canvas: "Área de dibujo",
  emptyTitle: "Aún no hay gestos. Dibuja el primero.",
  emptyMessage: "Una letra, un símbolo, tu firma: cualquier dibujo que puedas repetir.",
  add: "Añadir gesto",
  full: "Puedes guardar {{max}} gestos. Elimina uno para añadir otro.",
  kind: { single: "Un trazo", multi: "Varios trazos", signature: "Firma" },
  options: "Opciones de “{{name}}”",
  rename: "Renombrar",
  renameTitle: "Renombrar gesto",
  reRecord: "Redibujar",
  name: "Nombre",
  nameHint: "Hasta {{max}} caracteres. Nunca aparece en la pantalla de bloqueo.",
  nameEmpty: "Escribe un nombre.",
  nameInUse: "Ya hay un gesto con este nombre.",
  deleteTitle: "¿Eliminar “{{name}}”?",
  deleteEffect: {
    none: "Ya no desbloqueará tu teléfono.",
    duplicate: "El mismo dibujo seguirá coincidiendo con “{{name}}”.",
    switchToTimePin: "Es tu último gesto. Seguirás desbloqueando con el PIN horario.",
    disableLock: "Es tu último gesto. Sin él, el bloqueo quedará desactivado.",
  },
  deleteFailed: "No se pudo desactivar el bloqueo, así que el gesto se conserva.",
  lockOffTitle: "El bloqueo está desactivado",
  lockOffMessage: "Añade un gesto o elige el PIN horario y vuelve a activar el bloqueo.",
  addAnother: "Añadir un gesto",
  chooseTimePin: "Elegir PIN horario",
}

export const recorder: Catalog["recorder"] = {
  title: "Nuevo gesto",
  reRecordTitle: "Redibujar",
  kind: "Tipo de gesto",
  changeKindTitle: "¿Cambiar a “{{kind}}”?",
  changeKindMessage: "Se descartarán los dibujos que no sirvan para este tipo.",
  changeKind: "Cambiar",
  step: { first: "Dibújalo", next: "Repítelo", last: "Una vez más", complete: "Coinciden" },
  signatureStep: {
    first: "Firma aquí",
    next: "Otra firma",
    last: "Una vez más",
    complete: "Coinciden",
  },
  progress: "Dibujo {{number}} de {{total}}",
  placeholder: {
    single: "Dibuja sin levantar el dedo y toca “Listo”.",
    multi: "Dibuja los trazos en cualquier orden y toca “Listo”.",
    signature:
      "En una firma también cuenta cómo la trazas. Es más difícil de copiar y puede requerir un segundo intento. Firma y toca “Listo”.",
    repeatedSignature: "Firma en el mismo orden y a tu ritmo habitual, y toca “Listo”.",
    complete: "Toca “Guardar” para conservar este gesto.",
  },
  done: "Listo",
  undo: "Deshacer",
  restart: "Reiniciar",
  problem: {
    multipleStrokes: "Hay más de un trazo. ¿Cambiar a “Varios trazos”?",
    longPause_one:
      "Máximo {{count, number}} segundo entre trazos. Toca “Borrar” y acorta las pausas.",
    longPause_many:
      "Máximo {{count, number}} de segundos entre trazos. Toca “Borrar” y acorta las pausas.",
    longPause_other:
      "Máximo {{count, number}} segundos entre trazos. Toca “Borrar” y acorta las pausas.",
  },
  conflict: {
    title: "Se parece demasiado a “{{name}}”",
    sameShape: "Haz otra forma o redibuja ese gesto.",
    contains: "Ese gesto desbloquearía antes de que termines este. Empieza con otros trazos.",
    containedIn: "Es uno de los primeros trazos de ese gesto. Dibuja otra cosa.",
  },
  differing: {
    title: "El dibujo {{number}} es distinto",
    shape: "Su forma no coincide con los demás. Firma otra vez para reemplazarlo.",
    motion:
      "Su orden, dirección o velocidad no coincide con los demás. Firma otra vez para reemplazarlo.",
  },
  error: {
    inconsistent: "Los dibujos no coinciden. Inténtalo de nuevo.",
    tap: "Demasiado pequeño o rápido. Dibújalo más grande.",
    strokeCount: "Usa {{maxStrokeCount}} trazos como máximo.",
    pointCount: "Ese dibujo es demasiado largo. Haz uno más corto.",
  },
  strength: {
    label: "Seguridad",
    about: "Acerca de la seguridad",
    level: { weak: "Baja", fair: "Media", strong: "Alta" },
    weakAdvice: "Fácil de adivinar. Añade un bucle.",
    secret:
      "El secreto es la forma: cualquiera que la dibuje podrá entrar. Una firma es más difícil de copiar.",
    advice:
      "Un extraño prueba primero letras, números y formas simples. Con bucles, giros y cruces, un gesto es más difícil de adivinar. Aun así, puedes guardar uno de seguridad baja.",
    trail: "Una estela invisible oculta la forma a quien mire. Puedes elegirla en Apariencia.",
  },
  nameTitle: "Ponle nombre al gesto",
  defaultName: "Gesto {{number}}",
  saved: "Gesto guardado",
}

export const gestureTest: Catalog["gestureTest"] = {
  title: "Probar un gesto",
  shortTitle: "Probar",
  description: "Mira si un dibujo desbloquearía",
  placeholder: "Dibuja uno de tus gestos guardados.",
  idleTitle: "Cuando quieras",
  idleMessage: "Las pruebas no cuentan como intentos.",
  matchTitle: "Coincide con “{{name}}”",
  matchMessage: "Desbloquearía el teléfono.",
  mismatchTitle: "No coincide",
  shapeMismatch: "Ninguno de tus gestos tiene esa forma.",
  motionMismatch:
    "Tiene la forma de “{{name}}”, pero cambia el orden, la dirección o la velocidad.",
  notInUse: "Los gestos no están en uso: tu método de desbloqueo es el PIN horario.",
}
