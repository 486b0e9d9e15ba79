import type { Catalog } from "../Catalog"

export const common: Catalog["common"] = {
  appName: "Paraph",
  back: "Retour",
  cancel: "Annuler",
  clear: "Effacer",
  close: "Fermer",
  continue: "Continuer",
  delete: "Supprimer",
  dismiss: "Fermer",
  loading: "Chargement",
  notNow: "Plus tard",
  notSet: "Non défini",
  save: "Enregistrer",
  tryAgain: "Réessayer",
  today: "Aujourd’hui",
  yesterday: "Hier",
  dayAndTime: "{{day}}, {{time}}",
  listSeparator: ", ",
  increase: "{{label}}\u00A0: augmenter",
  decrease: "{{label}}\u00A0: diminuer",
  tooLong: "Ne dépassez pas {{max}}\u00A0caractères.",
  discardTitle: "Abandonner les modifications\u00A0?",
  discardMessage: "Ce que vous avez fait sur cet écran n’a pas été enregistré.",
  discardTextMessage: "Votre saisie n’a pas été enregistrée.",
  discard: "Abandonner",
  linkFailed: "Aucune appli de ce téléphone ne peut ouvrir ce lien.",
  crashTitle: "Paraph n’a pas pu s’ouvrir",
  crashMessage:
    "Vos paramètres sont intacts et votre PIN de secours fonctionne toujours. Redémarrez le téléphone, puis réessayez.",
}

export const storage: Catalog["storage"] = {
  writeFailedTitle: "Modifications non enregistrées",
  writeFailedMessage: "Le stockage du téléphone est peut-être plein.",
  writeFailedToast: "Modification non enregistrée. Le stockage du téléphone est peut-être plein.",
  unreadableTitle: "Certaines données sont illisibles",
  quarantined: "La copie illisible a été mise de côté.\nÀ vérifier\u00A0: {{names}}",
  protected:
    "Rien n’est perdu. Redémarrez le téléphone pour réessayer.\nDonnées non ouvertes\u00A0: {{names}}",
  newerFormatTitle: "Mettez Paraph à jour",
  newerFormat:
    "Une version plus récente a enregistré certaines de vos données. Rien n’est perdu\u00A0: mettez Paraph à jour pour les retrouver.\nDonnées non ouvertes\u00A0: {{names}}",
  kind: {
    settings: "Paramètres de verrouillage",
    timePin: "PIN horaire",
    attempts: "Compteur d’échecs",
    appearance: "Paramètres d’apparence",
    widgets: "Contenu de l’écran de verrouillage",
    intruderSettings: "Paramètres de l’onglet Intrus",
    capture: "Dernier rapport d’intrusion",
    gesture: "Gestes",
    gestureIndex: "Gestes",
    intruderEvent: "Journal des intrus",
    intruderNotice: "Journal des intrus",
    wrongDrawings: "Journal des intrus",
    cameraStatus: "Paramètres de l’onglet Intrus",
  },
}

export const ads: Catalog["ads"] = {
  label: "Pub",
  signature: { headline: "Signez pour déverrouiller", action: "Ajouter une signature" },
  timePin: { headline: "Un nouveau PIN par minute", action: "Essayer le PIN horaire" },
  wallpaper: { headline: "Changez de décor", action: "Choisir un fond d’écran" },
  gestures: { headline: "Un geste pour chaque main", action: "Ajouter un autre geste" },
}
