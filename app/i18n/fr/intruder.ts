import type { Catalog } from "../Catalog"

export const intruder: Catalog["intruder"] = {
  headline: {
    unlock_one: "Quelqu’un a essayé de déverrouiller votre téléphone ({{count}}\u00A0tentative)",
    unlock_many:
      "Quelqu’un a essayé de déverrouiller votre téléphone ({{count}}\u00A0de tentatives)",
    unlock_other: "Quelqu’un a essayé de déverrouiller votre téléphone ({{count}}\u00A0tentatives)",
    pinChange_one: "Quelqu’un a essayé de modifier votre PIN de secours ({{count}}\u00A0tentative)",
    pinChange_many:
      "Quelqu’un a essayé de modifier votre PIN de secours ({{count}}\u00A0de tentatives)",
    pinChange_other:
      "Quelqu’un a essayé de modifier votre PIN de secours ({{count}}\u00A0tentatives)",
    both_one:
      "Quelqu’un a essayé de déverrouiller votre téléphone et de modifier votre PIN de secours ({{count}}\u00A0tentative)",
    both_many:
      "Quelqu’un a essayé de déverrouiller votre téléphone et de modifier votre PIN de secours ({{count}} de tentatives)",
    both_other:
      "Quelqu’un a essayé de déverrouiller votre téléphone et de modifier votre PIN de secours ({{count}}\u00A0tentatives)",
  },
  sharedHeadline: {
    unlock_one: "Quelqu’un a essayé de déverrouiller mon téléphone ({{count}}\u00A0tentative)",
    unlock_many: "Quelqu’un a essayé de déverrouiller mon téléphone ({{count}}\u00A0de tentatives)",
    unlock_other: "Quelqu’un a essayé de déverrouiller mon téléphone ({{count}}\u00A0tentatives)",
    pinChange_one:
      "Quelqu’un a essayé de modifier le PIN de secours de mon téléphone ({{count}}\u00A0tentative)",
    pinChange_many:
      "Quelqu’un a essayé de modifier le PIN de secours de mon téléphone ({{count}} de tentatives)",
    pinChange_other:
      "Quelqu’un a essayé de modifier le PIN de secours de mon téléphone ({{count}}\u00A0tentatives)",
    both_one:
      "Quelqu’un a essayé de déverrouiller mon téléphone et de modifier son PIN de secours ({{count}}\u00A0tentative)",
    both_many:
      "Quelqu’un a essayé de déverrouiller mon téléphone et de modifier son PIN de secours ({{count}} de tentatives)",
    both_other:
      "Quelqu’un a essayé de déverrouiller mon téléphone et de modifier son PIN de secours ({{count}}\u00A0tentatives)",
  },
  noticeRecords_one: "{{count}} rapport\nDernier\u00A0: {{time}}",
  noticeRecords_many: "{{count}} de rapports\nDernier\u00A0: {{time}}",
  noticeRecords_other: "{{count}} rapports\nDernier\u00A0: {{time}}",
  view: "Voir",
  thatWasMe: "C’était moi",
  method: {
    gesture: "Geste",
    timePin: "PIN",
    recovery: "PIN de secours",
    pinChange: "Modification du PIN de secours",
  },
  methodCount: {
    gesture_one: "{{count}} geste",
    gesture_many: "{{count}} de gestes",
    gesture_other: "{{count}} gestes",
    timePin_one: "{{count}} PIN",
    timePin_many: "{{count}} de PIN",
    timePin_other: "{{count}} PIN",
    recovery_one: "{{count}} PIN de secours",
    recovery_many: "{{count}} de PIN de secours",
    recovery_other: "{{count}} PIN de secours",
    pinChange_one: "{{count}} PIN de secours dans les paramètres",
    pinChange_many: "{{count}} de PIN de secours dans les paramètres",
    pinChange_other: "{{count}} PIN de secours dans les paramètres",
  },
  summary_one: "{{method}} · {{count}}\u00A0tentative",
  summary_many: "{{method}} · {{count}} de tentatives",
  summary_other: "{{method}} · {{count}}\u00A0tentatives",
  new: "Nouveau",
  photo: "Photo de la caméra avant",
  noPhoto: "Pas de photo",
  photoPending: "Prise de la photo…",
  capture: "Capture",
  captureNote_one: "Une photo est prise après {{count}} échec.",
  captureNote_many: "Une photo est prise après {{count}} d’échecs.",
  captureNote_other: "Une photo est prise après {{count}} échecs.",
  captureOffNote:
    "Tant que cette option est désactivée, les échecs ne déclenchent ni photo, ni rapport, ni e-mail.",
  takePhoto: "Prendre une photo",
  threshold: "Nombre d’échecs",
  addLocation: "Ajouter la position",
  notifyOnUnlock: "Prévenir au déverrouillage",
  testPhoto: "Prendre une photo test",
  testPhotoTitle: "Photo test",
  testPhotoPending: "Regardez la caméra avant…",
  testPhotoSuccess: "La capture fonctionne. Cette photo n’est pas conservée.",
  photoFailure: {
    noPermission: "Paraph n’était pas autorisé à utiliser l’appareil photo.",
    cameraError: "L’appareil photo était occupé ou n’a pas répondu.",
    storageError:
      "La photo n’a pas pu être enregistrée. Le stockage du téléphone est peut-être plein.",
    unfinished: "L’appareil photo n’a pas fourni d’image.",
    fallback:
      "Les tentatives ont eu lieu sur le clavier de dépannage, qui n’a pas accès à l’appareil photo.",
  },
  location: {
    meters: "{{distance}}\u00A0m",
    kilometers: "{{distance, number}}\u00A0km",
    foundText: "Position\u00A0: {{coordinates}} (à {{distance}} près)\nCarte\u00A0: {{url}}",
    missingText: "Position\u00A0: inconnue. {{reason}}",
  },
  locationFailure: {
    noPermission: "Paraph n’était pas autorisé à accéder à la position.",
    turnedOff: "La localisation était désactivée sur le téléphone.",
    timeout: "Le téléphone n’a pas trouvé sa position à temps.",
    unfinished: "Le téléphone n’a pas indiqué sa position.",
  },
}

