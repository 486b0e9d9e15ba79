import type { Catalog } from "../Catalog"

export const help: Catalog["help"] = {
  title: "Hilfe",
  topicsTitle: "Was tun?",
  aboutTitle: "Über Paraph",
  version: "Version",
  openIntruderTab: "Tab „Wächter“ öffnen",
  forgottenGesture: {
    title: "Geste vergessen",
    summary: "Deine Ersatz-PIN öffnet die Sperre, egal welche Entsperrmethode du nutzt.",
    step1:
      "Tippe auf dem Sperrbildschirm auf „$t(lock.useRecoveryPin)“. Läuft ein Countdown, warte ihn erst ab.",
    step2: "Gib deine Ersatz-PIN ein und tippe auf den Pfeil.",
    step3: "Öffne „$t(gestures.title)“ im Tab „Sperre“. Dort siehst du ein Bild jeder Geste.",
    step4: "Um eine zu ersetzen, öffne ihre Optionen und wähle „$t(gestures.reRecord)“.",
    action: "Meine Gesten ansehen",
    noPin: {
      title: "Auch die PIN vergessen?",
      step1:
        "Versuch es mit Zeit-PIN oder Fingerabdruck, falls eingerichtet. Klappt das, teile die Vorfälle, die du behalten willst.",
      step2:
        "Kannst du nicht entsperren, starte das Handy im abgesicherten Modus, in dem Paraph nicht läuft. Meist geht das so: neu starten und die Leiser-Taste halten, sobald das Logo erscheint.",
      step3:
        "Öffne „Apps“ in den Android-Einstellungen und deinstalliere Paraph. Das löscht alle Gesten, Einstellungen und Vorfälle der App.",
      step4: "Starte das Handy neu, installiere Paraph wieder und wähle eine neue PIN.",
      note: "Niemand kann eine Ersatz-PIN zurücksetzen. Die Displaysperre von Android gilt auch im abgesicherten Modus, und deine anderen Apps behalten ihre Daten.",
    },
  },
  missingPhone: {
    title: "Mein Handy ist weg",
    summary:
      "Lies das, solange du dein Handy noch hast. Paraph kann es weder orten noch löschen. Das geht aber mit „Mein Gerät finden“ von Android.",
    before: {
      title: "Am besten noch heute",
      step1:
        "Richte im Tab „Wächter“ Warn-Mails an ein Postfach ein, das du ohne dieses Handy öffnen kannst.",
      step2: "Schalte dort auch „$t(intruder.addLocation)“ ein.",
      step3: "Richte die Displaysperre von Android ein. Nur sie verschlüsselt das Handy.",
      step4:
        "Prüfe, ob „Mein Gerät finden“ dieses Handy anzeigt und ob du dich auch ohne das Handy bei Google anmelden kannst.",
      link: "Zu „Mein Gerät finden“",
    },
    after: {
      title: "Wenn es weg ist",
      step1:
        "Öffne {{address}} auf einem anderen Gerät, um das Handy klingeln zu lassen, zu orten oder zu sperren.",
      step2:
        "Sieh in dein Postfach. Eine Warn-Mail kommt nur, wenn es Fehlversuche gibt und das Handy online ist.",
      step3:
        "Wurde es gestohlen, gib die Warn-Mails der Polizei. Versuch nicht, es selbst zurückzuholen.",
      step4:
        "Bekommst du es nicht zurück, lösche es aus der Ferne, lass die SIM-Karte sperren und ändere dein E-Mail-Passwort. Jeder dieser Schritte kann weitere Warn-Mails verhindern.",
    },
  },
  missingLock: {
    title: "Die Sperre erscheint nicht",
    link: "Sperre erscheint nicht?",
    summary: "Meist hat Android Paraph gestoppt, um Akku zu sparen, oder eine Berechtigung fehlt.",
    step1:
      "Prüfe im Tab „Sperre“, ob „$t(home.lockEnabled)“ eingeschaltet ist. Die Sperre geht aus, wenn Paraph eine dafür nötige Berechtigung verliert.",
    step2:
      "Prüfe „$t(lockOptions.delay.label)“. Innerhalb dieser Zeit geht das Display ohne Sperre wieder an.",
    step3: "Öffne „$t(protection.title)“ und behebe alles, was dort steht.",
    step4:
      "Geh zum Startbildschirm und schalte das Display aus und wieder ein, um die Sperre zu testen.",
    action: "Schutz-Check öffnen",
    restart: {
      title: "Nach einem Neustart",
      text: "In den ersten Sekunden gibt es keine Sperre, bis Android Paraph startet. Im abgesicherten Modus gibt es gar keine.",
    },
    forceStop: {
      title: "Nach „Beenden erzwingen“",
      text: "Paraph bleibt beendet, bis du es öffnest. Eventuell musst du die Bedienungshilfe wieder einschalten.",
    },
    advancedProtection: {
      title: "Erweiterter Schutz",
      text: "Ab Android 17 schaltet er die Bedienungshilfe von Paraph aus und damit auch die Sperre.",
    },
  },
  missingAlerts: {
    title: "Warn-Mails bleiben aus",
    link: "Warn-Mails bleiben aus?",
    summary: "Oben im Tab „Wächter“ steht, ob der Versand funktioniert, und falls nicht, warum.",
    step1:
      "Prüfe im Tab „Wächter“, ob „$t(intruder.takePhoto)“ und „$t(mail.enable)“ eingeschaltet sind.",
    step2: "Prüfe die Adresse unter „$t(mail.recipient)“ und tippe auf „$t(mail.sendTest)“.",
    step3:
      "Schlägt der Test fehl, tippe auf die Schaltfläche oben im Tab. Die meisten Anbieter verlangen ein App-Passwort, nicht dein normales.",
    step4: "Wird der Test gesendet, kommt aber nicht an, sieh im Spam-Ordner nach.",
    threshold: {
      title: "Wann eine Warn-Mail gesendet wird",
      text_one: "Nach {{count}} Fehlversuch. Falsche Fingerabdrücke zählen nicht.",
      text_other: "Nach {{count}} Fehlversuchen in Folge. Falsche Fingerabdrücke zählen nicht.",
    },
    retries: {
      title: "Ungesendete Warn-Mails bleiben erhalten",
      text: "Sie warten, solange das Handy offline ist. Bei Serverfehlern versucht Paraph es etwa fünf Stunden lang weiter. Ein erfolgreicher Test sendet sie alle.",
    },
  },
  travel: {
    title: "Mit der Zeit-PIN auf Reisen",
    summary: "Deine PIN folgt der Uhrzeit des Handys in jede Zeitzone. Du musst nichts einstellen.",
    step1:
      "Lies die Uhrzeit vom Sperrbildschirm ab, nicht von deiner Armbanduhr. Das Handy kann die Zeitzone wechseln, sobald es ein Netz findet.",
    step2: "Wende dein gewohntes Muster auf diese Uhrzeit an. $t(timePin.note)",
    step3:
      "Wird die PIN abgelehnt, tippe auf „$t(lock.useRecoveryPin)“. Die Ersatz-PIN ist überall gleich.",
    action: "Zeit-PIN öffnen",
    hourFormat: {
      title: "12 oder 24 Stunden",
      text: "Deine PIN behält die gespeicherte Form, unabhängig von Sprache und Zeitformat des Handys. Die Uhr kann 9:35 zeigen, während für deine PIN 21:35 gilt.",
    },
    daylightSaving: {
      title: "Bei der Zeitumstellung",
      text: "Deine PIN stellt sich im selben Moment um wie die Uhr auf dem Sperrbildschirm.",
    },
  },
  uninstall: {
    title: "Paraph entfernen",
    summary: "Paraph lässt sich wie jede andere App deinstallieren. Du musst kein Konto kündigen.",
    step1:
      "Teile die Vorfälle, die du behalten willst. Das Deinstallieren löscht alle Daten von Paraph endgültig.",
    step2: "Richte die Displaysperre von Android ein, damit das Handy geschützt bleibt.",
    step3: "Öffne die App-Info von Paraph und tippe auf „Deinstallieren“.",
    step4: "Hast du für Warn-Mails ein App-Passwort erstellt, lösche es in deinem E-Mail-Konto.",
    pause: {
      title: "Reicht eine Pause?",
      text: "Dann schalte „$t(home.lockEnabled)“ im Tab „Sperre“ aus. Alles bleibt erhalten.",
    },
  },
}

export const licenses: Catalog["licenses"] = {
  title: "Lizenzen",
  textTitle: "Lizenz",
  footnote: "Paraph baut auf diesen Open-Source-Projekten auf. Danke an alle, die daran arbeiten.",
  category: {
    design: "Schriften und Symbole",
    android: "Android-Bibliotheken",
    javaScript: "JavaScript-Pakete",
  },
}
