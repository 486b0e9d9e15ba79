/**
 * Writes to logcat, in release builds too. Only the error's name, code, message and stack are
 * printed, because its other properties can hold a request or a stored value. Neither `operation`
 * nor an error message may contain a PIN, a drawing, a password or a notification.
 */
export function logError(operation: string, error: unknown): void {
  console.error(`${operation} failed: ${formatError(error)}`)
}

/** Logs the rejection of a promise that no caller waits for. The result never rejects. */
export async function logRejection(operation: string, promise: Promise<unknown>): Promise<void> {
  try {
    await promise
  } catch (error) {
    logError(operation, error)
  }
}

type RejectionTracker = {
  enablePromiseRejectionTracker?(options: {
    allRejections: boolean
    onUnhandled(rejectionId: number, error: unknown): void
  }): void
}

/** React Native enables Hermes's tracker only in debug builds, so a release build discards these. */
export function logUnhandledRejections(): void {
  const { HermesInternal: tracker } = globalThis as { HermesInternal?: RejectionTracker }
  tracker?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled: (_rejectionId, error) => logError("A promise with no rejection handler", error),
  })
}

function formatError(error: unknown): string {
  if (typeof error !== "object" || error === null) return `a thrown ${typeof error}`
  const { name, code, message, stack } = error as Partial<Error & { code: string }>
  const summary = [name, code, message].filter(Boolean).join(": ")
  return stack ? `${summary}\n${stack}` : summary
}
