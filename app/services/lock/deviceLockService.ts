import NativeLock from "@specs/NativeLock"

import type { LockService } from "./LockService"

export const deviceLockService: LockService = {
  getLockState: () => NativeLock.getLockState(),
  addStateListener(listener) {
    const subscription = NativeLock.onLockStateChanged(listener)
    return () => subscription.remove()
  },
  setEnabled: (isEnabled) => NativeLock.setEnabled(isEnabled),
  requestLock: () => NativeLock.requestLock(),
  reportContentReady: (lockId) => NativeLock.reportContentReady(lockId),
  reportAuthentication: (lockId) => NativeLock.reportAuthentication(lockId),
  reportJavaScriptFailure: () => NativeLock.reportJavaScriptFailure(),
  requestDismiss: ({ shouldOpenSettings }) => NativeLock.requestDismiss(shouldOpenSettings),
  openShortcut: (shortcut) => NativeLock.openShortcut(shortcut),
  setPortraitLocked: (isPortraitLocked) => NativeLock.setPortraitLocked(isPortraitLocked),
  getRecoveryPin: () => NativeLock.getRecoveryPin(),
  setRecoveryPin: (record) => NativeLock.setRecoveryPin(record),
  getFallbackFailures: () => NativeLock.getFallbackFailures(),
  removeFallbackFailures: (count) => NativeLock.removeFallbackFailures(count),
}
