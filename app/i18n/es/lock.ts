import type { Catalog } from "../Catalog"

export const lock: Catalog["lock"] = {
  drawPrompt: "Dibuja tu gesto",
  wrongGesture: "No reconocido. Reinténtalo.",
  enterPin: "Escribe el PIN",
  enterRecoveryPin: "Escribe el PIN de respaldo",
  wrongPin: "PIN incorrecto. Reinténtalo.",
  usePin: "Usar PIN",
  useRecoveryPin: "Usar PIN de respaldo",
  drawInstead: "Usar gesto",
  firstLockoutWarning_one: "{{count}} fallo más y tendrás que esperar {{seconds}}\u00A0segundos",
  firstLockoutWarning_many:
    "{{count}} de fallos más y tendrás que esperar {{seconds}}\u00A0segundos",
  firstLockoutWarning_other: "{{count}} fallos más y tendrás que esperar {{seconds}}\u00A0segundos",
  nextLockoutWarning_one: "Otro fallo y tendrás que esperar {{count}}\u00A0minuto",
  nextLockoutWarning_many: "Otro fallo y tendrás que esperar {{count}} de minutos",
  nextLockoutWarning_other: "Otro fallo y tendrás que esperar {{count}}\u00A0minutos",
  lockoutTitle: "Demasiados intentos",
  lockoutMessage: "Llamadas y alarmas siguen activas.",
  rerecord: {
    title: "¿Olvidaste tu gesto?",
    message: "Puedes dibujar uno nuevo ahora.",
    action: "Redibujar",
  },
  shortcut: { call: "Llamar", alarm: "Alarma" },
}

export const keypad: Catalog["keypad"] = {
  delete: "Borrar dígito",
  submit: "Confirmar",
  digitCount_one: "{{count}} dígito escrito",
  digitCount_many: "{{count}} de dígitos escritos",
  digitCount_other: "{{count}} dígitos escritos",
}

export const recoveryPin: Catalog["recoveryPin"] = {
  title: "PIN de respaldo",
  current: { headline: "Escribe tu PIN actual", hint: "Lo necesitas para elegir otro." },
  new: { headline: "Elige un PIN de respaldo", hint: "De 4 a 8 dígitos. Siempre desbloquea." },
  confirm: { headline: "Escríbelo de nuevo", hint: "Si lo olvidas, no se puede restablecer." },
  weakness: {
    repetition: "Es fácil adivinar dígitos repetidos",
    sequence: "Es fácil adivinar dígitos en orden",
    keypadPattern: "Es fácil adivinar patrones de teclado",
    date: "Es fácil adivinar años y fechas",
  },
  chooseAnother: "Elegir otro PIN",
  invalidLength: "De 4 a 8 dígitos",
  match: "Los PIN coinciden.",
  mismatch: "Los PIN no coinciden. Empieza de nuevo.",
  saving: "Guardando…",
  saveFailed: "No se pudo guardar el PIN. Reinténtalo.",
  saved: "PIN de respaldo guardado",
  lockoutMessage: "Podrás intentarlo de nuevo cuando termine la espera.",
}
