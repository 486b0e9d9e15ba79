import type { Catalog } from "../Catalog"

export const help: Catalog["help"] = {
  title: "Ayuda",
  topicsTitle: "Qué hacer",
  aboutTitle: "Acerca de Paraph",
  version: "Versión",
  openIntruderTab: "Abrir la pestaña Intrusos",
  forgottenGesture: {
    title: "Olvidé mi gesto",
    summary: "Tu PIN de respaldo desbloquea el teléfono, uses el método que uses.",
    step1:
      "En la pantalla de bloqueo, toca “$t(lock.useRecoveryPin)”. Si ves un temporizador, espera primero a que termine.",
    step2: "Escribe tu PIN de respaldo y toca la flecha.",
    step3: "Abre “$t(gestures.title)” en la pestaña Bloqueo. Verás una imagen de cada gesto.",
    step4: "Para reemplazar uno, abre sus opciones y elige “$t(gestures.reRecord)”.",
    action: "Ver mis gestos",
    noPin: {
      title: "Si también olvidaste el PIN",
      step1:
        "Prueba con el PIN horario o la huella, si los usas. Si funciona, comparte los registros de intrusos que quieras conservar.",
      step2:
        "Si no puedes desbloquear, inicia el teléfono en modo seguro, donde Paraph no se ejecuta. En casi todos los modelos, reinicia y mantén presionado el botón de bajar el volumen cuando aparezca el logo.",
      step3:
        "En los ajustes de Android, abre Aplicaciones y desinstala Paraph. Se eliminarán sus gestos, ajustes y registros de intrusos.",
      step4: "Reinicia el teléfono, vuelve a instalar Paraph y elige un PIN nuevo.",
      note: "Nadie puede restablecer un PIN de respaldo. El bloqueo de Android sigue activo en modo seguro, y tus otras apps conservan sus datos.",
    },
  },
  missingPhone: {
    title: "Perdí mi teléfono",
    summary:
      "Lee esto ahora que tienes el teléfono. Paraph no puede rastrearlo ni borrarlo, pero el Localizador de Google sí.",
    before: {
      title: "Haz esto hoy",
      step1:
        "En la pestaña Intrusos, configura las alertas con un correo que puedas abrir sin este teléfono.",
      step2: "Activa ahí también “$t(intruder.addLocation)”.",
      step3: "Configura el bloqueo de pantalla de Android. Es lo único que cifra el teléfono.",
      step4:
        "Comprueba que este teléfono aparece en el Localizador y que puedes iniciar sesión en Google sin usarlo.",
      link: "Abrir el Localizador",
    },
    after: {
      title: "Si lo pierdes",
      step1:
        "Desde otro dispositivo, ve a {{address}} para hacer sonar, localizar o bloquear el teléfono.",
      step2:
        "Revisa tu correo. Solo llega una alerta si hay intentos fallidos y el teléfono tiene conexión.",
      step3:
        "Si te lo robaron, entrega las alertas a la policía. No vayas a buscarlo por tu cuenta.",
      step4:
        "Si no puedes recuperarlo, borra sus datos, pide que bloqueen la SIM y cambia la contraseña de tu correo. Cualquiera de estas medidas puede impedir que lleguen más alertas.",
    },
  },
  missingLock: {
    title: "El bloqueo no apareció",
    link: "¿No aparece el bloqueo?",
    summary:
      "Lo habitual es que Android haya detenido Paraph para ahorrar batería o que falte un permiso.",
    step1:
      "En la pestaña Bloqueo, comprueba que el interruptor “$t(home.lockEnabled)” está encendido. Se apaga cuando Paraph pierde un permiso que el bloqueo necesita.",
    step2:
      "Revisa “$t(lockOptions.delay.label)”. Durante ese tiempo, la pantalla se enciende sin el bloqueo.",
    step3: "Abre “$t(protection.title)” y corrige todo lo que indique.",
    step4:
      "Ve a la pantalla de inicio y luego apaga y enciende la pantalla para probar el bloqueo.",
    action: "Abrir Estado de protección",
    restart: {
      title: "Tras un reinicio",
      text: "No hay bloqueo durante los primeros segundos, hasta que Android inicia Paraph. En modo seguro no lo hay en ningún momento.",
    },
    forceStop: {
      title: "Tras forzar la detención",
      text: "Paraph no se inicia hasta que lo abres, y puede que tengas que volver a activar la accesibilidad.",
    },
    advancedProtection: {
      title: "Protección avanzada",
      text: "Desde Android 17, esta función desactiva el servicio de accesibilidad de Paraph y, con él, el bloqueo.",
    },
  },
  missingAlerts: {
    title: "No llegan las alertas",
    link: "¿No llegan las alertas?",
    summary:
      "La parte superior de la pestaña Intrusos indica si el correo funciona y, si no, por qué.",
    step1:
      "En la pestaña Intrusos, comprueba que las opciones “$t(intruder.takePhoto)” y “$t(mail.enable)” están activadas.",
    step2: "Revisa la dirección de “$t(mail.recipient)” y toca “$t(mail.sendTest)”.",
    step3:
      "Si la prueba falla, usa el botón de la parte superior de la pestaña. Casi todos los proveedores piden una contraseña de aplicación, no la habitual.",
    step4: "Si la prueba se envía pero no llega, mira en la carpeta de spam.",
    threshold: {
      title: "Cuándo se envía una alerta",
      text_one: "Tras {{count}} intento fallido. Las huellas no reconocidas no cuentan.",
      text_many:
        "Tras {{count}} de intentos fallidos seguidos. Las huellas no reconocidas no cuentan.",
      text_other:
        "Tras {{count}} intentos fallidos seguidos. Las huellas no reconocidas no cuentan.",
    },
    retries: {
      title: "Las alertas sin enviar se conservan",
      text: "Esperan mientras el teléfono no tiene conexión. Si el servidor falla, Paraph sigue intentándolo unas cinco horas. Cuando una prueba sale bien, se envían todas.",
    },
  },
  travel: {
    title: "Viajar con un PIN horario",
    summary: "Tu PIN sigue la hora del teléfono en cada zona horaria. No hay que configurar nada.",
    step1:
      "Mira la hora en la pantalla de bloqueo, no en tu reloj. El teléfono puede cambiar de zona en cuanto encuentra una red.",
    step2: "Aplica tu patrón habitual a esa hora. $t(timePin.note)",
    step3: "Si no se acepta, toca “$t(lock.useRecoveryPin)”. Ese PIN es el mismo en todas partes.",
    action: "Abrir PIN horario",
    hourFormat: {
      title: "12 o 24 horas",
      text: "Tu PIN conserva el formato que guardaste, sea cual sea el idioma o el formato de hora del teléfono. El reloj puede marcar 9:35 aunque tu PIN use 21:35.",
    },
    daylightSaving: {
      title: "Con el cambio de hora",
      text: "Tu PIN también cambia, a la vez que el reloj de la pantalla de bloqueo.",
    },
  },
  uninstall: {
    title: "Desinstalar Paraph",
    summary: "Paraph se desinstala como cualquier otra app. No hay ninguna cuenta que cerrar.",
    step1:
      "Comparte los registros de intrusos que quieras conservar. Al desinstalar, todos los datos de Paraph se eliminan para siempre.",
    step2: "Configura el bloqueo de pantalla de Android para que el teléfono siga protegido.",
    step3: "Abre la información de la app Paraph y toca “Desinstalar”.",
    step4:
      "Si creaste una contraseña de aplicación para las alertas, elimínala en tu cuenta de correo.",
    pause: {
      title: "¿Solo quieres una pausa?",
      text: "Basta con apagar el interruptor “$t(home.lockEnabled)” en la pestaña Bloqueo. Todo se conserva.",
    },
  },
}

export const licenses: Catalog["licenses"] = {
  title: "Licencias",
  textTitle: "Licencia",
  footnote: "Paraph se basa en estos proyectos de código abierto. Gracias a sus autores.",
  category: {
    design: "Fuentes e iconos",
    android: "Bibliotecas de Android",
    javaScript: "Paquetes de JavaScript",
  },
}
