import type { UnlockEffect } from "./unlockEffect"
import type { UnlockState } from "./unlockState"

export type Transition = { state: UnlockState; effects: UnlockEffect[] }

export function createTransition(state: UnlockState, ...effects: UnlockEffect[]): Transition {
  return { state, effects }
}

/** Joins consecutive transitions: the state of the last, and the effects of all in order. */
export function joinTransitions(...transitions: Transition[]): Transition {
  const { state } = transitions[transitions.length - 1]
  return { state, effects: transitions.flatMap((transition) => transition.effects) }
}

/** Replaces the running timer. An attempt, a lockout and a PIN change never overlap. */
export function startTimer(state: UnlockState, delayMs: number): Transition {
  const timerId = state.lastRequestId + 1
  return createTransition(
    { ...state, timerId, lastRequestId: timerId },
    { type: "startTimer", timerId, delayMs }
  )
}
