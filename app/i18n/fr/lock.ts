import type { Catalog } from "../Catalog"

export const lock: Catalog["lock"] = {
  drawPrompt: "Tracez votre geste",
  wrongGesture: "Geste non reconnu. Réessayez.",
  enterPin: "Entrez le PIN",
  enterRecoveryPin: "Entrez le PIN de secours",
  wrongPin: "PIN incorrect. Réessayez.",
  usePin: "Entrer le PIN",
  useRecoveryPin: "PIN de secours",
  drawInstead: "Tracer le geste",
  firstLockoutWarning_one: "Encore {{count}} tentative avant {{seconds}}\u00A0s d’attente",
  firstLockoutWarning_many: "Encore {{count}} de tentatives avant {{seconds}}\u00A0s d’attente",
  firstLockoutWarning_other: "Encore {{count}} tentatives avant {{seconds}}\u00A0s d’attente",
  nextLockoutWarning_one: "Au prochain échec, {{count}}\u00A0minute d’attente",
  nextLockoutWarning_many: "Au prochain échec, {{count}} de minutes d’attente",
  nextLockoutWarning_other: "Au prochain échec, {{count}}\u00A0minutes d’attente",
  lockoutTitle: "Trop de tentatives",
  lockoutMessage: "Appels et alarmes restent actifs.",
  rerecord: {
    title: "Geste oublié\u00A0?",
    message: "Vous pouvez en dessiner un nouveau.",
    action: "Redessiner",
  },
  shortcut: { call: "Appel", alarm: "Alarme" },
}

export const keypad: Catalog["keypad"] = {
  delete: "Effacer un chiffre",
  submit: "Valider",
  digitCount_one: "{{count}} chiffre saisi",
  digitCount_many: "{{count}} de chiffres saisis",
  digitCount_other: "{{count}} chiffres saisis",
}

export const recoveryPin: Catalog["recoveryPin"] = {
  title: "PIN de secours",
  current: { headline: "Entrez votre PIN actuel", hint: "Il est requis pour en choisir un autre." },
  new: {
    headline: "Créez un PIN de secours",
    hint: "4 à 8\u00A0chiffres. Il déverrouille toujours.",
  },
  confirm: { headline: "Confirmez-le", hint: "Impossible de le réinitialiser en cas d’oubli." },
  weakness: {
    repetition: "Les répétitions sont faciles à deviner",
    sequence: "Les suites sont faciles à deviner",
    keypadPattern: "Un motif au clavier est facile à deviner",
    date: "Années et dates sont faciles à deviner",
  },
  chooseAnother: "Choisir un autre PIN",
  invalidLength: "4 à 8\u00A0chiffres",
  match: "Les deux PIN sont identiques.",
  mismatch: "Les deux PIN diffèrent. Recommencez.",
  saving: "Enregistrement…",
  saveFailed: "Impossible d’enregistrer le PIN. Réessayez.",
  saved: "PIN de secours enregistré",
  lockoutMessage: "Vous pourrez réessayer à la fin du délai.",
}
