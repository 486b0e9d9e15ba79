import type { Instant } from "../time/deadline"
import type { FallbackAttempt } from "./attempt"
import { incrementFailedCount, resetFailedCount } from "./attemptCounter"
import { abortAttempt, startLockoutTimer } from "./attemptOutcome"
import { createTransition, joinTransitions, type Transition } from "./transition"
import type { UnlockEffect } from "./unlockEffect"
import type { UnlockState } from "./unlockState"

/**
 * Applies the fallback keypad's attempts in order. Kotlin keeps each until the resulting counter has
 * been stored, so those up to lastFallbackAttemptId are skipped.
 */
export function replayFallbackAttempts(
  state: UnlockState,
  fallbackAttempts: FallbackAttempt[],
  now: Instant
): Transition {
  const { lastFallbackAttemptId } = state.counter
  const lastReplayedIndex = fallbackAttempts.findIndex(({ id }) => id === lastFallbackAttemptId)
  const newAttempts = fallbackAttempts.slice(lastReplayedIndex + 1)
  if (newAttempts.length === 0) return createTransition(state)

  const aborted = abortAttempt(state, now)
  let { counter } = aborted.state
  const effects: UnlockEffect[] = []
  for (const { id, isAccepted, ...time } of newAttempts) {
    counter = isAccepted ? resetFailedCount(counter) : incrementFailedCount(counter, time, now)
    counter = { ...counter, lastFallbackAttemptId: id }
    if (isAccepted) effects.push({ type: "endFailureRun" })
    else effects.push(createFailureEffect(time, counter.failedCount))
  }
  const replayed = { state: { ...aborted.state, counter }, effects }
  return joinTransitions(aborted, replayed, startLockoutTimer(replayed.state, now))
}

function createFailureEffect(time: Instant, failedCount: number): UnlockEffect {
  return {
    type: "recordFailure",
    attempt: { method: "recovery", time, failedCount, isFromFallback: true, drawing: null },
  }
}
