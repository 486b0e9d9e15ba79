import type { Catalog } from "../Catalog"

export const gestures: Catalog["gestures"] = {
  title: "Gesten",
  canvas: "Zeichenfläche",
  emptyTitle: "Noch keine Gesten – zeichne deine erste.",
  emptyMessage: "Ein Buchstabe, ein Symbol, deine Unterschrift: alles, was du wiederholen kannst.",
  add: "Neue Geste",
  full: "Du kannst {{max}} Gesten speichern. Lösche eine, um Platz für eine neue zu schaffen.",
  kind: { single: "Ein Strich", multi: "Mehrere Striche", signature: "Unterschrift" },
  options: "Optionen für „{{name}}“",
  rename: "Umbenennen",
  renameTitle: "Geste umbenennen",
  reRecord: "Neu zeichnen",
  name: "Name",
  nameHint: "Bis zu {{max}} Zeichen. Der Name erscheint nie auf dem Sperrbildschirm.",
  nameEmpty: "Gib einen Namen ein.",
  nameInUse: "Eine andere Geste heißt schon so.",
  deleteTitle: "„{{name}}“ löschen?",
  deleteEffect: {
    none: "Die Geste entsperrt dein Handy dann nicht mehr.",
    duplicate: "Dieselbe Zeichnung passt weiterhin zu „{{name}}“.",
    switchToTimePin: "Das ist deine letzte Geste. Zum Entsperren bleibt dir die Zeit-PIN.",
    disableLock: "Das ist deine letzte Geste. Ohne sie wird die Sperre ausgeschaltet.",
  },
  deleteFailed: "Die Sperre ließ sich nicht ausschalten. Die Geste bleibt daher erhalten.",
  lockOffTitle: "Die Sperre ist aus",
  lockOffMessage:
    "Füge eine Geste hinzu oder wähle die Zeit-PIN. Schalte die Sperre dann wieder ein.",
  addAnother: "Geste hinzufügen",
  chooseTimePin: "Zeit-PIN wählen",
}

export const recorder: Catalog["recorder"] = {
  title: "Neue Geste",
  reRecordTitle: "Neu zeichnen",
  kind: "Art der Geste",
  changeKindTitle: "Zu „{{kind}}“ wechseln?",
  changeKindMessage: "Zeichnungen, die nicht zu dieser Art passen, werden verworfen.",
  changeKind: "Wechseln",
  step: {
    first: "Zeichne los",
    next: "Noch einmal",
    last: "Letztes Mal",
    complete: "Alles passt",
  },
  signatureStep: {
    first: "Unterschreibe",
    next: "Noch einmal",
    last: "Letztes Mal",
    complete: "Alles passt",
  },
  progress: "Zeichnung {{number}} von {{total}}",
  placeholder: {
    single: "Zeichne, ohne den Finger abzusetzen, und tippe auf „Fertig“.",
    multi: "Zeichne die Striche in beliebiger Reihenfolge und tippe auf „Fertig“.",
    signature:
      "Bei einer Unterschrift zählt auch, wie du schreibst. Das erschwert das Nachahmen, kann aber einen zweiten Versuch kosten. Unterschreibe und tippe auf „Fertig“.",
    repeatedSignature:
      "Unterschreibe in gleicher Reihenfolge und gewohntem Tempo und tippe auf „Fertig“.",
    complete: "Tippe auf „Speichern“, um die Geste zu behalten.",
  },
  done: "Fertig",
  undo: "Rückgängig",
  restart: "Von vorn",
  problem: {
    multipleStrokes: "Das ist mehr als ein Strich. Zu „Mehrere Striche“ wechseln?",
    longPause_one:
      "Höchstens {{count, number}} Sekunde zwischen Strichen. Tippe auf „Leeren“ und setze kürzer ab.",
    longPause_other:
      "Höchstens {{count, number}} Sekunden zwischen Strichen. Tippe auf „Leeren“ und setze kürzer ab.",
  },
  conflict: {
    title: "Ähnelt „{{name}}“ zu sehr",
    sameShape: "Wähle eine andere Form oder zeichne die vorhandene Geste neu.",
    contains:
      "Die vorhandene Geste würde entsperren, bevor du fertig bist. Beginne mit anderen Strichen.",
    containedIn: "Das ist einer der ersten Striche der vorhandenen Geste. Zeichne etwas anderes.",
  },
  differing: {
    title: "Zeichnung {{number}} weicht ab",
    shape: "Ihre Form ist anders als bei den übrigen. Unterschreibe erneut, um sie zu ersetzen.",
    motion:
      "Reihenfolge, Richtung oder Tempo sind anders. Unterschreibe erneut, um sie zu ersetzen.",
  },
  error: {
    inconsistent: "Die Zeichnungen weichen ab. Versuch es erneut.",
    tap: "Das war zu klein oder zu schnell. Zeichne größer.",
    strokeCount: "Zeichne höchstens {{maxStrokeCount}} Striche.",
    pointCount: "Die Zeichnung ist zu lang. Zeichne etwas Kürzeres.",
  },
  strength: {
    label: "Stärke",
    about: "Infos zur Stärke",
    level: { weak: "Schwach", fair: "Mittel", strong: "Stark" },
    weakAdvice: "Leicht zu erraten. Ergänze eine Schleife.",
    secret:
      "Die Form ist das Geheimnis: Wer dieselbe Form zeichnet, kommt hinein. Eine Unterschrift erschwert das Nachahmen.",
    advice:
      "Fremde probieren zuerst Buchstaben, Ziffern und einfache Formen. Mit Schleifen, Kehren und Kreuzungen ist eine Geste schwerer zu erraten. Du kannst aber auch eine schwache speichern.",
    trail:
      "Eine unsichtbare Spur schützt die Form vor fremden Blicken. Du findest sie im Tab „Design“.",
  },
  nameTitle: "Benenne deine Geste",
  defaultName: "Geste {{number}}",
  saved: "Geste gespeichert",
}

export const gestureTest: Catalog["gestureTest"] = {
  title: "Geste testen",
  shortTitle: "Testen",
  description: "Prüfe, ob eine Zeichnung entsperren würde",
  placeholder: "Zeichne eine deiner gespeicherten Gesten.",
  idleTitle: "Es kann losgehen",
  idleMessage: "Tests zählen nicht als Versuche.",
  matchTitle: "Passt zu „{{name}}“",
  matchMessage: "Das würde dein Handy entsperren.",
  mismatchTitle: "Kein Treffer",
  shapeMismatch: "Die Form passt zu keiner deiner Gesten.",
  motionMismatch: "Die Form passt zu „{{name}}“, aber Reihenfolge, Richtung oder Tempo weichen ab.",
  notInUse: "Gesten sind nicht aktiv: Deine Entsperrmethode ist die Zeit-PIN.",
}
