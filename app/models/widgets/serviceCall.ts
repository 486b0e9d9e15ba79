import { applyTimeout } from "@/services/clock/applyTimeout"
import type { Clock } from "@/services/clock/Clock"
import { logError } from "@/utils/logger"

export const SERVICE_TIMEOUT_MS = 2_000

type CallResult<T> = { isSuccess: true; value: T } | { isSuccess: false }

/** Logs a rejection or a timeout of `call`. It never rejects. */
export async function settleServiceCall<T>(
  operation: string,
  call: Promise<T>,
  clock: Clock
): Promise<CallResult<T>> {
  try {
    return { isSuccess: true, value: await applyTimeout(call, SERVICE_TIMEOUT_MS, clock) }
  } catch (error) {
    logError(operation, error)
    return { isSuccess: false }
  }
}
