import type { Instant } from "@core/time/deadline"

export interface Clock {
  /** Returns the device time in epoch milliseconds. */
  getTime(): number
  /** Returns the device time together with the monotonic time, on which durations run. */
  getInstant(): Instant
  /** Resolves after `durationMs`, also in the background, where React Native stops setTimeout. */
  waitFor(durationMs: number): Promise<void>
}
