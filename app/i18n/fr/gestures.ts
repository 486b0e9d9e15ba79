import type { Catalog } from "../Catalog"

export const gestures: Catalog["gestures"] = {
  title: "Gestes",
  canvas: "Zone de dessin",
  emptyTitle: "Pas encore de geste\u00A0: dessinez le premier.",
  emptyMessage: "Une lettre, un symbole, votre signature\u00A0: tout ce que vous saurez refaire.",
  add: "Ajouter un geste",
  full: "Vous pouvez garder {{max}}\u00A0gestes. Supprimez-en un pour en ajouter un autre.",
  kind: { single: "Un trait", multi: "Plusieurs traits", signature: "Signature" },
  options: "Options pour «\u00A0{{name}}\u00A0»",
  rename: "Renommer",
  renameTitle: "Renommer le geste",
  reRecord: "Redessiner",
  name: "Nom",
  nameHint: "{{max}}\u00A0caractères au plus. Il n’apparaît jamais sur l’écran de verrouillage.",
  nameEmpty: "Saisissez un nom.",
  nameInUse: "Un autre geste porte ce nom.",
  deleteTitle: "Supprimer «\u00A0{{name}}\u00A0»\u00A0?",
  deleteEffect: {
    none: "Ce geste ne déverrouillera plus votre téléphone.",
    duplicate: "Le même dessin correspondra toujours à «\u00A0{{name}}\u00A0».",
    switchToTimePin:
      "C’est votre dernier geste. Il vous restera le PIN horaire pour déverrouiller.",
    disableLock: "C’est votre dernier geste. Sans lui, le verrouillage sera désactivé.",
  },
  deleteFailed: "Impossible de désactiver le verrouillage\u00A0: le geste a été conservé.",
  lockOffTitle: "Verrouillage désactivé",
  lockOffMessage: "Ajoutez un geste ou choisissez le PIN horaire, puis réactivez le verrouillage.",
  addAnother: "Ajouter un geste",
  chooseTimePin: "Choisir le PIN horaire",
}

export const recorder: Catalog["recorder"] = {
  title: "Nouveau geste",
  reRecordTitle: "Redessiner",
  kind: "Type de geste",
  changeKindTitle: "Passer à «\u00A0{{kind}}\u00A0»\u00A0?",
  changeKindMessage: "Les dessins qui ne conviennent pas à ce type seront effacés.",
  changeKind: "Changer",
  step: {
    first: "Dessinez-le",
    next: "Refaites-le",
    last: "Dernière fois",
    complete: "C’est bon",
  },
  signatureStep: {
    first: "Signez ici",
    next: "Signez encore",
    last: "Dernière fois",
    complete: "C’est bon",
  },
  progress: "Dessin {{number}} sur {{total}}",
  placeholder: {
    single: "Dessinez sans lever le doigt, puis appuyez sur Terminé.",
    multi: "Tracez vos traits dans n’importe quel ordre, puis appuyez sur Terminé.",
    signature:
      "Pour une signature, le mouvement compte aussi. Elle est plus dure à imiter, mais peut demander un second essai. Signez, puis appuyez sur Terminé.",
    repeatedSignature:
      "Signez dans le même ordre, à votre vitesse habituelle, puis appuyez sur Terminé.",
    complete: "Appuyez sur Enregistrer pour garder ce geste.",
  },
  done: "Terminé",
  undo: "Annuler",
  restart: "Refaire",
  problem: {
    multipleStrokes: "Il y a plus d’un trait. Passer à «\u00A0Plusieurs traits\u00A0»\u00A0?",
    longPause_one:
      "{{count, number}}\u00A0seconde au plus entre deux traits. Appuyez sur Effacer et allez plus vite.",
    longPause_many:
      "{{count, number}} de secondes au plus entre deux traits. Appuyez sur Effacer et allez plus vite.",
    longPause_other:
      "{{count, number}}\u00A0secondes au plus entre deux traits. Appuyez sur Effacer et allez plus vite.",
  },
  conflict: {
    title: "Trop semblable à «\u00A0{{name}}\u00A0»",
    sameShape: "Choisissez une autre forme, ou redessinez ce geste-là.",
    contains:
      "Ce geste-là déverrouillerait avant la fin de celui-ci. Commencez par d’autres traits.",
    containedIn: "C’est l’un des premiers traits de ce geste-là. Dessinez autre chose.",
  },
  differing: {
    title: "Le dessin {{number}} diffère",
    shape: "Il n’a pas la même forme que les autres. Signez encore pour le remplacer.",
    motion: "Son ordre, son sens ou sa vitesse diffère. Signez encore pour le remplacer.",
  },
  error: {
    inconsistent: "Les dessins diffèrent. Réessayez.",
    tap: "Trop petit ou trop rapide. Dessinez plus grand.",
    strokeCount: "Ne dépassez pas {{maxStrokeCount}}\u00A0traits.",
    pointCount: "Ce dessin est trop long. Faites plus court.",
  },
  strength: {
    label: "Sécurité",
    about: "Niveau de sécurité",
    level: { weak: "Faible", fair: "Moyenne", strong: "Forte" },
    weakAdvice: "Facile à deviner. Ajoutez une boucle.",
    secret:
      "Le secret, c’est la forme\u00A0: quiconque dessine la même peut déverrouiller. Une signature est plus dure à imiter.",
    advice:
      "Un inconnu essaie d’abord les lettres, les chiffres et les formes simples. Boucles, angles et croisements rendent un geste plus dur à deviner. Vous pouvez tout de même enregistrer un geste faible.",
    trail:
      "Un tracé invisible met la forme à l’abri des regards. Vous pouvez le choisir dans Apparence.",
  },
  nameTitle: "Nommez votre geste",
  defaultName: "Geste {{number}}",
  saved: "Geste enregistré",
}

export const gestureTest: Catalog["gestureTest"] = {
  title: "Tester un geste",
  shortTitle: "Tester",
  description: "Voir si un dessin est reconnu",
  placeholder: "Dessinez l’un de vos gestes enregistrés.",
  idleTitle: "Quand vous voulez",
  idleMessage: "Un test ne compte pas comme une tentative.",
  matchTitle: "Correspond à «\u00A0{{name}}\u00A0»",
  matchMessage: "Ce dessin déverrouillerait le téléphone.",
  mismatchTitle: "Non reconnu",
  shapeMismatch: "Cette forme ne correspond à aucun de vos gestes.",
  motionMismatch:
    "La forme correspond à «\u00A0{{name}}\u00A0», mais l’ordre, le sens ou la vitesse diffère.",
  notInUse: "Les gestes sont inactifs\u00A0: vous déverrouillez avec le PIN horaire.",
}
