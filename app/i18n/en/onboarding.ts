export const onboarding = {
  tagline: "Draw to unlock. See who tried.\nNo account, no tracking.",
  start: "Get started",
  progress: "{{step}} of {{stepCount}}",
  maker: { headline: "Keep the lock running on your {{maker}}" },
  recoveryPin: {
    savedTitle: "Your recovery PIN is set",
    savedMessage: "It unlocks your phone when nothing else does.",
    change: "Change PIN",
  },
  gesture: {
    headline: "Choose your gesture",
    useTimePin: "Use Time PIN",
    savedTitle: "Your gesture is saved",
    savedMessage: "You can add more later.",
  },
  enableLock: {
    missingPermissionHeadline: "Almost ready",
    fingerprintHint: "Opens Android’s lock too",
    gesture: {
      headline: "Ready to lock",
      message: "Your phone will ask for your gesture whenever its screen turns on.",
    },
    timePin: {
      headline: "The time is your PIN",
      message: "A swapped or reversed pattern is harder to guess.",
    },
  },
  trial: {
    headline: "Now try it",
    message: "The lock is on. Unlock once to finish.",
    pressPower: "Turn the screen off with the power button, then on again.",
    unlock: { gesture: "Draw your gesture.", timePin: "Type your time PIN." },
    unlockAndroid: "If Android’s own lock follows, unlock it too.",
    note: "Stuck? Your recovery PIN works too.",
    skip: "Try it later",
    failedTitle: "The lock screen didn’t appear",
    failedMessage: "A setting on this phone may be hiding it. Try again, or see what to fix.",
    review: "See what to fix",
  },
  completeMessage: "Your phone now locks whenever its screen turns off.",
}

export const permissions = {
  status: { allowed: "Allowed", notYet: "Not yet", later: "Later" },
  turnOn: "Turn on",
  advancing: "Allowed. On to the next step.",
  illustration: "Under “{{listName}}”, choose Paraph and switch on “{{switchName}}”.",
  illustrationCaption: "Look for this in Settings",
  openFailed: "Settings couldn’t be opened. Open it yourself and look for Paraph under Apps.",
  requestFailed: "Android couldn’t ask for this permission. Try again.",
  unansweredTitle: "Not allowed yet",
  unansweredMessage: "Try again. If Android doesn’t ask, allow it in Paraph’s app info.",
  openAppInfo: "Open app info",
  blockedTitle: "Android won’t ask again",
  blockedMessage: "Open Paraph’s app info, allow “{{name}}” there, then come back.",
  overlay: {
    name: "Display over apps",
    headline: "Cover your screen",
    reason: "Paraph needs this to show the lock above every other app.",
    action: "Allow display over apps",
    // Android's own wording.
    settings: { list: "Display over other apps", switch: "Allow display over other apps" },
    missingTitle: "Display over apps is off",
    missingMessage: "The lock needs it.",
  },
  accessibility: {
    name: "Accessibility",
    headline: "Keep the lock in place",
    reason: "Paraph stays on top after Home, Recents or a phone call.",
    action: "Turn on accessibility",
    // Android's own wording.
    settings: { list: "Downloaded apps", switch: "Use Paraph" },
    missingTitle: "Accessibility is off",
    missingMessage: "The lock needs it.",
    disclosure: {
      usage:
        "Paraph uses Android’s accessibility service to see which app is in front, and whether a notification is a call or an alarm. That lets it cover the screen, close the notification shade and let calls and alarms through.",
      promise:
        "It doesn’t read your messages or what you type. Nothing it sees is stored or shared.",
    },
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
    reason: "Paraph tells you if it loses a permission or stops working. It sends nothing else.",
    action: "Allow notifications",
    missingTitle: "Notifications are off",
    missingMessage: "You won’t be told if the lock stops.",
  },
  location: {
    name: "Location",
    headline: "Know where your phone is",
    reason:
      "Only after wrong attempts, Paraph adds the phone’s position to the record and its alert. Choose “While using the app” and “Precise”.",
    action: "Allow location",
    missingTitle: "Location isn’t allowed",
    missingMessage: "Records and alerts won’t say where the phone is.",
  },
  notificationAccess: {
    name: "Notification access",
    headline: "See what’s new and what’s playing",
    reason:
      "Only if you turn on music controls or notifications. Paraph shows them on the lock screen and never stores or sends them.",
    missingTitle: "Notification access is off",
    missingMessage: "Music and notifications can’t be shown.",
    disclosure: {
      usage:
        "Android lets Paraph read your notifications, including names and messages, and control what is playing. Paraph uses this only to show them on its lock screen, where anyone holding your phone can see them.",
      promise:
        "Nothing is stored, logged or sent. Notifications that an app marks as secret never appear.",
    },
  },
  agree: "Agree and continue",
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
