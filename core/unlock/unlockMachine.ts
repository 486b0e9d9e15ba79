import { evaluateTimeout } from "../gesture/gestureAttempt"
import type { Instant } from "../time/deadline"
import type { LockScreenMethod } from "./attempt"
import { type AttemptCounter, computeLockoutRemainingMs, mergeAttemptLog } from "./attemptCounter"
import { abortAttempt, startLockoutTimer } from "./attemptOutcome"
import { replayFallbackAttempts } from "./fallbackReplay"
import { applyFingerprintResult, requestFingerprint } from "./fingerprintInput"
import {
  applyGestureResult,
  cancelStroke,
  discardStroke,
  endStroke,
  startStroke,
} from "./gestureInput"
import type { LockStatus, Shortcut } from "./lockStatus"
import { addNoticeItem, removeNoticeItem } from "./noticeItems"
import {
  appendDigit,
  applyVerification,
  deleteDigit,
  submitCurrentPin,
  submitEntry,
  submitEntryAutomatically,
} from "./pinInput"
import { createTransition, joinTransitions, type Transition } from "./transition"
import type { UnlockEvent } from "./unlockEvent"
import type { UnlockContext, UnlockPhase, UnlockState } from "./unlockState"

/** Maps a state and an event to the next state and the effects to run, in order. It is pure. */
export function computeTransition(
  previousState: UnlockState,
  event: UnlockEvent,
  context: UnlockContext
): Transition {
  const transition = handleEvent(clearExpiredLockout(previousState, context.now), event, context)
  const { state, effects } = transition
  const { counter } = state
  const isStart = event.type === "processStarted"
  if (!isStart && areCountersEqual(counter, previousState.counter)) return transition
  const lockoutRemainingMs = computeLockoutRemainingMs(counter, context.now)
  return { state, effects: [{ type: "storeCounter", counter, lockoutRemainingMs }, ...effects] }
}

function handleEvent(state: UnlockState, event: UnlockEvent, context: UnlockContext): Transition {
  const { now } = context
  switch (event.type) {
    case "processStarted":
      return restoreState(state, event, now)
    case "lockStatusChanged":
      return applyLockStatus(state, event.status, now)
    case "fallbackAttemptsRead":
      return replayFallbackAttempts(state, event.fallbackAttempts, now)
    case "timerElapsed":
      return event.timerId === state.timerId
        ? handleTimeout({ ...state, timerId: null }, context)
        : createTransition(state)
    case "recoveryPinVerified":
      return applyVerification(state, event, now)
    case "methodSelected":
      return selectMethod(state, event.method, now)
    case "shortcutPressed":
      return openShortcut(state, event.shortcut, now)
    case "strokeStarted":
      return startStroke(state, context)
    case "strokeEnded":
      return endStroke(state, event.stroke, context)
    case "strokeDiscarded":
      return discardStroke(state)
    case "strokeCancelled":
      return cancelStroke(state, now)
    case "digitPressed":
      return appendDigit(state, event.digit, context)
    case "deletePressed":
      return deleteDigit(state, now)
    case "submitPressed":
      return submitEntry(state, now)
    case "fingerprintPressed":
      return requestFingerprint(state, context)
    case "fingerprintVerified":
      return applyFingerprintResult(state, event, context)
    case "intruderNoticeCreated":
      return createTransition(addNoticeItem(state, "intruder"))
    case "intruderEventDeleted":
      return createTransition(removeNoticeItem(state, "intruder"))
    case "noticeDismissed":
      return dismissNotice(state)
    case "noticeOpened":
      return requestDismiss(state, { shouldOpenSettings: true })
    case "unlockAnimationEnded":
      return requestDismiss(state, { shouldOpenSettings: false })
    case "currentPinSubmitted":
      return submitCurrentPin(state, event.pin, now)
    case "pinChangeEnded":
      return endPinChange(state, now)
  }
}

