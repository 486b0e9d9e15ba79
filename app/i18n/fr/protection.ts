import type { Catalog } from "../Catalog"

const makerProblem =
  "Ce téléphone {{maker}} peut fermer Paraph en arrière-plan, ce qui supprime le verrouillage."

export const protection: Catalog["protection"] = {
  title: "Bilan de protection",
  lockTitle: "Verrouillage",
  recommendedTitle: "Recommandé",
  notesTitle: "Bon à savoir",
  problemCount_one: "{{count}} point à corriger",
  problemCount_many: "{{count}} de points à corriger",
  problemCount_other: "{{count}} points à corriger",
  review: "Voir",
  protectedTitle: "Téléphone protégé",
  protectedMessage: "Le verrouillage est actif et a réussi son test.",
  confirmedMessage:
    "Le verrouillage a réussi son test. Vous avez confirmé ce que Paraph ne peut pas vérifier.",
  offTitle: "Verrouillage désactivé",
  offMessage: "Activez-le pour le tester.",
  turnOn: "Activer",
  unreadableTitle: "Le bilan n’a pas abouti",
  unreadableMessage:
    "Android n’a pas répondu\u00A0: Paraph ne peut pas savoir si le verrouillage est actif.",
  checkPassed: "Android indique que c’est fait.",
  retest: "Refaire le test",
  openSettings: "Ouvrir les paramètres",
  unverifiable: "Paraph ne peut pas lire ce paramètre et vous croit donc sur parole.",
  confirm: "C’est fait",
  unconfirm: "Marquer comme à faire",
  confirmFailed: "Non enregistré. Réessayez.",
  confirmedByOwner: "Confirmé par vous",
  stoppedSinceConfirmation: "Arrêt survenu depuis votre confirmation",
  lastStop: {
    label: "Dernier arrêt par le système",
    description: "{{time}}. Il n’y a pas eu de verrouillage jusqu’au redémarrage de Paraph.",
  },
  banking: {
    label: "Applis bancaires",
    description:
      "Certaines refusent de fonctionner si un service d’accessibilité est activé. Désactiver celui de Paraph désactive aussi le verrouillage.",
  },
  result: {
    allowed: "Autorisé",
    running: "En marche",
    passed: "Réussi",
    unrestricted: "Non restreinte",
    set: "Défini",
    off: "Sans accès",
    stopped: "À l’arrêt",
    failed: "Échec",
    notRun: "À faire",
    optimized: "Optimisée",
    restricted: "Restreinte",
    notSet: "Non défini",
    unknown: "À vérifier",
    confirmed: "Fait",
  },
  screenLockHint: "Il chiffre le téléphone",
  lockTestPassed: "Réussi. L’écran de verrouillage est apparu.",
  lockTestWaiting: "Paraph attend que l’écran s’éteigne.",
  lockTestFailed: {
    title: "Le test a échoué",
    message:
      "L’écran de verrouillage n’est pas apparu. Corrigez les autres points, annulez tout épinglage d’appli, puis refaites le test.",
  },
  guides: {
    accessibility: {
      name: "Accessibilité",
      action: "Relancer l’accessibilité",
      problem:
        "L’accessibilité est activée, mais s’est arrêtée\u00A0: le verrouillage ne peut pas bloquer le volet des notifications.",
      reason:
        "Quand Android arrête le service d’accessibilité de Paraph, il suffit de le désactiver puis de le réactiver pour le relancer.",
      step1: "Ouvrez les paramètres et choisissez Paraph.",
      step2: "Désactivez-le, puis réactivez-le.",
      step3: "Revenez ici et réactivez le verrouillage si besoin.",
    },
    lockTest: {
      name: "Test du verrouillage",
      action: "Tester le verrouillage",
      problem: "Testez le verrouillage pour vérifier qu’il apparaît sur ce téléphone.",
      reason:
        "Certains téléphones masquent un écran de verrouillage sans le dire. Ce test vérifie que le vôtre l’affiche.",
      step1: "Allez à l’écran d’accueil.",
      step2:
        "Éteignez l’écran, puis rallumez-le. Si vous avez choisi un délai sous «\u00A0Verrouiller après\u00A0», laissez-le s’écouler avant de rallumer.",
      step3: "Déverrouillez, puis revenez ici voir le résultat.",
    },
    battery: {
      name: "Batterie",
      action: "Lever les limites de batterie",
      problem: "L’économie de batterie peut arrêter Paraph, ce qui supprime le verrouillage.",
      reason: "L’économie de batterie peut arrêter Paraph et retarder ses alertes.",
      step1: "Ouvrez les paramètres et affichez toutes les applis.",
      step2: "Choisissez Paraph et, si besoin, autorisez l’utilisation en arrière-plan.",
      step3:
        "Choisissez «\u00A0Sans restriction\u00A0», «\u00A0Non restreinte\u00A0» ou «\u00A0Ne pas optimiser\u00A0».",
    },
    screenLock: {
      name: "Verrouillage d’Android",
      action: "Activer le verrouillage d’Android",
      problem: "Seul le verrouillage d’Android chiffre le téléphone.",
      reason:
        "Seul le verrouillage d’Android chiffre le téléphone et reste actif en mode sans échec. Paraph le complète.",
      step1: "Ouvrez les paramètres et choisissez «\u00A0Verrouillage de l’écran\u00A0».",
      step2: "Définissez un code PIN, un schéma ou un mot de passe.",
      step3:
        "Pour déverrouiller les deux à la fois, activez «\u00A0Empreinte\u00A0» dans l’onglet Verrou.",
    },
    popupWindows: {
      name: "Fenêtres pop-up",
      action: "Autoriser les pop-up",
      problem:
        "Ce téléphone {{maker}} masque l’écran de verrouillage tant que vous n’autorisez pas ses fenêtres pop-up.",
      reason:
        "Ce téléphone {{maker}} masque l’écran de verrouillage tant que vous n’accordez pas deux autorisations de plus.",
      step1: "Ouvrez les paramètres et cherchez «\u00A0Autres autorisations\u00A0».",
      step2: "Autorisez «\u00A0Afficher sur l’écran de verrouillage\u00A0».",
      step3: "Autorisez les pop-up ou les nouvelles fenêtres «\u00A0en arrière-plan\u00A0».",
    },
    autostart: {
      name: "Démarrage automatique",
      action: "Activer le démarrage auto",
      problem: makerProblem,
      reason:
        "Sans démarrage automatique, Paraph reste fermé après un redémarrage ou un nettoyage.",
      step1: "Ouvrez les paramètres pour voir les infos de l’appli Paraph.",
      step2: "Activez «\u00A0Démarrage automatique\u00A0».",
      step3:
        "Sous «\u00A0Économiseur de batterie\u00A0», choisissez «\u00A0Pas de restriction\u00A0».",
    },
    neverSleeping: {
      name: "Applis jamais en veille",
      action: "Garder Paraph actif",
      problem: makerProblem,
      reason:
        "Ce téléphone {{maker}} met en veille les applis que vous n’avez pas ouvertes depuis un moment.",
      step1:
        "Ouvrez les paramètres, ou allez dans Batterie, puis «\u00A0Limites utilisation arrière-plan\u00A0».",
      step2: "Dans «\u00A0Applis jamais en veille\u00A0», appuyez sur le signe plus.",
      step3: "Ajoutez Paraph. S’il n’est pas dans la liste, il est déjà sans restriction.",
    },
    backgroundActivity: {
      name: "Activité en arrière-plan",
      action: "Autoriser en arrière-plan",
      problem: makerProblem,
      reason:
        "Ce téléphone {{maker}} ferme les applis qui ne sont pas autorisées à fonctionner en arrière-plan.",
      step1: "Ouvrez les paramètres et choisissez «\u00A0Utilisation de la batterie\u00A0».",
      step2: "Autorisez l’activité en arrière-plan.",
      step3:
        "Autorisez le lancement automatique. Certains téléphones l’appellent «\u00A0Démarrage automatique\u00A0», sous Autorisations.",
    },
    appLaunch: {
      name: "Lancement d’application",
      action: "Gérer le lancement",
      problem: makerProblem,
      reason: "Ce téléphone {{maker}} ferme les applis qu’il gère automatiquement.",
      step1:
        "Ouvrez les paramètres, puis «\u00A0Détails de la consommation\u00A0» et «\u00A0Lancement d’application\u00A0».",
      step2: "Désactivez «\u00A0Gérer automatiquement\u00A0».",
      step3: "Activez les trois options sous «\u00A0Gérer manuellement\u00A0».",
    },
  },
}
