import type { Catalog } from "../Catalog"

export const widgets: Catalog["widgets"] = {
  title: "Sur l’écran verrouillé",
  personalTitle: "Visible par quiconque tient votre téléphone",
  personalNote:
    "Paraph affiche les notifications sans jamais les stocker ni les envoyer. Celles qui sont secrètes restent masquées, et aucune ne s’ouvre avant le déverrouillage.",
  status: {
    label: "Batterie et prochaine alarme",
    battery: {
      discharging: "{{level}}\u00A0%",
      charging: "{{level}}\u00A0% · En charge",
      charged: "Chargée",
    },
    batteryLevel: "{{level}}\u00A0%",
    batteryLabel: {
      discharging: "Batterie à {{level}}\u00A0%",
      charging: "Batterie à {{level}}\u00A0%, en charge",
      charged: "Batterie chargée",
    },
    alarm: { time: "{{time}}", weekdayAndTime: "{{weekday}} {{time}}" },
    alarmLabel: "Prochaine alarme\u00A0: {{time}}",
    notificationsLabel_one: "{{count}} nouvelle notification",
    notificationsLabel_many: "{{count}} de nouvelles notifications",
    notificationsLabel_other: "{{count}} nouvelles notifications",
  },
  torch: {
    label: "Lampe",
    description: "Appui prolongé",
    holdToTurnOn: "Maintenez pour allumer",
    holdToTurnOff: "Maintenez pour éteindre",
    failed: "Lampe indisponible",
  },
  message: {
    label: "Message",
    title: "Message sur l’écran",
    hint: "N’importe qui peut le lire. Laissez vide pour ne rien afficher.",
    placeholder: "Téléphone trouvé\u00A0? Appelez le…",
  },
  music: {
    label: "Commandes de musique",
    command: {
      play: "Lecture",
      pause: "Pause",
      previous: "Titre précédent",
      next: "Titre suivant",
    },
    failed: "Le lecteur n’a pas répondu",
  },
  notifications: {
    label: "Notifications",
    mode: { off: "Masquées", icons: "Icônes", text: "Avec texte" },
    description: {
      off: "Aucune ne s’affiche",
      icons: "De quelles applis, et combien",
      text: "Noms et messages, même les codes de connexion",
    },
    newCount_one: "{{count}} à lire",
    newCount_many: "{{count}} à lire",
    newCount_other: "{{count}} à lire",
    moreCount_one: "{{count}} autre",
    moreCount_many: "{{count}} autres",
    moreCount_other: "{{count}} autres",
    shortCount: { new: "{{count}}", more: "+{{count}}" },
    unknownApp: "Notification",
    hiddenText: "Texte masqué",
    unlockToOpen: "Déverrouillez pour ouvrir",
  },
}
