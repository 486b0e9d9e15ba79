export const privacy = {
  title: "Privacy",
  headline: "Paraph collects no data and shares no data",
  summary:
    "There is no account, no analytics and no ad network. Your gestures, PINs and photos are stored only on this phone.",
  transfersTitle: "What leaves your phone",
  transfers: {
    mail: {
      title: "E-mail alerts",
      text: "Only if you turn them on. The alert and its photo go through your own e-mail account.",
    },
    unsplash: {
      title: "Unsplash searches",
      text: "Only when you search. Unsplash sees your words, the photo you pick and your IP address.",
    },
  },
  permissionsTitle: "Why each permission",
  limitsTitle: "What no lock app can stop",
  limits: {
    bypass: {
      title: "Ways around it",
      text: "Safe mode, USB debugging, switching off, a factory reset and the first seconds after a restart. Advanced Protection turns Paraph off.",
    },
    encryption: {
      title: "Paraph doesn’t encrypt",
      text: "Keep Android’s own screen lock as well if your data is sensitive. You will then unlock twice.",
    },
    onlookers: {
      title: "Someone who watched you",
      text: "Anyone who knows your shape or your PIN pattern can get in.",
    },
    signs: {
      title: "What an intruder can see",
      text: "The dialler shows your contacts. Android shows a dot while the camera is on, and some regions force a shutter sound.",
    },
  },
}
