import type { Catalog } from "../Catalog"

export const onboarding: Catalog["onboarding"] = {
  tagline: "Per Geste entsperren. Neugierige ertappen.\nKein Konto, kein Tracking.",
  start: "Los geht’s",
  progress: "{{step}} von {{stepCount}}",
  maker: { headline: "Halte die Sperre auf deinem {{maker}} aktiv" },
  recoveryPin: {
    savedTitle: "Deine Ersatz-PIN ist gespeichert",
    savedMessage: "Sie entsperrt dein Handy, wenn sonst nichts geht.",
    change: "PIN ändern",
  },
  gesture: {
    headline: "Wähle deine Geste",
    useTimePin: "Zeit-PIN",
    savedTitle: "Deine Geste ist gespeichert",
    savedMessage: "Du kannst später weitere hinzufügen.",
  },
  enableLock: {
    missingPermissionHeadline: "Fast fertig",
    fingerprintHint: "Öffnet auch die Android-Sperre",
    gesture: {
      headline: "Bereit zum Sperren",
      message: "Dein Handy fragt nach deiner Geste, sobald das Display angeht.",
    },
    timePin: {
      headline: "Die Uhrzeit ist deine PIN",
      message: "Ein vertauschtes oder gedrehtes Muster ist schwerer zu erraten.",
    },
  },
  trial: {
    headline: "Probier es aus",
    message: "Die Sperre ist an. Entsperre zum Abschluss einmal.",
    pressPower: "Schalte das Display mit der Ein/Aus-Taste aus und wieder ein.",
    unlock: { gesture: "Zeichne deine Geste.", timePin: "Gib deine Zeit-PIN ein." },
    unlockAndroid: "Folgt die Android-Sperre, öffne auch sie.",
    note: "Klappt nicht? Deine Ersatz-PIN geht auch.",
    skip: "Später testen",
    failedTitle: "Der Sperrbildschirm ist nicht erschienen",
    failedMessage:
      "Vielleicht blockiert ihn eine Einstellung des Handys. Versuch es erneut oder sieh dir die Lösungen an.",
    review: "Lösungen ansehen",
  },
  completeMessage: "Dein Handy sperrt sich jetzt, sobald das Display ausgeht.",
}

export const permissions: Catalog["permissions"] = {
  status: { allowed: "Erlaubt", notYet: "Noch nicht", later: "Später" },
  turnOn: "Einschalten",
  advancing: "Erlaubt. Weiter zum nächsten Schritt.",
  illustration: "Wähle Paraph unter „{{listName}}“ und schalte „{{switchName}}“ ein.",
  illustrationCaption: "Suche das in den Einstellungen",
  openFailed:
    "Die Einstellungen ließen sich nicht öffnen. Öffne sie selbst und suche Paraph unter „Apps“.",
  requestFailed: "Android konnte nicht nach dieser Berechtigung fragen. Versuch es erneut.",
  unansweredTitle: "Noch nicht erlaubt",
  unansweredMessage:
    "Versuch es erneut. Fragt Android nicht, erlaube es in der App-Info von Paraph.",
  openAppInfo: "App-Info öffnen",
  blockedTitle: "Android fragt nicht mehr",
  blockedMessage:
    "Erteile die Berechtigung für {{name}} in der App-Info von Paraph und komm dann zurück.",
  overlay: {
    name: "Über Apps einblenden",
    headline: "Verdecke dein Display",
    reason: "Nur so kann Paraph die Sperre über allen anderen Apps zeigen.",
    action: "Einblenden erlauben",
    settings: {
      list: "Über anderen Apps einblenden",
      switch: "Einblenden über anderen Apps zulassen",
    },
    missingTitle: "„Über Apps einblenden“ ist aus",
    missingMessage: "Die Sperre braucht diese Berechtigung.",
  },
  accessibility: {
    name: "Bedienungshilfe",
    headline: "Damit die Sperre hält",
    reason: "Paraph bleibt im Vordergrund, auch nach Home-Taste, App-Übersicht oder einem Anruf.",
    action: "Bedienungshilfe einschalten",
    settings: { list: "Heruntergeladene Apps", switch: "Paraph verwenden" },
    missingTitle: "Die Bedienungshilfe ist aus",
    missingMessage: "Die Sperre braucht sie.",
    disclosure: {
      usage:
        "Über die Bedienungshilfen von Android erkennt Paraph, welche App im Vordergrund ist und ob eine Mitteilung ein Anruf oder ein Wecker ist. So kann es das Display verdecken, die Mitteilungsleiste schließen und Anrufe und Wecker durchlassen.",
      promise:
        "Paraph liest weder deine Nachrichten noch deine Eingaben. Nichts, was es sieht, wird gespeichert oder weitergegeben.",
    },
  },
  camera: {
    name: "Kamera",
    headline: "Sieh, wer es versucht hat",
    reason: "Nach Fehlversuchen nimmt die Frontkamera lautlos ein Foto auf.",
    action: "Kamera erlauben",
    missingTitle: "Die Kamera ist nicht erlaubt",
    missingMessage: "Vorfälle werden ohne Foto erfasst.",
  },
  notifications: {
    name: "Mitteilungen",
    headline: "Erfahre von Ausfällen",
    reason:
      "Paraph benachrichtigt dich, wenn es eine Berechtigung verliert oder ausfällt. Sonst nie.",
    action: "Mitteilungen erlauben",
    missingTitle: "Mitteilungen sind aus",
    missingMessage: "Du erfährst es nicht, wenn die Sperre ausfällt.",
  },
  location: {
    name: "Standort",
    headline: "Sieh, wo dein Handy ist",
    reason:
      "Nur nach Fehlversuchen ergänzt Paraph den Vorfall und die Warn-Mail um den Standort des Handys. Wähle „Bei Nutzung der App“ und „Genau“.",
    action: "Standort erlauben",
    missingTitle: "Der Standort ist nicht erlaubt",
    missingMessage: "Vorfälle und Warn-Mails zeigen nicht, wo das Handy ist.",
  },
  notificationAccess: {
    name: "Zugriff auf Mitteilungen",
    headline: "Sieh, was neu ist und was läuft",
    reason:
      "Nur wenn du Musiksteuerung oder Mitteilungen einschaltest. Paraph zeigt sie auf dem Sperrbildschirm, speichert oder sendet sie aber nie.",
    missingTitle: "Kein Zugriff auf Mitteilungen",
    missingMessage: "Musik und Mitteilungen können nicht angezeigt werden.",
    disclosure: {
      usage:
        "Android lässt Paraph deine Mitteilungen samt Namen und Nachrichten lesen und die Wiedergabe steuern. Paraph nutzt das nur, um sie auf seinem Sperrbildschirm zu zeigen. Dort sieht sie jeder, der dein Handy in der Hand hat.",
      promise:
        "Nichts wird gespeichert, protokolliert oder gesendet. Mitteilungen, die eine App als geheim markiert, erscheinen nie.",
    },
  },
  agree: "Zustimmen und weiter",
  restricted: {
    link: "Ist die Einstellung ausgegraut?",
    title: "Eingeschränkte Einstellungen zulassen",
    reason: "Android schränkt diese Einstellung für Apps ein, die nicht aus einem Store stammen.",
    steps: {
      attempt: "Versuch einmal, die Einstellung einzuschalten, und schließe die Warnung.",
      open: "Öffne die App-Info von Paraph und tippe oben auf die drei Punkte.",
      allow: "Tippe auf „Eingeschränkte Einstellungen zulassen“ und versuch es hier erneut.",
    },
  },
}
