export const onboarding = {
  tagline: "Draw to unlock. See who tried.\nNo account, no tracking.",
  start: "Get started",
  progress: "{{step}} of {{stepCount}}",
}

export const permissions = {
  status: { allowed: "Allowed", notYet: "Not yet", later: "Later" },
  turnOn: "Turn on",
  openFailed: "Settings couldn’t be opened. Open it yourself and look for Paraph under Apps.",
  openAppInfo: "Open app info",
  blockedTitle: "Android won’t ask again",
  blockedMessage: "Open Paraph’s app info, allow “{{name}}” there, then come back.",
  overlay: {
    name: "Display over apps",
    headline: "Cover your screen",
    reason: "Paraph needs this to show the lock above every other app.",
    action: "Allow display over apps",
    missingTitle: "Display over apps is off",
    missingMessage: "The lock needs it.",
  },
  accessibility: {
    name: "Accessibility",
    headline: "Keep the lock in place",
    reason: "Paraph stays on top after Home, Recents or a phone call.",
    action: "Turn on accessibility",
    missingTitle: "Accessibility is off",
    missingMessage: "The lock needs it.",
  },
  camera: {
    name: "Camera",
    headline: "See who tried to get in",
    reason: "After wrong attempts, the front camera takes a silent photo.",
    action: "Allow camera",
    missingTitle: "Camera is off",
    missingMessage: "Intruders are logged without a photo.",
  },
  notifications: {
    name: "Notifications",
    headline: "Know if the lock stops",
    reason: "Paraph tells you if it loses a permission. It sends nothing else.",
    action: "Allow notifications",
    missingTitle: "Notifications are off",
    missingMessage: "You won’t be told if the lock stops.",
  },
  disclosure: {
    title: "How Paraph uses accessibility",
    usage:
      "Paraph uses Android’s accessibility service to see which app is in front, and whether a notification is a call or an alarm. That lets it cover the screen, close the notification shade and let calls and alarms through.",
    promise: "It doesn’t read your messages or what you type. Nothing it sees is stored or shared.",
    directions: "Next, switch Paraph on in Settings.",
    agree: "Agree",
    decline: "No thanks",
  },
  restricted: {
    link: "Is the setting greyed out?",
    title: "Allow restricted settings",
    reason: "Android restricts this setting for apps that weren’t installed from a store.",
    steps: {
      attempt: "Try to switch the setting on once, and close the warning.",
      open: "Open Paraph’s app info and tap the three dots at the top.",
      allow: "Tap “Allow restricted settings”, then try again here.",
    },
  },
}
