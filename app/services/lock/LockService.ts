import type { RecoveryPinRecord } from "@core/recoveryPin/recoveryPin"

export type LockState = {
  isEnabled: boolean
  /** Identifies the current lock. It is null while the phone is unlocked. */
  lockId: number | null
  isScreenOn: boolean
}

export type Shortcut = "call" | "alarm"

/** The Kotlin side, which decides when the lock is on screen. specs/NativeLock.ts has the details. */
export interface LockService {
  getLockState(): Promise<LockState>
  /** Returns a function that removes `listener`. */
  addStateListener(listener: (state: LockState) => void): () => void
  setEnabled(isEnabled: boolean): Promise<LockState>
  requestLock(): void
  reportContentReady(lockId: number): void
  reportAuthentication(lockId: number): void
  reportJavaScriptFailure(): void
  requestDismiss(options: { shouldOpenSettings: boolean }): void
  openShortcut(shortcut: Shortcut): void
  setPortraitLocked(isPortraitLocked: boolean): void
  getRecoveryPin(): Promise<RecoveryPinRecord | null>
  setRecoveryPin(record: RecoveryPinRecord): Promise<void>
  getFallbackFailures(): Promise<number[]>
  removeFallbackFailures(count: number): Promise<void>
}
