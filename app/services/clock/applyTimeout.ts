import type { Clock } from "./Clock"

export class TimeoutError extends Error {
  constructor(timeoutMs: number) {
    super(`The operation did not settle within timeoutMs ${timeoutMs}`)
    this.name = "TimeoutError"
  }
}

/** Settles like `operation`, or rejects with TimeoutError. It does not cancel `operation`. */
export function applyTimeout<T>(
  operation: Promise<T>,
  timeoutMs: number,
  clock: Clock
): Promise<T> {
  const timeout = clock.waitFor(timeoutMs).then(() => Promise.reject(new TimeoutError(timeoutMs)))
  return Promise.race([operation, timeout])
}
