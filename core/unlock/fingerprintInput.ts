import { abortAttempt, unlockPhone } from "./attemptOutcome"
import type { FingerprintResult } from "./lockOptions"
import { createTransition, joinTransitions, type Transition } from "./transition"
import { isAcceptingInput, type UnlockContext, type UnlockState } from "./unlockState"

/** Ends the attempt in progress, like every change of method, and asks for Android's prompt. */
export function requestFingerprint(state: UnlockState, context: UnlockContext): Transition {
  const { lockId } = state
  const isPromptOpen = state.fingerprintVerificationId !== null
  if (!context.isFingerprintEnabled || isPromptOpen || lockId === null) {
    return createTransition(state)
  }
  const aborted = abortAttempt(state, context.now)
  if (!isAcceptingInput(aborted.state)) return aborted

  const verificationId = aborted.state.lastRequestId + 1
  return createTransition(
    {
      ...aborted.state,
      fingerprintVerificationId: verificationId,
      fingerprintFailure: null,
      lastRequestId: verificationId,
    },
    ...aborted.effects,
    { type: "verifyFingerprint", verificationId, lockId }
  )
}

/** Android limits wrong fingers itself and does not report them, so no result counts as a failure. */
export function applyFingerprintResult(
  previousState: UnlockState,
  { verificationId, result }: { verificationId: number; result: FingerprintResult },
  { now }: UnlockContext
): Transition {
  if (verificationId !== previousState.fingerprintVerificationId) {
    return createTransition(previousState)
  }
  const state = { ...previousState, fingerprintVerificationId: null }
  if (result !== "accepted") return createTransition({ ...state, fingerprintFailure: result })

  // A guess made while the prompt was open still counts, and can start a lockout.
  const aborted = abortAttempt(state, now)
  if (!isAcceptingInput(aborted.state)) return aborted
  return joinTransitions(aborted, unlockPhone(aborted.state, null))
}
