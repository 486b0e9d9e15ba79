import type { Stroke } from "../gesture/drawing"
import { evaluateStrokeEnd, type GestureResult, STROKE_TIMEOUT_MS } from "../gesture/gestureAttempt"
import type { Instant } from "../time/deadline"
import { abortAttempt, markAttemptCompared, rejectAttempt, unlockPhone } from "./attemptOutcome"
import { createTransition, startTimer, type Transition } from "./transition"
import {
  getCurrentMethod,
  isAcceptingInput,
  type UnlockContext,
  type UnlockState,
} from "./unlockState"

export function startStroke(state: UnlockState, { activeMethods }: UnlockContext): Transition {
  const isCanvasShown = getCurrentMethod(state, activeMethods) === "gesture"
  if (!isAcceptingInput(state) || !isCanvasShown) return createTransition(state)
  const attempt = state.attempt ?? { method: "gesture", strokes: [] }
  return createTransition({ ...state, attempt, rejection: null, timerId: null })
}

export function endStroke(state: UnlockState, stroke: Stroke, context: UnlockContext): Transition {
  if (state.attempt?.method !== "gesture") return createTransition(state)
  const strokes = [...state.attempt.strokes, stroke]
  const drawnState = { ...state, attempt: { ...state.attempt, strokes } }
  const result = evaluateStrokeEnd(strokes, context.gestures)
  if (result.kind !== "pending") return applyGestureResult(drawnState, result, context.now)
  const pendingState = result.isCompared ? markAttemptCompared(drawnState, "gesture") : drawnState
  return startTimer(pendingState, STROKE_TIMEOUT_MS)
}

/** Restarts the timer that startStroke stopped. */
export function discardStroke(state: UnlockState): Transition {
  if (state.attempt?.method !== "gesture") return createTransition(state)
  return startTimer(state, STROKE_TIMEOUT_MS)
}

export function cancelStroke(state: UnlockState, now: Instant): Transition {
  return state.attempt?.method === "gesture" ? abortAttempt(state, now) : createTransition(state)
}

export function applyGestureResult(
  state: UnlockState,
  result: GestureResult,
  now: Instant
): Transition {
  switch (result.kind) {
    case "match":
      return unlockPhone(state, result)
    case "mismatch":
      return rejectAttempt(state, "gesture", now)
    case "ignored":
      return abortAttempt(state, now)
  }
}
