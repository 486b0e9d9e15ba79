import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from "react-native"

export type NativeLockStatus = {
  isEnabled: boolean
  /** Identifies the current lock. It is null while the phone is unlocked. */
  lockId: number | null
  isScreenOn: boolean
}

/** `lockDelayMs` is 0, 5000, 30000 or 60000. */
export type NativeLockOptions = {
  isPhoneAppAllowed: boolean
  isFingerprintEnabled: boolean
  lockDelayMs: number
}

/** `hash` is PBKDF2-HMAC-SHA256 of the PIN, 32 bytes. `hash` and `salt` are lowercase hex. */
export type NativeRecoveryPin = {
  hash: string
  salt: string
  iterationCount: number
  pinLength: number
}

/** A PIN that was submitted on the overlay's keypad. `id` is never reused. */
export type NativeFallbackAttempt = {
  id: string
  isAccepted: boolean
  epochMs: number
  bootCount: number
  elapsedMs: number
}

export type NativeAttemptLog = {
  /** The count and the lockout that were last reported, continued by `fallbackAttempts`. */
  failedCount: number
  lockoutRemainingMs: number
  /** The attempts on the overlay's keypad that have not been removed, oldest first. */
  fallbackAttempts: NativeFallbackAttempt[]
}

export interface Spec extends TurboModule {
  getLockStatus(): Promise<NativeLockStatus>
  /** Resolves with the resulting status, which is unchanged when the state machine refuses. */
  setEnabled(isEnabled: boolean): Promise<NativeLockStatus>
  requestLock(): void
  /** The lock screen is laid out and accepts input for `lockId`. */
  reportContentReady(lockId: number): void
  reportAuthentication(lockId: number): void
  /** Whether the app shows through LockActivity. Android 10 and a secure keyguard prevent that. */
  isLockTranslucent(): Promise<boolean>
  /** The lock screen cannot render. The overlay then offers its recovery keypad. */
  reportJavaScriptFailure(): void
  /** Finishes LockActivity after authentication, and starts MainActivity if requested. */
  requestDismiss(shouldOpenSettings: boolean): void
  /** `shortcut` is "call" or "alarm". */
  openShortcut(shortcut: string): void
  setPortraitLocked(isPortraitLocked: boolean): void
  getLockOptions(): Promise<NativeLockOptions>
  /** Rejects while the phone is locked, and when `options` were not written to disk. */
  setLockOptions(options: NativeLockOptions): Promise<void>
  /** Resolves with "available", "noSensor", "notEnrolled" or "unavailable". */
  getFingerprintAvailability(): Promise<string>
  /**
   * Shows Android's prompt, and resolves with "accepted", "cancelled", "lockedOut" or "unavailable".
   * A screen-off, the end of the lock, a second request and a 60 s timeout each cancel it. It does
   * not unlock: the caller follows "accepted" with reportAuthentication.
   */
  requestFingerprint(lockId: number): Promise<string>
  getRecoveryPin(): Promise<NativeRecoveryPin | null>
  /** Rejects when the record was not written to disk. */
  setRecoveryPin(recoveryPin: NativeRecoveryPin): Promise<void>
  /** Hashes `pin` off the JavaScript and main threads. The caller counts the attempt. */
  verifyRecoveryPin(pin: string): Promise<boolean>
  /** The overlay's keypad continues from this count, and refuses input during this lockout. */
  reportFailedCount(failedCount: number, lockoutRemainingMs: number): void
  getAttemptLog(): Promise<NativeAttemptLog>
  /** Removes the attempt with `lastId` and every earlier one. An unknown id removes none. */
  removeFallbackAttempts(lastId: string): Promise<void>
  readonly onLockStatusChanged: CodegenTypes.EventEmitter<NativeLockStatus>
  readonly onFallbackAttemptAdded: CodegenTypes.EventEmitter<void>
}

export default TurboModuleRegistry.getEnforcing<Spec>("ParaphLock")
