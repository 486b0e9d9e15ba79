import type { Catalog } from "../Catalog"

export const privacy: Catalog["privacy"] = {
  title: "Vie privée",
  headline: "Paraph ne collecte ni ne partage aucune donnée",
  summary:
    "Ni compte, ni mesure d’audience, ni régie publicitaire. Vos gestes, vos PIN et vos photos ne sont stockés que sur ce téléphone. Paraph ne voit jamais votre empreinte.",
  transfersTitle: "Ce qui quitte votre téléphone",
  transfers: {
    mail: {
      title: "Alertes par e-mail",
      text: "Uniquement si vous les activez. L’alerte, sa photo et, si vous l’ajoutez, la position passent par votre propre compte de messagerie.",
    },
    sharing: {
      title: "Rapports que vous partagez",
      text: "Uniquement quand vous appuyez sur Partager ou sur Carte. L’appli choisie reçoit les photos, les heures et la position, et Google Maps reçoit la position. Les dessins ne quittent jamais le téléphone.",
    },
    unsplash: {
      title: "Recherches Unsplash",
      text: "Uniquement quand vous lancez une recherche. Unsplash voit vos mots-clés, la photo choisie et votre adresse IP.",
    },
  },
  permissionsTitle: "À quoi sert chaque autorisation",
  strangersTitle: "Sans déverrouiller",
  strangers: {
    shortcuts: {
      title: "Ce que n’importe qui peut faire",
      text: "Répondre à un appel, appeler un numéro d’urgence, utiliser la lampe, voir et modifier vos alarmes. Pendant un appel ou une alarme, lire aussi les notifications pop-up.",
    },
    options: {
      title: "Uniquement si vous les activez",
      text: "Les notifications, les commandes de musique et l’appli Téléphone complète, avec vos contacts et vos appels récents. Un téléphone sans clavier d’appel d’urgence ouvre toujours son appli Téléphone.",
    },
  },
  limitsTitle: "Les limites de toute appli de verrouillage",
  limits: {
    bypass: {
      title: "Les moyens de la contourner",
      text: "Le mode sans échec, le débogage USB, l’arrêt du téléphone, sa réinitialisation et les premières secondes après un redémarrage. La Protection Avancée désactive Paraph.",
    },
    stoppedService: {
      title: "Un arrêt par Android",
      text: "Si Android arrête le service d’accessibilité, n’importe qui peut ouvrir le volet des notifications et accéder à vos applis via un appel ou une alarme. Paraph vous prévient au bout d’une minute.",
    },
    encryption: {
      title: "Paraph ne chiffre pas",
      text: "Gardez aussi le verrouillage d’Android si vos données sont sensibles. Avec l’option Empreinte, un seul déverrouillage ouvre les deux.",
    },
    onlookers: {
      title: "Les regards indiscrets",
      text: "Quiconque connaît la forme de votre geste ou la formule de votre PIN peut déverrouiller. Imiter une signature est plus dur, mais pas impossible.",
    },
    signs: {
      title: "Ce qu’un intrus peut remarquer",
      text: "Android affiche un point quand l’appareil photo est actif, et certaines régions imposent un bruit d’obturateur.",
    },
  },
}
