import type { Drawing } from "../gesture/drawing"
import type { Instant } from "../time/deadline"

/** "pinChange" is the current recovery PIN, entered in the settings in order to replace it. */
export const ATTEMPT_METHODS = ["gesture", "timePin", "recovery", "pinChange"] as const
export type AttemptMethod = (typeof ATTEMPT_METHODS)[number]
export type LockScreenMethod = Exclude<AttemptMethod, "pinChange">

export type FailedAttempt = {
  method: AttemptMethod
  time: Instant
  /** The number of consecutive failures, this one included. It is 1 after an unlock. */
  failedCount: number
  /** True for a failure on the fallback keypad, which JavaScript replays afterwards. */
  isFromFallback: boolean
  /** null for a PIN, whose digits never leave the state machine. */
  drawing: Drawing | null
}

/** A recovery PIN that was submitted on the fallback keypad. */
export type FallbackAttempt = Instant & { id: string; isAccepted: boolean }

/** Kotlin's copy of the count and the lockout, which include `fallbackAttempts`. */
export type AttemptLog = {
  failedCount: number
  lockoutRemainingMs: number
  fallbackAttempts: FallbackAttempt[]
}
