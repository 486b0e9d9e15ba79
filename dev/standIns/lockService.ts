import { compareShallow, reaction } from "mobx"

import type { LockService, LockState } from "@/services/lock/LockService"

import { type Device, engageLock, updateDevice } from "../device"

export function createLockService(device: Device): LockService {
  function readLockState(): LockState {
    const { isLockEnabled, isLocked, lockCount, isScreenOn } = device
    return { isEnabled: isLockEnabled, lockId: isLocked ? lockCount : null, isScreenOn }
  }

  return {
    getLockState: async () => readLockState(),
    addStateListener: (listener) => reaction(readLockState, listener, { equals: compareShallow }),
    async setEnabled(isLockEnabled) {
      updateDevice(device, { isLockEnabled })
      return readLockState()
    },
    requestLock: () => engageLock(device),
    reportContentReady: () => undefined,
    reportAuthentication: () => updateDevice(device, { isLocked: false }),
    reportJavaScriptFailure: () => undefined,
    requestDismiss: () => updateDevice(device, { isLockVisible: device.isLocked }),
    openShortcut: (openShortcut) => updateDevice(device, { openShortcut }),
    setPortraitLocked: (isPortraitLocked) => updateDevice(device, { isPortraitLocked }),
    getRecoveryPin: async () => device.recoveryPin,
    setRecoveryPin: async (recoveryPin) => updateDevice(device, { recoveryPin }),
    getFallbackFailures: async () => [...device.fallbackFailures],
    removeFallbackFailures: async (count) =>
      updateDevice(device, { fallbackFailures: device.fallbackFailures.slice(count) }),
  }
}
