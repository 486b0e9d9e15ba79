/** The part of the native lock that JavaScript observes. */
export type LockStatus = {
  isEnabled: boolean
  /** Identifies the current lock. It is null while the phone is unlocked. */
  lockId: number | null
  isScreenOn: boolean
}

export type Shortcut = "call" | "alarm"
