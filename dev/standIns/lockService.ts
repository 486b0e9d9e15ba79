import { autorun, compareShallow, reaction, toJS } from "mobx"

import { computePinHash } from "@core/recoveryPin/recoveryPin"
import type { LockStatus } from "@core/unlock/lockStatus"
import type { LockService } from "@/services/lock/LockService"
import { LOCK_PERMISSIONS } from "@/services/permissions/PermissionService"

import { type Device, engageLock, updateDevice } from "../device"

/** Kotlin runs on another thread, so no call and no event takes effect synchronously. */
function runAsynchronously(action: () => void): void {
  void Promise.resolve().then(action)
}

export function createLockService(device: Device): LockService {
  function readLockStatus(): LockStatus {
    const { isLockEnabled, isLocked, lockCount, isScreenOn } = device
    return { isEnabled: isLockEnabled, lockId: isLocked ? lockCount : null, isScreenOn }
  }

  function hasPermissions(): boolean {
    return LOCK_PERMISSIONS.every((permission) => device.grants[permission])
  }

  // A revoked permission turns the lock off, after the next unlock if it is engaged.
  autorun(() => {
    if (device.isLockEnabled && !device.isLocked && !hasPermissions()) {
      updateDevice(device, { isLockEnabled: false })
    }
  })

  return {
    getLockStatus: async () => readLockStatus(),
    addStatusListener: (listener) =>
      reaction(readLockStatus, (status) => runAsynchronously(() => listener(status)), {
        equals: compareShallow,
      }),
    async setEnabled(isLockEnabled) {
      const canEnable = hasPermissions() && device.recoveryPin !== null
      if (isLockEnabled ? canEnable : !device.isLocked) updateDevice(device, { isLockEnabled })
      return readLockStatus()
    },
    requestLock: () => runAsynchronously(() => engageLock(device)),
    reportContentReady: () => undefined,
    reportAuthentication: (lockId) =>
      runAsynchronously(() => {
        if (lockId === device.lockCount) updateDevice(device, { isLocked: false })
      }),
    reportJavaScriptFailure: () => undefined,
    requestDismiss: () =>
      runAsynchronously(() => updateDevice(device, { isLockVisible: device.isLocked })),
    openShortcut: (openShortcut) => runAsynchronously(() => updateDevice(device, { openShortcut })),
    setPortraitLocked: (isPortraitLocked) =>
      runAsynchronously(() => updateDevice(device, { isPortraitLocked })),
    getRecoveryPin: async () => device.recoveryPin,
    setRecoveryPin: async (recoveryPin) => updateDevice(device, { recoveryPin }),
    async verifyRecoveryPin(pin) {
      const record = device.recoveryPin
      return (
        record !== null && computePinHash(pin, record.salt, record.iterationCount) === record.hash
      )
    },
    reportFailedCount: () => undefined,
    getFallbackAttempts: async () => toJS(device.fallbackAttempts),
    async removeFallbackAttempts(lastId) {
      const lastIndex = device.fallbackAttempts.findIndex(({ id }) => id === lastId)
      updateDevice(device, { fallbackAttempts: device.fallbackAttempts.slice(lastIndex + 1) })
    },
    addFallbackAttemptListener: (listener) =>
      reaction(
        () => device.fallbackAttempts.at(-1)?.id,
        () => runAsynchronously(listener)
      ),
  }
}