export const intruderLog: Catalog["intruderLog"] = {
  title: "Journal des intrus",
  emptyTitle: "Aucun intrus détecté.",
  emptyMessage_one: "Après {{count}} échec, la photo et l’heure s’affichent ici.",
  emptyMessage_many: "Après {{count}} d’échecs, la photo et l’heure s’affichent ici.",
  emptyMessage_other: "Après {{count}} échecs, la photo et l’heure s’affichent ici.",
  emptyMessageOff: "Activez «\u00A0Prendre une photo\u00A0» pour garder une trace des échecs.",
  openSettings: "Régler la capture",
  footnote:
    "Les photos restent sur ce téléphone, sauf si vous les partagez ou activez les alertes par e-mail.",
  deleteAll: "Tout supprimer",
  deleteAllTitle: "Supprimer tous les rapports\u00A0?",
  deleteAllMessage:
    "Leurs photos et les e-mails non envoyés seront aussi supprimés. Cette action est irréversible.",
  deleteAllFailed: "Certains rapports n’ont pas pu être supprimés. Réessayez.",
}

export const intruderRecord: Catalog["intruderRecord"] = {
  delete: "Supprimer le rapport",
  deleteTitle: "Supprimer ce rapport\u00A0?",
  deleteMessage:
    "Ses photos et ses e-mails non envoyés seront aussi supprimés. Cette action est irréversible.",
  deleted: "Rapport supprimé",
  deleteFailed: "Impossible de supprimer le rapport. Réessayez.",
  missingTitle: "Rapport indisponible",
  missingMessage: "Il a été supprimé ou n’a pas pu être lu.",
  openLog: "Voir le journal",
  pinChangeTitle: "Quelqu’un a essayé de modifier votre PIN de secours",
  pinChangeMessage:
    "Cette personne était dans les paramètres de Paraph pendant que votre téléphone était déverrouillé.",
  time: "Heure",
  attempts: "Tentatives échouées",
  email: "E-mail",
  location: "Position",
  position: "{{coordinates}}\nÀ {{distance}} près",
  openMap: "Carte",
  photoNumber: "Photo {{number}} sur {{total}}",
  photoMissing: "Il manque une photo",
  photoUnreadable: "Impossible d’ouvrir cette photo.",
  openPhoto: "L’ouvre en plein écran",
  previousPhoto: "Photo précédente",
  nextPhoto: "Photo suivante",
  zoomHint: "Pincez ou appuyez deux fois pour zoomer",
  drawings: "Dessins essayés",
  drawingNumber: "Dessin {{number}} sur {{total}}",
  replayOne: "Revoir le dessin {{number}} sur {{total}}",
  replayAll: "Tout revoir",
  replayAgain: "Revoir",
  share: "Partager",
  shareFailed: "Impossible de partager le rapport. Le stockage du téléphone est peut-être plein.",
  sharedMessage: "{{headline}}\n\nDate\u00A0: {{time}}\nTentatives échouées\u00A0: {{attempts}}",
}
