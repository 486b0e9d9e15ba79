/** Hermes has no Web Crypto. index.ts installs this one function with react-native-get-random-values. */
declare const crypto: {
  getRandomValues<T extends Uint8Array | Uint32Array>(array: T): T
}

/** A monotonic clock in milliseconds, which the worklet runtime provides too. */
declare const performance: { now(): number }
