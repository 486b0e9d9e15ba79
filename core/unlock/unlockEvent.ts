import type { Stroke } from "../gesture/drawing"
import type { AttemptLog, FallbackAttempt, LockScreenMethod } from "./attempt"
import type { AttemptCounter } from "./attemptCounter"
import type { FingerprintResult } from "./lockOptions"
import type { LockStatus, Shortcut } from "./lockStatus"

export type UnlockEvent =
  // From the store
  | {
      type: "processStarted"
      counter: AttemptCounter
      status: LockStatus
      attemptLog: AttemptLog
    }
  | { type: "lockStatusChanged"; status: LockStatus }
  | { type: "fallbackAttemptsRead"; fallbackAttempts: FallbackAttempt[] }
  | { type: "timerElapsed"; timerId: number }
  | { type: "recoveryPinVerified"; verificationId: number; isAccepted: boolean }
  | { type: "fingerprintVerified"; verificationId: number; result: FingerprintResult }
  | { type: "intruderNoticeCreated" }
  // From the lock screen
  | { type: "methodSelected"; method: LockScreenMethod }
  | { type: "shortcutPressed"; shortcut: Shortcut }
  | { type: "strokeStarted" }
  | { type: "strokeEnded"; stroke: Stroke }
  /** The started stroke was a resting finger. */
  | { type: "strokeDiscarded" }
  | { type: "strokeCancelled" }
  | { type: "digitPressed"; digit: string }
  | { type: "deletePressed" }
  | { type: "submitPressed" }
  | { type: "fingerprintPressed" }
  /** "That was me" has deleted the event that the notice reports. */
  | { type: "intruderEventDeleted" }
  | { type: "noticeDismissed" }
  | { type: "noticeOpened" }
  | { type: "unlockAnimationEnded" }
  // From the Recovery PIN screen
  | { type: "currentPinSubmitted"; pin: string }
  | { type: "pinChangeEnded" }
