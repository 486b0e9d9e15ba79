import type { Catalog } from "../Catalog"

const makerProblem =
  "Dieses {{maker}}-Handy kann Paraph im Hintergrund beenden. Dann fällt die Sperre aus."

export const protection: Catalog["protection"] = {
  title: "Schutz-Check",
  lockTitle: "Die Sperre",
  recommendedTitle: "Empfohlen",
  notesTitle: "Gut zu wissen",
  problemCount_one: "{{count}} Problem zu beheben",
  problemCount_other: "{{count}} Probleme zu beheben",
  review: "Ansehen",
  protectedTitle: "Du bist geschützt",
  protectedMessage: "Die Sperre läuft und hat den Test bestanden.",
  confirmedMessage:
    "Die Sperre hat den Test bestanden. Was Paraph nicht prüfen kann, hast du bestätigt.",
  offTitle: "Die Sperre ist aus",
  offMessage: "Schalte sie ein, um sie zu testen.",
  turnOn: "Einschalten",
  unreadableTitle: "Der Check ist unvollständig",
  unreadableMessage: "Android hat nicht geantwortet. Paraph weiß daher nicht, ob die Sperre läuft.",
  checkPassed: "Laut Android ist das erledigt.",
  retest: "Sperre erneut testen",
  openSettings: "Einstellungen öffnen",
  unverifiable: "Paraph kann diese Einstellung nicht lesen und verlässt sich auf deine Angabe.",
  confirm: "Ist erledigt",
  unconfirm: "Als offen markieren",
  confirmFailed: "Nicht gespeichert. Versuch es erneut.",
  confirmedByOwner: "Von dir bestätigt",
  stoppedSinceConfirmation: "Nach deiner Bestätigung gestoppt",
  lastStop: {
    label: "Zuletzt vom System gestoppt",
    description: "{{time}} – bis Paraph wieder startete, gab es keine Sperre.",
  },
  banking: {
    label: "Banking-Apps",
    description:
      "Manche laufen nicht, solange eine Bedienungshilfe an ist. Schaltest du die von Paraph aus, geht auch die Sperre aus.",
  },
  result: {
    allowed: "Erlaubt",
    running: "Läuft",
    passed: "Bestanden",
    unrestricted: "Unbeschränkt",
    set: "Gesetzt",
    off: "Aus",
    stopped: "Gestoppt",
    failed: "Fehler",
    notRun: "Ausstehend",
    optimized: "Optimiert",
    restricted: "Eingeschränkt",
    notSet: "Nicht gesetzt",
    unknown: "Prüfen",
    confirmed: "Erledigt",
  },
  screenLockHint: "Sie verschlüsselt das Handy",
  lockTestPassed: "Bestanden. Der Sperrbildschirm ist erschienen.",
  lockTestWaiting: "Paraph wartet, bis das Display ausgeht.",
  lockTestFailed: {
    title: "Test fehlgeschlagen",
    message:
      "Der Sperrbildschirm ist nicht erschienen. Behebe die anderen Probleme, löse fixierte Apps und teste erneut.",
  },
  guides: {
    accessibility: {
      name: "Bedienungshilfe",
      action: "Bedienungshilfe neu starten",
      problem:
        "Die Bedienungshilfe ist an, läuft aber nicht. So kann die Sperre die Mitteilungsleiste nicht blockieren.",
      reason:
        "Hat Android die Bedienungshilfe von Paraph gestoppt, startet sie durch Aus- und Einschalten neu.",
      step1: "Öffne die Einstellungen und wähle Paraph.",
      step2: "Schalte es aus und wieder ein.",
      step3: "Komm zurück und schalte die Sperre ein, falls sie aus ist.",
    },
    lockTest: {
      name: "Sperrtest",
      action: "Sperre testen",
      problem: "Teste, ob die Sperre auf diesem Handy wirklich erscheint.",
      reason:
        "Manche Handys blockieren einen Sperrbildschirm ohne Hinweis. Der Test zeigt, ob deins ihn zulässt.",
      step1: "Geh zum Startbildschirm.",
      step2:
        "Schalte das Display aus und wieder ein. Nutzt du „Sperren nach“, warte dazwischen diese Zeit ab.",
      step3: "Entsperre das Handy und sieh dir hier das Ergebnis an.",
    },
    battery: {
      name: "Akku",
      action: "Akku-Limits aufheben",
      problem: "Energiesparen kann Paraph stoppen. Dann fällt die Sperre aus.",
      reason: "Energiesparen kann Paraph stoppen und Warn-Mails verzögern.",
      step1: "Öffne die Einstellungen und lass dir alle Apps anzeigen.",
      step2: "Wähle Paraph und erlaube die Nutzung im Hintergrund, falls sie aus ist.",
      step3: "Wähle „Uneingeschränkt“ oder „Nicht optimieren“.",
    },
    screenLock: {
      name: "Displaysperre von Android",
      action: "Displaysperre einrichten",
      problem: "Nur die Displaysperre von Android verschlüsselt das Handy.",
      reason:
        "Nur die Displaysperre von Android verschlüsselt das Handy und gilt auch im abgesicherten Modus. Paraph ergänzt sie.",
      step1: "Öffne die Einstellungen und wähle „Displaysperre“.",
      step2: "Lege eine PIN, ein Muster oder ein Passwort fest.",
      step3: "Um beide zugleich zu entsperren, schalte „Fingerabdruck“ im Tab „Sperre“ ein.",
    },
    popupWindows: {
      name: "Pop-up-Fenster",
      action: "Pop-up-Fenster erlauben",
      problem:
        "Dieses {{maker}}-Handy blockiert den Sperrbildschirm, bis du Pop-up-Fenster erlaubst.",
      reason:
        "Dieses {{maker}}-Handy blockiert den Sperrbildschirm, bis du zwei weitere Berechtigungen erteilst.",
      step1: "Öffne die Einstellungen und suche „Andere Berechtigungen“.",
      step2: "Erlaube „Auf Sperrbildschirm anzeigen“.",
      step3: "Erlaube Pop-ups oder neue Fenster, während die App im Hintergrund läuft.",
    },
    autostart: {
      name: "Autostart",
      action: "Autostart erlauben",
      problem: makerProblem,
      reason: "Ohne Autostart bleibt Paraph nach einem Neustart oder einer Bereinigung beendet.",
      step1: "Öffne die Einstellungen, um zur App-Info von Paraph zu kommen.",
      step2: "Schalte „Autostart“ ein.",
      step3: "Wähle „Keine Beschränkungen“ unter „Energiesparmodus“.",
    },
    neverSleeping: {
      name: "Apps ohne Standby",
      action: "Paraph wach halten",
      problem: makerProblem,
      reason:
        "Dieses {{maker}}-Handy versetzt Apps in den Standby, wenn du sie länger nicht öffnest.",
      step1:
        "Öffne die Einstellungen oder geh zu „Akku“ und dann „Grenzen der Hintergrundnutzung“.",
      step2: "Tippe unter „Apps, die nie im Standby sind“ auf das Pluszeichen.",
      step3: "Füge Paraph hinzu. Fehlt es in der Liste, läuft es schon ohne Einschränkung.",
    },
    backgroundActivity: {
      name: "Aktivität im Hintergrund",
      action: "Im Hintergrund erlauben",
      problem: makerProblem,
      reason: "Dieses {{maker}}-Handy beendet Apps, die nicht im Hintergrund laufen dürfen.",
      step1: "Öffne die Einstellungen und wähle „Akkunutzung“.",
      step2: "Erlaube die Aktivität im Hintergrund.",
      step3:
        "Erlaube den automatischen Start. Auf manchen Handys heißt er „Autostart“ und steht unter „Berechtigungen“.",
    },
    appLaunch: {
      name: "App-Start",
      action: "App-Start verwalten",
      problem: makerProblem,
      reason: "Dieses {{maker}}-Handy beendet Apps, die es automatisch verwaltet.",
      step1: "Öffne die Einstellungen, dann „Verbrauchsdetails“ und „App-Start“.",
      step2: "Schalte „Automatisch verwalten“ aus.",
      step3: "Schalte alle drei Optionen unter „Manuell verwalten“ ein.",
    },
  },
}
