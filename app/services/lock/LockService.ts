import type { RecoveryPinRecord } from "@core/recoveryPin/recoveryPin"
import type { AttemptLog } from "@core/unlock/attempt"
import type {
  FingerprintAvailability,
  FingerprintResult,
  LockOptions,
} from "@core/unlock/lockOptions"
import type { LockStatus, Shortcut } from "@core/unlock/lockStatus"

/** The Kotlin side, which decides when the lock is on screen. specs/NativeLock.ts has the details. */
export interface LockService {
  getLockStatus(): Promise<LockStatus>
  /** Returns a function that removes `listener`. */
  addStatusListener(listener: (status: LockStatus) => void): () => void
  setEnabled(isEnabled: boolean): Promise<LockStatus>
  requestLock(): void
  reportContentReady(lockId: number): void
  reportAuthentication(lockId: number): void
  isLockTranslucent(): Promise<boolean>
  reportJavaScriptFailure(): void
  requestDismiss(options: { shouldOpenSettings: boolean }): void
  openShortcut(shortcut: Shortcut): void
  setPortraitLocked(isPortraitLocked: boolean): void
  getLockOptions(): Promise<LockOptions>
  setLockOptions(options: LockOptions): Promise<void>
  getFingerprintAvailability(): Promise<FingerprintAvailability>
  requestFingerprint(lockId: number): Promise<FingerprintResult>
  getRecoveryPin(): Promise<RecoveryPinRecord | null>
  setRecoveryPin(record: RecoveryPinRecord): Promise<void>
  verifyRecoveryPin(pin: string): Promise<boolean>
  reportFailedCount(failedCount: number, lockoutRemainingMs: number): void
  getAttemptLog(): Promise<AttemptLog>
  removeFallbackAttempts(lastId: string): Promise<void>
  /** Returns a function that removes `listener`. */
  addFallbackAttemptListener(listener: () => void): () => void
}
