import type { Catalog } from "../Catalog"

export const help: Catalog["help"] = {
  title: "Aide",
  topicsTitle: "Que faire",
  aboutTitle: "À propos de Paraph",
  version: "Version",
  openIntruderTab: "Ouvrir l’onglet Intrus",
  forgottenGesture: {
    title: "J’ai oublié mon geste",
    summary: "Votre PIN de secours fonctionne quel que soit votre mode de déverrouillage.",
    step1:
      "Sur l’écran de verrouillage, appuyez sur «\u00A0$t(lock.useRecoveryPin)\u00A0». Si un compte à rebours s’affiche, attendez d’abord qu’il se termine.",
    step2: "Entrez votre PIN de secours et appuyez sur la flèche.",
    step3:
      "Dans l’onglet Verrou, ouvrez «\u00A0$t(gestures.title)\u00A0». Vous y verrez le dessin de chaque geste.",
    step4:
      "Pour en remplacer un, ouvrez ses options et choisissez «\u00A0$t(gestures.reRecord)\u00A0».",
    action: "Voir mes gestes",
    noPin: {
      title: "Si vous avez aussi oublié le PIN",
      step1:
        "Essayez votre PIN horaire ou votre empreinte, si vous les utilisez. Si cela fonctionne, partagez les rapports d’intrusion que vous voulez garder.",
      step2:
        "Si vous ne pouvez pas déverrouiller, démarrez le téléphone en mode sans échec, où Paraph ne s’exécute pas. Sur la plupart des modèles, redémarrez et maintenez le bouton Volume bas dès que le logo apparaît.",
      step3:
        "Dans les paramètres d’Android, ouvrez Applications et désinstallez Paraph. Cela supprime ses gestes, ses paramètres et ses rapports d’intrusion.",
      step4: "Redémarrez le téléphone, réinstallez Paraph et choisissez un nouveau PIN.",
      note: "Personne ne peut réinitialiser un PIN de secours. Le verrouillage d’Android reste actif en mode sans échec, et vos autres applis gardent leurs données.",
    },
  },
  missingPhone: {
    title: "Mon téléphone a disparu",
    summary:
      "Lisez ceci tant que vous avez votre téléphone. Paraph ne peut ni le retrouver ni l’effacer, mais le service Localiser d’Android le peut.",
    before: {
      title: "À faire dès aujourd’hui",
      step1:
        "Dans l’onglet Intrus, configurez les alertes par e-mail vers une boîte de réception accessible sans ce téléphone.",
      step2: "Activez-y aussi «\u00A0$t(intruder.addLocation)\u00A0».",
      step3: "Configurez le verrouillage d’Android. Lui seul chiffre le téléphone.",
      step4:
        "Vérifiez que ce téléphone figure dans Localiser et que vous pouvez vous connecter à Google sans lui.",
      link: "Ouvrir Localiser",
    },
    after: {
      title: "S’il disparaît",
      step1:
        "Sur un autre appareil, allez sur {{address}} pour faire sonner, localiser ou verrouiller le téléphone.",
      step2:
        "Consultez vos e-mails. Une alerte n’arrive que si quelqu’un échoue à déverrouiller le téléphone et que celui-ci est connecté.",
      step3: "En cas de vol, remettez les alertes à la police. N’allez pas le chercher vous-même.",
      step4:
        "Si vous ne pouvez pas le récupérer, effacez-le, faites bloquer sa carte SIM et changez le mot de passe de votre messagerie. Chacune de ces actions peut mettre fin aux alertes.",
    },
  },
  missingLock: {
    title: "L’écran ne s’est pas verrouillé",
    link: "Pas de verrouillage\u00A0?",
    summary:
      "En général, Android a arrêté Paraph pour économiser la batterie, ou il manque une autorisation.",
    step1:
      "Dans l’onglet Verrou, vérifiez que «\u00A0$t(home.lockEnabled)\u00A0» est activé. Il se désactive quand Paraph perd une autorisation indispensable.",
    step2:
      "Vérifiez «\u00A0$t(lockOptions.delay.label)\u00A0». Pendant ce délai, l’écran se rallume sans verrouillage.",
    step3: "Ouvrez «\u00A0$t(protection.title)\u00A0» et corrigez tout ce qui y est signalé.",
    step4:
      "Allez à l’écran d’accueil, puis éteignez et rallumez l’écran pour tester le verrouillage.",
    action: "Voir le bilan de protection",
    restart: {
      title: "Après un redémarrage",
      text: "Il n’y a pas de verrouillage pendant les premières secondes, le temps qu’Android lance Paraph. En mode sans échec, il n’y en a pas du tout.",
    },
    forceStop: {
      title: "Après un arrêt forcé",
      text: "Paraph reste fermé tant que vous ne l’ouvrez pas, et vous devrez peut-être réactiver l’accessibilité.",
    },
    advancedProtection: {
      title: "Protection Avancée",
      text: "À partir d’Android\u00A017, elle désactive le service d’accessibilité de Paraph, et donc le verrouillage.",
    },
  },
  missingAlerts: {
    title: "Les alertes n’arrivent pas",
    link: "Alertes non reçues\u00A0?",
    summary:
      "Le haut de l’onglet Intrus indique si l’envoi d’e-mails fonctionne et, sinon, pourquoi.",
    step1:
      "Dans l’onglet Intrus, vérifiez que les options «\u00A0$t(intruder.takePhoto)\u00A0» et «\u00A0$t(mail.enable)\u00A0» sont activées.",
    step2:
      "Vérifiez l’adresse sous «\u00A0$t(mail.recipient)\u00A0», puis appuyez sur «\u00A0$t(mail.sendTest)\u00A0».",
    step3:
      "Si le test échoue, utilisez le bouton en haut de l’onglet. La plupart des fournisseurs exigent un mot de passe d’application, et non votre mot de passe habituel.",
    step4: "Si le test part mais n’arrive pas, regardez dans vos spams.",
    threshold: {
      title: "Quand une alerte est envoyée",
      text_one: "Après {{count}} échec. Les empreintes non reconnues ne comptent pas.",
      text_many: "Après {{count}} d’échecs de suite. Les empreintes non reconnues ne comptent pas.",
      text_other: "Après {{count}} échecs de suite. Les empreintes non reconnues ne comptent pas.",
    },
    retries: {
      title: "Les alertes non envoyées sont conservées",
      text: "Elles attendent tant que le téléphone est hors connexion. En cas d’erreur du serveur, Paraph réessaie pendant environ cinq heures. Un test réussi les envoie toutes.",
    },
  },
  travel: {
    title: "Voyager avec un PIN horaire",
    summary:
      "Votre PIN suit l’heure du téléphone dans chaque fuseau horaire. Il n’y a rien à régler.",
    step1:
      "Lisez l’heure sur l’écran de verrouillage, pas sur votre montre. Le téléphone peut changer de fuseau dès qu’il trouve un réseau.",
    step2: "Appliquez votre formule habituelle à cette heure. $t(timePin.note)",
    step3:
      "Si votre PIN est refusé, appuyez sur «\u00A0$t(lock.useRecoveryPin)\u00A0». Celui-ci est le même partout.",
    action: "Ouvrir PIN horaire",
    hourFormat: {
      title: "12 ou 24\u00A0heures",
      text: "Votre PIN garde le format que vous avez enregistré, quels que soient la langue et le format d’heure du téléphone. L’horloge peut afficher 9:35 alors que votre PIN utilise 21:35.",
    },
    daylightSaving: {
      title: "Au changement d’heure",
      text: "Votre PIN change aussi, au même instant que l’horloge de l’écran de verrouillage.",
    },
  },
  uninstall: {
    title: "Désinstaller Paraph",
    summary: "Paraph se désinstalle comme toute autre appli. Il n’y a aucun compte à fermer.",
    step1:
      "Partagez les rapports d’intrusion que vous voulez garder. La désinstallation supprime définitivement toutes les données de Paraph.",
    step2: "Configurez le verrouillage d’Android pour que le téléphone reste protégé.",
    step3: "Ouvrez les infos de l’appli Paraph et appuyez sur «\u00A0Désinstaller\u00A0».",
    step4:
      "Si vous avez créé un mot de passe d’application pour les alertes, supprimez-le dans votre compte de messagerie.",
    pause: {
      title: "Juste besoin d’une pause\u00A0?",
      text: "Désactivez plutôt «\u00A0$t(home.lockEnabled)\u00A0» dans l’onglet Verrou. Tout est conservé.",
    },
  },
}

export const licenses: Catalog["licenses"] = {
  title: "Licences",
  textTitle: "Licence",
  footnote: "Paraph repose sur ces projets open source. Merci à leurs auteurs.",
  category: {
    design: "Polices et icônes",
    android: "Bibliothèques Android",
    javaScript: "Paquets JavaScript",
  },
}
