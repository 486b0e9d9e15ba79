import type { Catalog } from "../Catalog"

export const privacy: Catalog["privacy"] = {
  title: "Datenschutz",
  headline: "Paraph sammelt keine Daten und gibt keine weiter",
  summary:
    "Es gibt kein Konto, keine Nutzungsanalyse und kein Werbenetzwerk. Deine Gesten, PINs und Fotos liegen nur auf diesem Handy. Deinen Fingerabdruck sieht Paraph nie.",
  transfersTitle: "Was dein Handy verlässt",
  transfers: {
    mail: {
      title: "Warn-Mails",
      text: "Nur wenn du sie einschaltest. Die Warn-Mail, ihr Foto und auf Wunsch der Standort gehen über dein eigenes E-Mail-Konto.",
    },
    sharing: {
      title: "Vorfälle, die du teilst",
      text: "Nur wenn du auf „Teilen“ oder „Zur Karte“ tippst. Die gewählte App erhält Fotos, Zeiten und Standort, Google Maps den Standort. Zeichnungen verlassen das Handy nie.",
    },
    unsplash: {
      title: "Suchen bei Unsplash",
      text: "Nur wenn du suchst. Unsplash sieht deine Suchbegriffe, das gewählte Foto und deine IP-Adresse.",
    },
  },
  permissionsTitle: "Wozu die Berechtigungen dienen",
  strangersTitle: "Ohne Entsperren",
  strangers: {
    shortcuts: {
      title: "Was jeder tun kann",
      text: "Anrufe annehmen, den Notruf wählen, die Taschenlampe nutzen und deine Wecker sehen und ändern. Während eines Anrufs oder Weckrufs kann jeder eingeblendete Mitteilungen lesen.",
    },
    options: {
      title: "Nur wenn du es einschaltest",
      text: "Mitteilungen, Musiksteuerung und die volle Telefon-App mit deinen Kontakten und letzten Anrufen. Ein Handy ohne Notruf-Tastenfeld öffnet immer seine Telefon-App.",
    },
  },
  limitsTitle: "Was keine Sperr-App verhindert",
  limits: {
    bypass: {
      title: "Wege an der Sperre vorbei",
      text: "Abgesicherter Modus, USB-Debugging, Ausschalten, Zurücksetzen auf den Werkszustand und die ersten Sekunden nach einem Neustart. „Erweiterter Schutz“ schaltet Paraph aus.",
    },
    stoppedService: {
      title: "Ein Stopp durch Android",
      text: "Stoppt Android die Bedienungshilfe, kann jeder die Mitteilungsleiste öffnen und über einen Anruf oder Wecker an deine Apps gelangen. Paraph meldet dir das nach einer Minute.",
    },
    encryption: {
      title: "Paraph verschlüsselt nicht",
      text: "Behalte bei sensiblen Daten zusätzlich die Displaysperre von Android. Ist „Fingerabdruck“ eingeschaltet, entsperrst du beide zugleich.",
    },
    onlookers: {
      title: "Jemand hat zugesehen",
      text: "Wer deine Form oder dein PIN-Muster kennt, kommt hinein. Eine Unterschrift nachzuahmen ist schwerer, aber nicht unmöglich.",
    },
    signs: {
      title: "Was Fremde bemerken können",
      text: "Android zeigt einen Punkt, solange die Kamera an ist. In manchen Regionen ist ein Auslöseton Pflicht.",
    },
  },
}
