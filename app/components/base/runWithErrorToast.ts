import { logError } from "@/utils/logger"

import { hideErrorToast, showToast } from "./Toast"

/**
 * Resolves with whether `action` succeeded. A rejection is logged under `operation` and shown as
 * `failureMessage`. The error of an earlier attempt is hidden first.
 */
export async function runWithErrorToast(
  operation: string,
  failureMessage: string,
  action: () => Promise<unknown>
): Promise<boolean> {
  hideErrorToast()
  try {
    await action()
    return true
  } catch (error) {
    logError(operation, error)
    showToast("error", failureMessage)
    return false
  }
}
