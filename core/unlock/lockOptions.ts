export const LOCK_DELAYS_MS = [0, 5_000, 30_000, 60_000] as const
export type LockDelayMs = (typeof LOCK_DELAYS_MS)[number]

/** The settings that weaken the lock. Kotlin stores them, because it applies them by itself. */
export type LockOptions = {
  /** The Call shortcut opens the Phone app instead of the emergency dialer. */
  isPhoneAppAllowed: boolean
  isFingerprintEnabled: boolean
  /** A wake within this time of a screen-off releases the lock. */
  lockDelayMs: LockDelayMs
}

export const DEFAULT_LOCK_OPTIONS: LockOptions = {
  isPhoneAppAllowed: false,
  isFingerprintEnabled: false,
  lockDelayMs: 0,
}

export type FingerprintAvailability = "available" | "noSensor" | "notEnrolled" | "unavailable"

/** "lockedOut" is either Paraph's lockout or Android's. */
export type FingerprintResult = "accepted" | "cancelled" | "lockedOut" | "unavailable"
