/** Android gives "unanswered" both for a dismissed prompt and for one that it no longer shows. */
export type PromptResult = "granted" | "denied" | "unanswered"

export type PromptStatus = PromptResult | "blocked"

/**
 * After one denial Android reports a dismissal as "denied" too, so only then does "unanswered" prove
 * that the permission is blocked.
 */
export function getPromptStatus(result: PromptResult, previousStatus?: PromptStatus): PromptStatus {
  const wasDenied = previousStatus === "denied" || previousStatus === "blocked"
  return result === "unanswered" && wasDenied ? "blocked" : result
}
