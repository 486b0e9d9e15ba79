import type { Catalog } from "../Catalog"

const makerProblem =
  "Este teléfono {{maker}} puede cerrar Paraph en segundo plano y dejarte sin bloqueo."

export const protection: Catalog["protection"] = {
  title: "Estado de protección",
  lockTitle: "El bloqueo",
  recommendedTitle: "Recomendado",
  notesTitle: "Ten en cuenta",
  problemCount_one: "{{count}} problema por corregir",
  problemCount_many: "{{count}} de problemas por corregir",
  problemCount_other: "{{count}} problemas por corregir",
  review: "Revisar",
  protectedTitle: "Teléfono protegido",
  protectedMessage: "El bloqueo está en marcha y superó la prueba.",
  confirmedMessage: "El bloqueo superó la prueba. Tú confirmaste lo que Paraph no puede comprobar.",
  offTitle: "El bloqueo está desactivado",
  offMessage: "Actívalo para probarlo.",
  turnOn: "Activar",
  unreadableTitle: "No se pudo terminar la revisión",
  unreadableMessage: "Android no respondió, así que Paraph no sabe si el bloqueo está en marcha.",
  checkPassed: "Android indica que ya está hecho.",
  retest: "Repetir la prueba",
  openSettings: "Abrir ajustes",
  unverifiable: "Paraph no puede leer este ajuste, así que confía en tu palabra.",
  confirm: "Ya lo hice",
  unconfirm: "Marcar como pendiente",
  confirmFailed: "No se guardó. Inténtalo de nuevo.",
  confirmedByOwner: "Confirmado por ti",
  stoppedSinceConfirmation: "Se detuvo tras tu confirmación",
  lastStop: {
    label: "Última vez que el sistema lo detuvo",
    description: "{{time}} · No hubo bloqueo hasta que Paraph volvió a iniciarse.",
  },
  banking: {
    label: "Apps de bancos",
    description:
      "Algunas no funcionan si hay algún servicio de accesibilidad activado. Si desactivas el de Paraph, también se desactiva el bloqueo.",
  },
  result: {
    allowed: "Permitido",
    running: "En marcha",
    passed: "Superada",
    unrestricted: "Sin límites",
    set: "Definido",
    off: "Sin permiso",
    stopped: "Detenida",
    failed: "Fallida",
    notRun: "Pendiente",
    optimized: "Optimizada",
    restricted: "Restringida",
    notSet: "Sin definir",
    unknown: "Revisar",
    confirmed: "Hecho",
  },
  screenLockHint: "Cifra el teléfono",
  lockTestPassed: "Prueba superada. La pantalla de bloqueo apareció.",
  lockTestWaiting: "Esperando a que se apague la pantalla.",
  lockTestFailed: {
    title: "La prueba falló",
    message:
      "La pantalla de bloqueo no apareció. Corrige los demás puntos, deja de fijar cualquier app y repite la prueba.",
  },
  guides: {
    accessibility: {
      name: "Accesibilidad",
      action: "Reiniciar la accesibilidad",
      problem:
        "La accesibilidad está activada, pero se detuvo, así que el bloqueo no impide abrir el panel de notificaciones.",
      reason:
        "Cuando Android detiene el servicio de accesibilidad de Paraph, basta con desactivarlo y activarlo para reiniciarlo.",
      step1: "Abre los ajustes y elige Paraph.",
      step2: "Desactívalo y vuelve a activarlo.",
      step3: "Vuelve aquí y activa el bloqueo si está desactivado.",
    },
    lockTest: {
      name: "Prueba de bloqueo",
      action: "Probar el bloqueo",
      problem: "Prueba el bloqueo para confirmar que aparece en este teléfono.",
      reason:
        "Algunos teléfonos ocultan la pantalla de bloqueo sin avisar. Así compruebas que el tuyo no lo hace.",
      step1: "Ve a la pantalla de inicio.",
      step2:
        "Apaga la pantalla y enciéndela. Si elegiste un tiempo en “Bloquear tras”, déjalo pasar antes de encenderla.",
      step3: "Desbloquea y vuelve aquí para ver el resultado.",
    },
    battery: {
      name: "Batería",
      action: "Quitar límites de batería",
      problem: "El ahorro de batería puede detener Paraph y dejarte sin bloqueo.",
      reason: "El ahorro de batería puede detener Paraph y retrasar sus alertas.",
      step1: "Abre los ajustes y muestra todas las apps.",
      step2: "Elige Paraph y permite el uso en segundo plano si está desactivado.",
      step3: "Elige “Sin restricciones” o “No optimizar”.",
    },
    screenLock: {
      name: "Bloqueo de Android",
      action: "Activar bloqueo de Android",
      problem: "Solo el bloqueo de pantalla de Android cifra el teléfono.",
      reason:
        "Solo el bloqueo de Android cifra el teléfono y sigue activo en modo seguro. Paraph funciona junto a él.",
      step1: "Abre los ajustes y elige “Bloqueo de pantalla”.",
      step2: "Crea un PIN, un patrón o una contraseña.",
      step3: "Para desbloquear los dos a la vez, activa “Huella digital” en la pestaña Bloqueo.",
    },
    popupWindows: {
      name: "Ventanas emergentes",
      action: "Permitir ventanas emergentes",
      problem:
        "Este teléfono {{maker}} oculta la pantalla de bloqueo hasta que permitas sus ventanas emergentes.",
      reason:
        "Este teléfono {{maker}} oculta la pantalla de bloqueo hasta que concedas dos permisos más.",
      step1: "Abre los ajustes y busca “Otros permisos”.",
      step2: "Permite “Mostrar en pantalla de bloqueo”.",
      step3: "Permite las ventanas emergentes o nuevas “mientras se ejecuta en segundo plano”.",
    },
    autostart: {
      name: "Inicio automático",
      action: "Permitir inicio automático",
      problem: makerProblem,
      reason:
        "Sin el inicio automático, Paraph no vuelve a abrirse tras un reinicio o una limpieza.",
      step1: "Abre los ajustes para ver la información de la app Paraph.",
      step2: "Activa “Inicio automático”.",
      step3: "En “Ahorro de batería”, elige “Sin restricciones”.",
    },
    neverSleeping: {
      name: "Apps nunca suspendidas",
      action: "Mantener Paraph activo",
      problem: makerProblem,
      reason: "Este teléfono {{maker}} suspende las apps que llevas un tiempo sin abrir.",
      step1: "Abre los ajustes, o ve a Batería y luego a “Límites de uso en segundo plano”.",
      step2: "En “Aplicaciones nunca suspendidas”, toca el signo más.",
      step3: "Añade Paraph. Si no está en la lista, ya no tiene restricciones.",
    },
    backgroundActivity: {
      name: "Actividad en segundo plano",
      action: "Permitir uso en segundo plano",
      problem: makerProblem,
      reason:
        "Este teléfono {{maker}} cierra las apps que no tienen permiso para funcionar en segundo plano.",
      step1: "Abre los ajustes y elige “Uso de la batería”.",
      step2: "Permite la actividad en segundo plano.",
      step3: "Permite el inicio automático. En algunos teléfonos está en Permisos.",
    },
    appLaunch: {
      name: "Inicio de aplicaciones",
      action: "Gestionar inicio de apps",
      problem: makerProblem,
      reason: "Este teléfono {{maker}} cierra las apps que gestiona automáticamente.",
      step1: "Abre los ajustes, luego “Detalles de consumo de energía” e “Inicio de aplicaciones”.",
      step2: "Desactiva “Gestionar automáticamente”.",
      step3: "Activa las tres opciones de “Gestionar manualmente”.",
    },
  },
}
