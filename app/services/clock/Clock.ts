export interface Clock {
  /** Returns the device time in epoch milliseconds. */
  getTime(): number
  /** Resolves after `durationMs`, also in the background, where React Native stops setTimeout. */
  waitFor(durationMs: number): Promise<void>
}
