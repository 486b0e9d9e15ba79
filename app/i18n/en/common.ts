export const common = {
  appName: "Paraph",
  back: "Back",
  cancel: "Cancel",
  clear: "Clear",
  close: "Close",
  continue: "Continue",
  delete: "Delete",
  dismiss: "Dismiss",
  loading: "Loading",
  notNow: "Not now",
  notSet: "Not set",
  save: "Save",
  tryAgain: "Try again",
  today: "Today",
  yesterday: "Yesterday",
  increase: "{{label}}: increase",
  decrease: "{{label}}: decrease",
  tooLong: "Use {{max}} characters or fewer.",
  discardTitle: "Discard changes?",
  discardMessage: "What you have done on this screen hasn’t been saved.",
  discardTextMessage: "What you typed hasn’t been saved.",
  discard: "Discard",
  linkFailed: "No app on this phone can open that link.",
  crashTitle: "Paraph couldn’t open",
  crashMessage:
    "Your settings are safe and your recovery PIN still works. Restart your phone, then try again.",
}

export const storage = {
  writeFailedTitle: "Changes not saved",
  writeFailedMessage: "Your phone’s storage may be full.",
  writeFailedToast: "That change couldn’t be saved. Your phone’s storage may be full.",
  unreadableTitle: "Some data couldn’t be read",
  quarantined: "Please check your {{names}}. The unreadable copy has been kept aside.",
  protected:
    "Paraph couldn’t open your {{names}}. Nothing is lost. Restart your phone to try again.",
  newerFormatTitle: "Update Paraph",
  newerFormat:
    "A newer version saved your {{names}}. Nothing is lost: update Paraph to use them again.",
  kind: {
    settings: "lock settings",
    timePin: "time PIN",
    attempts: "count of wrong attempts",
    appearance: "appearance settings",
    widgets: "lock screen contents",
    intruderSettings: "intruder settings",
    capture: "latest intruder record",
    gesture: "gestures",
    gestureIndex: "gestures",
    intruderEvent: "intruder log",
    intruderNotice: "intruder log",
    wrongDrawings: "intruder log",
    cameraStatus: "intruder settings",
  },
}

export const ads = {
  label: "Ad",
  signature: { headline: "Sign to unlock", action: "Add a signature" },
  timePin: { headline: "A new PIN every minute", action: "Try Time PIN" },
  wallpaper: { headline: "Give your lock a new look", action: "Choose a wallpaper" },
  gestures: { headline: "A gesture for each hand", action: "Add another gesture" },
}
