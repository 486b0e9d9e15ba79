import { appendPinDigit } from "../pin/pin"
import { computeRemainingMs, createDeadline, type Instant } from "../time/deadline"
import { computeAcceptedPins } from "../timePin/timePin"
import {
  abortAttempt,
  acceptAttempt,
  markAttemptCompared,
  rejectAttempt,
  unlockPhone,
} from "./attemptOutcome"
import { addNoticeItem } from "./noticeItems"
import { createTransition, joinTransitions, startTimer, type Transition } from "./transition"
import {
  getCurrentMethod,
  isAcceptingInput,
  type PinAttempt,
  type UnlockContext,
  type UnlockState,
} from "./unlockState"

/** A time keypad entry that has been compared fails after this long without another digit. */
export const PIN_IDLE_TIMEOUT_MS = 1_000
/** After an entry has ended by itself, digits are ignored until the typing pauses this long. */
export const SURPLUS_DIGIT_TIMEOUT_MS = 600
/** How long the current recovery PIN authorises its replacement. */
export const PIN_CHANGE_TIMEOUT_MS = 120_000

export function appendDigit(state: UnlockState, digit: string, context: UnlockContext): Transition {
  const method = getCurrentMethod(state, context.activeMethods)
  if (!isAcceptingInput(state) || method === "gesture") return createTransition(state)
  if (isDigitSurplus(state, context.now)) {
    return createTransition(ignoreSurplusDigits(state, context.now))
  }
  const previousAttempt = getPinAttempt(state) ?? createPinAttempt(method, "")
  if (previousAttempt.isSubmitted) return createTransition(state)

  const digits = appendPinDigit(previousAttempt.digits, digit)
  const attempt = { ...previousAttempt, digits }
  // Selecting the method keeps the keypad open if a gesture finishes loading during the entry.
  const typedState = { ...state, attempt, selectedMethod: method, rejection: null }
  if (method === "recovery") return createTransition(typedState)
  return compareTimeKeypadEntry(typedState, attempt, context)
}

/** Editing an entry that has been compared would be a free guess, so it fails instead. */
export function deleteDigit(state: UnlockState, now: Instant): Transition {
  const attempt = getPinAttempt(state)
  if (!attempt || attempt.isSubmitted) return createTransition(state)
  const digits = attempt.digits.slice(0, -1)
  if (state.counter.comparedMethod || digits === "") return abortAttempt(state, now)
  return createTransition({ ...state, attempt: { ...attempt, digits } })
}

export function submitEntry(state: UnlockState, now: Instant): Transition {
  const previousAttempt = getPinAttempt(state)
  if (!previousAttempt || previousAttempt.isSubmitted) return createTransition(state)
  const attempt = { ...previousAttempt, isSubmitted: true }
  if (attempt.method !== "timePin") return requestVerification(state, attempt)
  // The time keypad has compared the entry digit by digit, so only a pending result can accept it.
  if (attempt.verificationId !== null) return createTransition({ ...state, attempt })
  return rejectAttempt(state, attempt.method, now)
}

/** The owner may still be typing. Those digits would start the next entry, and fail it too. */
export function submitEntryAutomatically(state: UnlockState, now: Instant): Transition {
  return submitEntry(ignoreSurplusDigits(state, now), now)
}

export function isDigitSurplus({ surplusDigitDeadline }: UnlockState, now: Instant): boolean {
  return surplusDigitDeadline !== null && computeRemainingMs(surplusDigitDeadline, now) > 0
}

export function submitCurrentPin(state: UnlockState, pin: string, now: Instant): Transition {
  const isAllowed = state.lockId === null && state.isScreenOn && state.counter.lockout === null
  if (!isAllowed || state.attempt) return createTransition(state)
  const attempt = createPinAttempt("pinChange", pin)
  return submitEntry({ ...state, attempt, rejection: null, isPinChangeAuthorized: false }, now)
}

/** Ignores a result whose attempt has already ended, and has therefore been counted. */
export function applyVerification(
  state: UnlockState,
  { verificationId, isAccepted }: { verificationId: number; isAccepted: boolean },
  now: Instant
): Transition {
  const attempt = getPinAttempt(state)
  if (attempt?.verificationId !== verificationId) return createTransition(state)
  if (isAccepted && attempt.method === "pinChange") {
    const authorizedState = { ...acceptAttempt(state), isPinChangeAuthorized: true }
    return startTimer(authorizedState, PIN_CHANGE_TIMEOUT_MS)
  }
  if (isAccepted) return unlockWithRecoveryPin(state)
  if (attempt.isSubmitted) return rejectAttempt(state, attempt.method, now)
  return createTransition({ ...state, attempt: { ...attempt, verificationId: null } })
}

/** After a failed gesture, the owner has probably forgotten it and is offered to record it again. */
function unlockWithRecoveryPin(state: UnlockState): Transition {
  const unlocked = unlockPhone(state, null)
  if (!state.counter.hasGestureFailed) return unlocked
  return { ...unlocked, state: addNoticeItem(unlocked.state, "rerecordOffer") }
}

/** Compares the entry with each accepted PIN of its length, the recovery PIN included. */
function compareTimeKeypadEntry(
  state: UnlockState,
  attempt: PinAttempt,
  { now, timePinConfig, recoveryPinLength }: UnlockContext
): Transition {
  const { digits } = attempt
  const timePins = timePinConfig ? computeAcceptedPins(timePinConfig, new Date(now.epochMs)) : []
  if (timePins.includes(digits)) return unlockPhone(state, null)

  const timePinLengths = timePins.map((pin) => pin.length)
  const isTimePinCompared = timePinLengths.includes(digits.length)
  const comparison =
    digits.length === recoveryPinLength
      ? requestVerification(state, attempt)
      : createTransition(isTimePinCompared ? markAttemptCompared(state, "timePin") : state)

  if (digits.length >= Math.max(...timePinLengths, recoveryPinLength ?? 0)) {
    return joinTransitions(comparison, submitEntryAutomatically(comparison.state, now))
  }
  if (comparison.state.counter.comparedMethod === null) return comparison
  return joinTransitions(comparison, startTimer(comparison.state, PIN_IDLE_TIMEOUT_MS))
}

function ignoreSurplusDigits(state: UnlockState, now: Instant): UnlockState {
  return { ...state, surplusDigitDeadline: createDeadline(now, SURPLUS_DIGIT_TIMEOUT_MS) }
}

function requestVerification(state: UnlockState, attempt: PinAttempt): Transition {
  const verificationId = state.lastRequestId + 1
  return createTransition(
    {
      ...markAttemptCompared(state, attempt.method),
      attempt: { ...attempt, verificationId },
      lastRequestId: verificationId,
    },
    { type: "verifyRecoveryPin", verificationId, pin: attempt.digits }
  )
}

function createPinAttempt(method: PinAttempt["method"], digits: string): PinAttempt {
  return { method, digits, verificationId: null, isSubmitted: false }
}

function getPinAttempt({ attempt }: UnlockState): PinAttempt | null {
  return attempt?.method === "gesture" ? null : attempt
}