/** An attempt that the previous process compared, but did not finish, counts as a failure. */
function restoreState(
  state: UnlockState,
  { counter, status, attemptLog }: Extract<UnlockEvent, { type: "processStarted" }>,
  now: Instant
): Transition {
  const aborted = abortAttempt(clearExpiredLockout({ ...state, counter }, now), now)
  const replayed = replayFallbackAttempts(aborted.state, attemptLog.fallbackAttempts, now)
  const { lockId, isScreenOn } = status
  const phase = lockId === null ? "unlocked" : "input"
  const restoredState: UnlockState = {
    ...replayed.state,
    counter: mergeAttemptLog(replayed.state.counter, attemptLog, now),
    phase,
    lockId,
    isScreenOn,
    rejection: null,
  }
  return joinTransitions(aborted, replayed, startLockoutTimer(restoredState, now))
}

/** A change of the lock or the screen ends the attempt, the fingerprint prompt and a PIN change. */
function applyLockStatus(state: UnlockState, status: LockStatus, now: Instant): Transition {
  const { lockId, isScreenOn } = status
  if (lockId === state.lockId && isScreenOn === state.isScreenOn) return createTransition(state)

  const aborted = abortAttempt({ ...state, isScreenOn }, now)
  const phase = computePhase(state, status)
  // The method is kept after an authentication, because the unlock animation still shows it.
  const selectedMethod = phase === "input" ? null : state.selectedMethod
  const changes = {
    lockId,
    phase,
    selectedMethod,
    rejection: null,
    surplusDigitDeadline: null,
    fingerprintVerificationId: null,
    isPinChangeAuthorized: false,
  }
  // Timers stop in deep sleep, so the lockout's timer starts again at each wake.
  const transition = joinTransitions(
    aborted,
    startLockoutTimer({ ...aborted.state, ...changes }, now)
  )

  const isNewLock = lockId !== null && lockId !== state.lockId
  if (!isNewLock) return transition
  return createTransition(transition.state, ...transition.effects, {
    type: "playSound",
    sound: "lock",
  })
}

function computePhase({ phase }: UnlockState, { lockId, isScreenOn }: LockStatus): UnlockPhase {
  if (lockId !== null) return "input"
  // Someone else may turn the screen on again, and no lock has replaced the notice.
  if (phase === "notice" && !isScreenOn) return "dismissing"
  // In phase "input" the lock was released by Kotlin, which also closes the lock screen.
  return phase === "input" ? "unlocked" : phase
}

function handleTimeout(state: UnlockState, { gestures, now }: UnlockContext): Transition {
  const { attempt } = state
  if (attempt === null) return startLockoutTimer({ ...state, isPinChangeAuthorized: false }, now)
  if (attempt.method !== "gesture") return submitEntryAutomatically(state, now)
  return applyGestureResult(state, evaluateTimeout(attempt.strokes, gestures), now)
}

function selectMethod(state: UnlockState, method: LockScreenMethod, now: Instant): Transition {
  if (state.phase !== "input") return createTransition(state)
  const aborted = abortAttempt(state, now)
  const changes = { selectedMethod: method, rejection: null, surplusDigitDeadline: null }
  return { ...aborted, state: { ...aborted.state, ...changes } }
}

function openShortcut(state: UnlockState, shortcut: Shortcut, now: Instant): Transition {
  if (state.phase !== "input") return createTransition(state)
  const aborted = abortAttempt(state, now)
  return createTransition(aborted.state, ...aborted.effects, { type: "openShortcut", shortcut })
}

function endPinChange(state: UnlockState, now: Instant): Transition {
  if (state.phase === "input") return createTransition(state)
  const aborted = abortAttempt(state, now)
  return { ...aborted, state: { ...aborted.state, isPinChangeAuthorized: false, rejection: null } }
}

function dismissNotice(state: UnlockState): Transition {
  return createTransition(state.phase === "notice" ? { ...state, phase: "dismissing" } : state)
}

function requestDismiss(state: UnlockState, options: { shouldOpenSettings: boolean }): Transition {
  if (state.phase === "input") return createTransition(state)
  return createTransition(state, { type: "requestDismiss", ...options })
}

function clearExpiredLockout(state: UnlockState, now: Instant): UnlockState {
  const { counter } = state
  if (counter.lockout === null || computeLockoutRemainingMs(counter, now) > 0) return state
  return { ...state, counter: { ...counter, lockout: null }, rejection: null }
}

function areCountersEqual(first: AttemptCounter, second: AttemptCounter): boolean {
  const fieldNames = Object.keys(first) as (keyof AttemptCounter)[]
  return fieldNames.every((fieldName) => first[fieldName] === second[fieldName])
}
