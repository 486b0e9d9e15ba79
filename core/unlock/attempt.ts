export const ATTEMPT_METHODS = ["gesture", "timePin", "recovery"] as const
export type AttemptMethod = (typeof ATTEMPT_METHODS)[number]

export type FailedAttempt = {
  method: AttemptMethod
  occurredAt: number
  /** True for a failure on the native overlay's keypad, which JavaScript learns of afterwards. */
  isFromFallback: boolean
}
