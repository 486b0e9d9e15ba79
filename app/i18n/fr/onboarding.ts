import type { Catalog } from "../Catalog"

export const onboarding: Catalog["onboarding"] = {
  tagline: "Déverrouillez d’un geste. Voyez qui a essayé.\nSans compte ni pistage.",
  start: "Commencer",
  progress: "{{step}} sur {{stepCount}}",
  maker: { headline: "Gardez Paraph actif sur votre {{maker}}" },
  recoveryPin: {
    savedTitle: "Votre PIN de secours est défini",
    savedMessage: "Il déverrouille votre téléphone quand rien d’autre ne fonctionne.",
    change: "Modifier le PIN",
  },
  gesture: {
    headline: "Choisissez votre geste",
    useTimePin: "PIN horaire",
    savedTitle: "Votre geste est enregistré",
    savedMessage: "Vous pourrez en ajouter d’autres.",
  },
  enableLock: {
    missingPermissionHeadline: "Presque prêt",
    fingerprintHint: "Déverrouille aussi Android",
    gesture: {
      headline: "Tout est prêt",
      message: "Le téléphone demandera votre geste chaque fois que l’écran s’allumera.",
    },
    timePin: {
      headline: "Votre PIN, c’est l’heure",
      message: "Une formule permutée ou inversée est plus dure à deviner.",
    },
  },
  trial: {
    headline: "À vous d’essayer",
    message: "Le verrouillage est activé. Déverrouillez une fois pour terminer.",
    pressPower: "Éteignez l’écran avec le bouton Marche/Arrêt, puis rallumez-le.",
    unlock: { gesture: "Tracez votre geste.", timePin: "Entrez votre PIN horaire." },
    unlockAndroid: "Si Android le demande ensuite, déverrouillez-le aussi.",
    note: "Un souci\u00A0? Votre PIN de secours fonctionne aussi.",
    skip: "Essayer plus tard",
    failedTitle: "L’écran de verrouillage n’est pas apparu",
    failedMessage:
      "Un paramètre du téléphone le masque peut-être. Réessayez ou voyez quoi corriger.",
    review: "Voir quoi corriger",
  },
  completeMessage: "Votre téléphone se verrouille désormais dès que l’écran s’éteint.",
}

export const permissions: Catalog["permissions"] = {
  status: { allowed: "Autorisé", notYet: "Pas encore", later: "Plus tard" },
  turnOn: "Activer",
  advancing: "Autorisé. Passons à la suite.",
  illustration:
    "Sous «\u00A0{{listName}}\u00A0», choisissez Paraph et activez «\u00A0{{switchName}}\u00A0».",
  illustrationCaption: "À chercher dans les paramètres",
  openFailed:
    "Impossible d’ouvrir les paramètres. Ouvrez-les vous-même et cherchez Paraph sous Applications.",
  requestFailed: "Android n’a pas pu demander cette autorisation. Réessayez.",
  unansweredTitle: "Pas encore autorisé",
  unansweredMessage:
    "Réessayez. Si Android ne demande rien, accordez l’autorisation dans les infos de l’appli Paraph.",
  openAppInfo: "Infos de l’appli",
  blockedTitle: "Android ne le demandera plus",
  blockedMessage:
    "Ouvrez les infos de l’appli Paraph, autorisez «\u00A0{{name}}\u00A0», puis revenez ici.",
  overlay: {
    name: "Superposition",
    headline: "Couvrez votre écran",
    reason: "Paraph en a besoin pour afficher le verrouillage par-dessus toutes les applis.",
    action: "Autoriser la superposition",
    settings: {
      list: "Superposition sur d’autres applis",
      switch: "Autoriser la superposition sur d’autres applis",
    },
    missingTitle: "Superposition désactivée",
    missingMessage: "Le verrouillage en a besoin.",
  },
  accessibility: {
    name: "Accessibilité",
    headline: "Gardez l’écran verrouillé",
    reason: "Paraph reste au premier plan après un appel ou un appui sur Accueil ou Récents.",
    action: "Activer l’accessibilité",
    settings: { list: "Applications téléchargées", switch: "Utiliser Paraph" },
    missingTitle: "Accessibilité désactivée",
    missingMessage: "Le verrouillage en a besoin.",
    disclosure: {
      usage:
        "Paraph utilise le service d’accessibilité d’Android pour savoir quelle appli est au premier plan et si une notification est un appel ou une alarme. Il peut ainsi couvrir l’écran, fermer le volet des notifications et laisser passer les appels et les alarmes.",
      promise:
        "Il ne lit ni vos messages ni ce que vous saisissez. Rien de ce qu’il voit n’est stocké ni partagé.",
    },
  },
  camera: {
    name: "Appareil photo",
    headline: "Voyez qui a essayé d’entrer",
    reason: "Après des tentatives échouées, la caméra avant prend une photo sans bruit.",
    action: "Autoriser l’appareil photo",
    missingTitle: "Appareil photo désactivé",
    missingMessage: "Les intrus sont inscrits au journal sans photo.",
  },
  notifications: {
    name: "Notifications",
    headline: "Sachez si Paraph s’arrête",
    reason:
      "Paraph vous prévient s’il perd une autorisation ou cesse de fonctionner. Il n’envoie rien d’autre.",
    action: "Autoriser les notifications",
    missingTitle: "Notifications désactivées",
    missingMessage: "Rien ne vous préviendra si le verrouillage s’arrête.",
  },
  location: {
    name: "Position",
    headline: "Sachez où est votre téléphone",
    reason:
      "Paraph ajoute la position du téléphone au rapport et à son alerte, uniquement après des tentatives échouées. Choisissez «\u00A0Lorsque vous utilisez l’appli\u00A0» et «\u00A0Exacte\u00A0».",
    action: "Autoriser la position",
    missingTitle: "Position non autorisée",
    missingMessage: "Les rapports et les alertes n’indiqueront pas où est le téléphone.",
  },
  notificationAccess: {
    name: "Accès aux notifications",
    headline: "Vos messages et votre musique en un coup d’œil",
    reason:
      "Uniquement si vous activez les commandes de musique ou les notifications. Paraph les affiche sur l’écran de verrouillage, sans jamais les stocker ni les envoyer.",
    missingTitle: "Accès aux notifications désactivé",
    missingMessage: "Impossible d’afficher la musique et les notifications.",
    disclosure: {
      usage:
        "Android permet à Paraph de lire vos notifications, noms et messages compris, et de contrôler la lecture en cours. Paraph s’en sert uniquement pour les afficher sur son écran de verrouillage, où quiconque a votre téléphone en main peut les voir.",
      promise:
        "Rien n’est stocké, consigné ni envoyé. Les notifications qu’une appli déclare secrètes n’apparaissent jamais.",
    },
  },
  agree: "Accepter et continuer",
  restricted: {
    link: "Le paramètre est grisé\u00A0?",
    title: "Autoriser les paramètres restreints",
    reason:
      "Android restreint ce paramètre pour les applis qui ne viennent pas d’une boutique d’applications.",
    steps: {
      attempt: "Essayez une fois d’activer le paramètre, puis fermez l’avertissement.",
      open: "Ouvrez les infos de l’appli Paraph et appuyez sur les trois points en haut.",
      allow: "Appuyez sur «\u00A0Autoriser les paramètres restreints\u00A0», puis réessayez ici.",
    },
  },
}
