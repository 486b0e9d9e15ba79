import type {
  FingerprintAvailability,
  FingerprintResult,
  LockOptions,
} from "@core/unlock/lockOptions"
import NativeLock from "@specs/NativeLock"

import type { LockService } from "./LockService"

export const deviceLockService: LockService = {
  getLockStatus: () => NativeLock.getLockStatus(),
  addStatusListener(listener) {
    const subscription = NativeLock.onLockStatusChanged(listener)
    return () => subscription.remove()
  },
  setEnabled: (isEnabled) => NativeLock.setEnabled(isEnabled),
  requestLock: () => NativeLock.requestLock(),
  reportContentReady: (lockId) => NativeLock.reportContentReady(lockId),
  reportAuthentication: (lockId) => NativeLock.reportAuthentication(lockId),
  isLockTranslucent: () => NativeLock.isLockTranslucent(),
  reportJavaScriptFailure: () => NativeLock.reportJavaScriptFailure(),
  requestDismiss: ({ shouldOpenSettings }) => NativeLock.requestDismiss(shouldOpenSettings),
  openShortcut: (shortcut) => NativeLock.openShortcut(shortcut),
  setPortraitLocked: (isPortraitLocked) => NativeLock.setPortraitLocked(isPortraitLocked),
  // Kotlin restricts these results to the values of the narrower types.
  getLockOptions: () => NativeLock.getLockOptions() as Promise<LockOptions>,
  setLockOptions: (options) => NativeLock.setLockOptions(options),
  getFingerprintAvailability: () =>
    NativeLock.getFingerprintAvailability() as Promise<FingerprintAvailability>,
  requestFingerprint: (lockId) =>
    NativeLock.requestFingerprint(lockId) as Promise<FingerprintResult>,
  getRecoveryPin: () => NativeLock.getRecoveryPin(),
  setRecoveryPin: (record) => NativeLock.setRecoveryPin(record),
  verifyRecoveryPin: (pin) => NativeLock.verifyRecoveryPin(pin),
  reportFailedCount: (failedCount, lockoutRemainingMs) =>
    NativeLock.reportFailedCount(failedCount, lockoutRemainingMs),
  getAttemptLog: () => NativeLock.getAttemptLog(),
  removeFallbackAttempts: (lastId) => NativeLock.removeFallbackAttempts(lastId),
  addFallbackAttemptListener(listener) {
    const subscription = NativeLock.onFallbackAttemptAdded(listener)
    return () => subscription.remove()
  },
}
