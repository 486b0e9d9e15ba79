import { autorun, compareShallow, reaction, toJS, when } from "mobx"

import { computePinHash } from "@core/recoveryPin/recoveryPin"
import { computeRemainingMs, createDeadline } from "@core/time/deadline"
import type { AttemptLog } from "@core/unlock/attempt"
import type { FingerprintResult } from "@core/unlock/lockOptions"
import type { LockStatus } from "@core/unlock/lockStatus"
import type { LockService } from "@/services/lock/LockService"
import { LOCK_PERMISSIONS } from "@/services/permissions/PermissionService"

import { type Device, engageLock, getDeviceInstant, updateDevice } from "../device"
import { simulateBehavior } from "./simulateBehavior"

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

  function readAttemptLog(): AttemptLog {
    const { fallbackAttempts, reportedFailedCount, reportedLockout: lockout } = device
    return {
      failedCount: fallbackAttempts.some(({ isAccepted }) => isAccepted) ? 0 : reportedFailedCount,
      lockoutRemainingMs: lockout ? computeRemainingMs(lockout, getDeviceInstant(device)) : 0,
      fallbackAttempts: toJS(fallbackAttempts),
    }
  }

  function isLockedOut(): boolean {
    return readAttemptLog().lockoutRemainingMs > 0
  }

  async function requestFingerprint(lockId: number): Promise<FingerprintResult> {
    const isUsable =
      device.lockOptions.isFingerprintEnabled && device.fingerprintAvailability === "available"
    if (!isUsable || lockId !== readLockStatus().lockId) return "unavailable"
    if (isLockedOut()) return "lockedOut"

    const isCancelled = (): boolean => !device.isScreenOn || lockId !== readLockStatus().lockId
    await when(() => isCancelled() || device.fingerprintResult !== "pending")
    if (isCancelled() || device.fingerprintResult === "pending") return "cancelled"
    return isLockedOut() ? "lockedOut" : device.fingerprintResult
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
        if (lockId !== device.lockCount || !device.isScreenOn) return
        updateDevice(device, { isLocked: false })
      }),
    isLockTranslucent: async () => true,
    reportJavaScriptFailure: () => undefined,
    requestDismiss: () =>
      runAsynchronously(() => updateDevice(device, { isLockVisible: device.isLocked })),
    openShortcut: (openShortcut) => runAsynchronously(() => updateDevice(device, { openShortcut })),
    setPortraitLocked: (isPortraitLocked) =>
      runAsynchronously(() => updateDevice(device, { isPortraitLocked })),
    getLockOptions: async () => toJS(device.lockOptions),
    async setLockOptions(lockOptions) {
      if (device.isLocked) throw new Error("options cannot change while the phone is locked")
      await simulateBehavior(device, "storage")
      updateDevice(device, { lockOptions })
    },
    getFingerprintAvailability: async () => device.fingerprintAvailability,
    requestFingerprint,
    getRecoveryPin: async () => device.recoveryPin,
    async setRecoveryPin(recoveryPin) {
      await simulateBehavior(device, "storage")
      updateDevice(device, { recoveryPin })
    },
    async verifyRecoveryPin(pin) {
      const record = device.recoveryPin
      return (
        record !== null && computePinHash(pin, record.salt, record.iterationCount) === record.hash
      )
    },
    reportFailedCount: (reportedFailedCount, lockoutRemainingMs) =>
      runAsynchronously(() => {
        const reportedLockout = createDeadline(getDeviceInstant(device), lockoutRemainingMs)
        updateDevice(device, { reportedFailedCount, reportedLockout })
      }),
    getAttemptLog: async () => readAttemptLog(),
    async removeFallbackAttempts(lastId) {
      const lastIndex = device.fallbackAttempts.findIndex(({ id }) => id === lastId)
      updateDevice(device, { fallbackAttempts: device.fallbackAttempts.slice(lastIndex + 1) })
    },
    addFallbackAttemptListener: (listener) =>
      reaction(
        () => device.fallbackAttempts.at(-1)?.id,
        (lastId) => lastId && runAsynchronously(listener)
      ),
  }
}
