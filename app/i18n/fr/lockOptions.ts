import type { Catalog } from "../Catalog"

export const lockOptions: Catalog["lockOptions"] = {
  loadFailed:
    "Impossible de lire vos paramètres «\u00A0Empreinte\u00A0», «\u00A0Verrouiller après\u00A0» et «\u00A0Appli Téléphone complète\u00A0».",
  fingerprint: {
    label: "Empreinte",
    enabledHint: "Le PIN d’Android ouvre aussi Paraph",
    availability: {
      noSensor: "Ce téléphone n’a pas de capteur",
      notEnrolled: "Aucune sur ce téléphone",
      unavailable: "Capteur indisponible pour l’instant",
    },
    confirmTitle: "Déverrouiller par empreinte digitale\u00A0?",
    benefit:
      "Sur l’écran de verrouillage, appuyez sur le bouton d’empreinte pour déverrouiller à la fois Paraph et Android.",
    warning:
      "Avec l’empreinte activée, le PIN, le schéma ou le mot de passe d’Android ouvre aussi Paraph, tout comme chaque empreinte, visage ou montre qui déverrouille ce téléphone.",
    confirm: "Activer",
    enrollTitle: "Ajoutez d’abord une empreinte",
    enrollMessage: "Ajoutez-en une dans les paramètres de sécurité du téléphone, puis revenez ici.",
    button: "Déverrouiller par empreinte",
    failure: {
      cancelled: "Empreinte annulée",
      lockedOut: "Empreinte bloquée pour\u00A0l’instant",
      unavailable: "Empreinte indisponible",
    },
  },
  delay: {
    label: "Verrouiller après",
    options: {
      "0ms": "Sans délai",
      "5000ms": "5\u00A0secondes",
      "30000ms": "30\u00A0secondes",
      "60000ms": "1\u00A0minute",
    },
    note: "Quiconque rallume l’écran pendant ce délai entre sans passer par Paraph. Il n’y a pas de délai après un appui sur «\u00A0Verrouiller\u00A0», un redémarrage ou une tentative échouée.",
  },
  phoneApp: {
    label: "Appli Téléphone complète",
    disabledHint: "Appels d’urgence uniquement",
    enabledHint: "N’importe qui peut voir vos contacts et appeler",
    confirmTitle: "Ouvrir l’appli Téléphone complète sans déverrouiller\u00A0?",
    warning:
      "Sans le déverrouiller, quiconque a votre téléphone en main pourrait voir vos contacts et votre historique d’appels, écouter votre messagerie vocale et appeler n’importe quel numéro.",
    confirm: "Autoriser",
  },
}
