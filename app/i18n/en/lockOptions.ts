export const lockOptions = {
  loadFailed: "Your Fingerprint, Lock after and Phone app settings couldn’t be read.",
  fingerprint: {
    label: "Fingerprint",
    enabledHint: "Android’s PIN opens Paraph too",
    availability: {
      noSensor: "This phone has no sensor",
      notEnrolled: "None is set up on this phone",
      unavailable: "The sensor isn’t available now",
    },
    confirmTitle: "Unlock with a fingerprint?",
    benefit:
      "Tap the fingerprint button on the lock screen to open Paraph and Android’s own lock at once.",
    warning:
      "With Fingerprint on, Android’s PIN, pattern or password opens Paraph too, and so does every fingerprint, face and watch that unlocks this phone.",
    confirm: "Turn on",
    enrollTitle: "Add a fingerprint first",
    enrollMessage: "Add one in your phone’s security settings, then come back.",
    button: "Unlock with fingerprint",
    failure: {
      cancelled: "Fingerprint cancelled",
      lockedOut: "Fingerprint is blocked for\u00A0now",
      unavailable: "Fingerprint isn’t available",
    },
  },
  delay: {
    label: "Lock after",
    options: {
      "0ms": "Immediately",
      "5000ms": "5 seconds",
      "30000ms": "30 seconds",
      "60000ms": "1 minute",
    },
    note: "Anyone who turns the screen back on within this time gets past Paraph. There is no delay after Lock now, a restart or a wrong attempt.",
  },
  phoneApp: {
    label: "Full Phone app",
    disabledHint: "Call is for emergencies only",
    enabledHint: "Anyone can see your contacts and make calls",
    confirmTitle: "Open the full Phone app from the lock?",
    warning:
      "Without unlocking, anyone holding your phone could see your contacts and call history, hear your voicemail and call any number.",
    confirm: "Allow",
  },
}
