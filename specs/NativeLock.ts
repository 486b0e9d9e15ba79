import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from "react-native"

export type NativeLockState = {
  isEnabled: boolean
  /** Identifies the current lock. It is null while the phone is unlocked. */
  lockId: number | null
  isScreenOn: boolean
}

/** `hash` is PBKDF2-HMAC-SHA256 of the PIN, 32 bytes. `hash` and `salt` are lowercase hex. */
export type NativeRecoveryPin = {
  hash: string
  salt: string
  iterationCount: number
  pinLength: number
}

export interface Spec extends TurboModule {
  getLockState(): Promise<NativeLockState>
  /** Resolves with the resulting state, which is unchanged when the state machine refuses. */
  setEnabled(isEnabled: boolean): Promise<NativeLockState>
  requestLock(): void
  /** The lock screen is laid out and accepts input for `lockId`. */
  reportContentReady(lockId: number): void
  reportAuthentication(lockId: number): void
  /** The lock screen cannot render. The overlay then offers its recovery keypad. */
  reportJavaScriptFailure(): void
  /** Finishes LockActivity after authentication, and starts MainActivity if requested. */
  requestDismiss(shouldOpenSettings: boolean): void
  /** `shortcut` is "call" or "alarm". */
  openShortcut(shortcut: string): void
  setPortraitLocked(isPortraitLocked: boolean): void
  getRecoveryPin(): Promise<NativeRecoveryPin | null>
  /** Rejects when the record was not written to disk. */
  setRecoveryPin(recoveryPin: NativeRecoveryPin): Promise<void>
  /** Epoch milliseconds of each wrong PIN on the overlay's keypad, oldest first. */
  getFallbackFailures(): Promise<number[]>
  /** Removes the oldest `count` entries that getFallbackFailures returned. */
  removeFallbackFailures(count: number): Promise<void>
  readonly onLockStateChanged: CodegenTypes.EventEmitter<NativeLockState>
}

export default TurboModuleRegistry.getEnforcing<Spec>("ParaphLock")
