export const lock = {
  drawPrompt: "Draw to unlock",
  wrongGesture: "Not recognised. Try again.",
  enterPin: "Enter PIN",
  enterRecoveryPin: "Enter recovery PIN",
  wrongPin: "Wrong PIN. Try again.",
  /** A button, which other languages word differently from the prompt. */
  usePin: "Enter PIN",
  useRecoveryPin: "Use recovery PIN",
  drawInstead: "Draw instead",
  firstLockoutWarning_one: "{{count}} attempt left before a {{seconds}}-second wait",
  firstLockoutWarning_other: "{{count}} attempts left before a {{seconds}}-second wait",
  nextLockoutWarning_one: "Another mistake means a {{count}}-minute wait",
  nextLockoutWarning_other: "Another mistake means a {{count}}-minute wait",
  lockoutTitle: "Too many attempts",
  lockoutMessage: "Calls and alarms still work.",
  rerecord: {
    title: "Forgot your gesture?",
    message: "You can draw a new one now.",
    action: "Re-record",
  },
  shortcut: { call: "Call", alarm: "Alarm" },
}

export const keypad = {
  delete: "Delete digit",
  submit: "Submit",
  digitCount_one: "{{count}} digit entered",
  digitCount_other: "{{count}} digits entered",
}

export const recoveryPin = {
  title: "Recovery PIN",
  current: { headline: "Enter your current PIN", hint: "You need it to choose a new one." },
  new: { headline: "Choose a recovery PIN", hint: "Use 4 to 8 digits. It always unlocks." },
  confirm: { headline: "Enter it again", hint: "It can’t be reset if you forget it." },
  weakness: {
    repetition: "Repeated digits are easy to guess",
    sequence: "Digits in order are easy to guess",
    keypadPattern: "Keypad patterns are easy to guess",
    date: "Years and dates are easy to guess",
  },
  chooseAnother: "Choose another PIN",
  invalidLength: "4–8 digits",
  match: "The PINs match.",
  mismatch: "The PINs didn’t match. Start again.",
  saving: "Saving…",
  saveFailed: "The PIN couldn’t be saved. Try again.",
  saved: "Recovery PIN saved",
  lockoutMessage: "You can try again when the time is up.",
}
