// Every attempt ends in this file: it is accepted, rejected, or discarded without a comparison.
import type { GestureMatch } from "../gesture/gestureAttempt"
import type { Instant } from "../time/deadline"
import type { AttemptMethod } from "./attempt"
import { computeLockoutRemainingMs, incrementFailedCount, resetFailedCount } from "./attemptCounter"
import { createTransition, joinTransitions, startTimer, type Transition } from "./transition"
import type { UnlockEffect } from "./unlockEffect"
import type { UnlockState } from "./unlockState"

/** From here on the attempt either unlocks or counts as one failure, even if the process dies. */
export function markAttemptCompared(state: UnlockState, method: AttemptMethod): UnlockState {
  return { ...state, counter: { ...state.counter, comparedMethod: method } }
}

export function acceptAttempt(state: UnlockState): UnlockState {
  return clearAttempt({ ...state, counter: resetFailedCount(state.counter), rejection: null })
}

export function unlockPhone(state: UnlockState, gestureMatch: GestureMatch | null): Transition {
  const { lockId } = state
  if (lockId === null) throw new Error(`lockId must not be null in phase "${state.phase}"`)
  return createTransition(
    { ...acceptAttempt(state), phase: "dismissing", noticeItems: [] },
    { type: "reportAuthentication", lockId, gestureMatch },
    { type: "endFailureRun" },
    { type: "playSound", sound: "unlock" }
  )
}

export function rejectAttempt(state: UnlockState, method: AttemptMethod, now: Instant): Transition {
  const hasGestureFailed = state.counter.hasGestureFailed || method === "gesture"
  const counter = { ...incrementFailedCount(state.counter, now, now), hasGestureFailed }
  const { failedCount } = counter
  const drawing = state.attempt?.method === "gesture" ? state.attempt.strokes : null
  const attempt = { method, time: now, failedCount, isFromFallback: false, drawing }
  const effects: UnlockEffect[] = [{ type: "recordFailure", attempt }]
  if (state.phase === "input" && state.isScreenOn) {
    effects.push({ type: "playSound", sound: "error" })
  }
  const rejected = { state: clearAttempt({ ...state, counter, rejection: { method } }), effects }
  return joinTransitions(rejected, startLockoutTimer(rejected.state, now))
}

/** Ends the attempt without a result. It is a failure if it has been compared with a secret. */
export function abortAttempt(state: UnlockState, now: Instant): Transition {
  const { comparedMethod } = state.counter
  if (comparedMethod) return rejectAttempt(state, comparedMethod, now)
  return createTransition(state.attempt ? clearAttempt(state) : state)
}

/** Does nothing without a lockout. */
export function startLockoutTimer(state: UnlockState, now: Instant): Transition {
  if (state.counter.lockout === null) return createTransition(state)
  return startTimer(state, computeLockoutRemainingMs(state.counter, now))
}

function clearAttempt(state: UnlockState): UnlockState {
  const counter = { ...state.counter, comparedMethod: null }
  return { ...state, attempt: null, timerId: null, counter }
}
