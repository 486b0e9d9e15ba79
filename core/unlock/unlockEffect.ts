import type { GestureMatch } from "../gesture/gestureAttempt"
import type { FailedAttempt } from "./attempt"
import type { AttemptCounter } from "./attemptCounter"
import type { Shortcut } from "./lockStatus"

export type UnlockSound = "lock" | "unlock" | "error"

export type UnlockEffect =
  /** Writes `counter` to storage, and reports it to the fallback keypad. */
  | { type: "storeCounter"; counter: AttemptCounter; lockoutRemainingMs: number }
  /** Answered with "timerElapsed". */
  | { type: "startTimer"; timerId: number; delayMs: number }
  /** Answered with "recoveryPinVerified". */
  | { type: "verifyRecoveryPin"; verificationId: number; pin: string }
  /** Answered with "fingerprintVerified". */
  | { type: "verifyFingerprint"; verificationId: number; lockId: number }
  | { type: "recordFailure"; attempt: FailedAttempt }
  | { type: "endFailureRun" }
  /** Answered with "intruderNoticeCreated" if there are unseen intruder events. */
  | { type: "reportAuthentication"; lockId: number; gestureMatch: GestureMatch | null }
  | { type: "requestDismiss"; shouldOpenSettings: boolean }
  | { type: "openShortcut"; shortcut: Shortcut }
  | { type: "playSound"; sound: UnlockSound }
