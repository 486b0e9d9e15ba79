export const privacy = {
  title: "Privacy",
  headline: "Paraph collects no data and shares no data",
  summary:
    "There is no account, no analytics and no ad network. Your gestures, PINs and photos are stored only on this phone. Paraph never sees your fingerprint.",
  transfersTitle: "What leaves your phone",
  transfers: {
    mail: {
      title: "E-mail alerts",
      text: "Only if you turn them on. The alert, its photo and, if you add it, the location go through your own e-mail account.",
    },
    sharing: {
      title: "Records you share",
      text: "Only when you tap Share or Open map. The app you choose gets the photos, times and location, and Google Maps gets the position. Drawings never leave.",
    },
    unsplash: {
      title: "Unsplash searches",
      text: "Only when you search. Unsplash sees your words, the photo you pick and your IP address.",
    },
  },
  permissionsTitle: "Why each permission",
  strangersTitle: "Without unlocking",
  strangers: {
    shortcuts: {
      title: "What anyone can do",
      text: "Answer a call, call an emergency number, use the torch, and see and change your alarms. During a call or an alarm, they can read pop-up notifications.",
    },
    options: {
      title: "Only if you turn them on",
      text: "Notifications, music controls and the full Phone app, with your contacts and recent calls. A phone with no emergency dialler always opens its Phone app.",
    },
  },
  limitsTitle: "What no lock app can stop",
  limits: {
    bypass: {
      title: "Ways around it",
      text: "Safe mode, USB debugging, switching off, a factory reset and the first seconds after a restart. Advanced Protection turns Paraph off.",
    },
    stoppedService: {
      title: "Android stopping it",
      text: "If Android stops the accessibility service, anyone can open the notification shade, and reach your apps through a call or an alarm. Paraph tells you after a minute.",
    },
    encryption: {
      title: "Paraph doesn’t encrypt",
      text: "Keep Android’s own screen lock as well if your data is sensitive. With Fingerprint on, one unlock opens both.",
    },
    onlookers: {
      title: "Someone who watched you",
      text: "Anyone who knows your shape or your PIN pattern can get in. A signature is harder to copy, but not impossible.",
    },
    signs: {
      title: "What an intruder can notice",
      text: "Android shows a dot while the camera is on, and some regions force a shutter sound.",
    },
  },
}
