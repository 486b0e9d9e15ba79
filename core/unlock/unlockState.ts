import type { Drawing } from "../gesture/drawing"
import type { EnrolledGesture } from "../gesture/gestureAttempt"
import type { Deadline, Instant } from "../time/deadline"
import type { TimePinConfig } from "../timePin/timePin"
import type { AttemptMethod, LockScreenMethod } from "./attempt"
import { type AttemptCounter, INITIAL_ATTEMPT_COUNTER } from "./attemptCounter"
import type { FingerprintResult } from "./lockOptions"
import type { UnlockMethod } from "./unlockMode"

/** Only "input" accepts attempts. An authentication leads to "notice" or "dismissing". */
export type UnlockPhase = "unlocked" | "input" | "notice" | "dismissing"

export type NoticeItem = "intruder" | "rerecordOffer"

export type GestureAttempt = { method: "gesture"; strokes: Drawing }

export type PinAttempt = {
  method: Exclude<AttemptMethod, "gesture">
  digits: string
  /** Identifies the recovery PIN verification whose result has not arrived. */
  verificationId: number | null
  /** The entry is complete, and only waits for that result. */
  isSubmitted: boolean
}

export type UnlockState = {
  phase: UnlockPhase
  lockId: number | null
  isScreenOn: boolean
  /** null selects the first active method. */
  selectedMethod: LockScreenMethod | null
  attempt: GestureAttempt | PinAttempt | null
  counter: AttemptCounter
  /** The latest failure, until the next input. Each failure creates a new object. */
  rejection: { method: AttemptMethod } | null
  /** What phase "notice" shows. */
  noticeItems: NoticeItem[]
  /** Until then, a digit is the remainder of an entry that the time keypad ended by itself. */
  surplusDigitDeadline: Deadline | null
  /** Identifies the open fingerprint prompt. Any change of the lock or the screen clears it. */
  fingerprintVerificationId: number | null
  /** Why the latest fingerprint prompt did not unlock, until the next prompt. */
  fingerprintFailure: Exclude<FingerprintResult, "accepted"> | null
  /** The current recovery PIN has just been entered, so it may be replaced. */
  isPinChangeAuthorized: boolean
  /** Identifies the only timer whose expiry is handled. */
  timerId: number | null
  /** The latest timerId or verificationId. */
  lastRequestId: number
}

/** What the machine reads but does not own. */
export type UnlockContext = {
  now: Instant
  /** The methods that unlock, apart from the recovery PIN. */
  activeMethods: UnlockMethod[]
  gestures: EnrolledGesture[]
  timePinConfig: TimePinConfig | null
  recoveryPinLength: number | null
  isFingerprintEnabled: boolean
}

export const INITIAL_UNLOCK_STATE: UnlockState = {
  phase: "unlocked",
  lockId: null,
  isScreenOn: true,
  selectedMethod: null,
  attempt: null,
  counter: INITIAL_ATTEMPT_COUNTER,
  rejection: null,
  noticeItems: [],
  surplusDigitDeadline: null,
  fingerprintVerificationId: null,
  fingerprintFailure: null,
  isPinChangeAuthorized: false,
  timerId: null,
  lastRequestId: 0,
}

/** Returns the method that the lock screen shows. */
export function getCurrentMethod(
  { selectedMethod }: UnlockState,
  activeMethods: UnlockMethod[]
): LockScreenMethod {
  const methods: LockScreenMethod[] = [...activeMethods, "recovery"]
  return methods.find((method) => method === selectedMethod) ?? methods[0]
}

export function isAcceptingInput({ phase, isScreenOn, counter }: UnlockState): boolean {
  return phase === "input" && isScreenOn && counter.lockout === null
}
