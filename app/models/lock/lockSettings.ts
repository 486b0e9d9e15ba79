import type { StoredData } from "../persistence/storageKeys"

export type LockSettings = StoredData<"settings">
export type TimePinSettings = StoredData<"timePin">

export const DEFAULT_LOCK_SETTINGS: LockSettings = {
  isOnboardingComplete: false,
  unlockMode: "gesture",
  orientationLock: false,
  shuffleKeypad: false,
  acknowledgedKeys: [],
  makerStepConfirmations: {},
  usesPhoneHourFormat: true,
}

/** There is no default pattern: one that the owner has not saved must never unlock. */
export const DEFAULT_TIME_PIN_SETTINGS: TimePinSettings = { config: null }
