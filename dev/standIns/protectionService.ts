import { reaction, toJS } from "mobx"

import type { SystemStatus } from "@core/protection/checks"
import type { ProtectionService } from "@/services/protection/ProtectionService"

import { type Device, getDeviceInstant, updateDevice } from "../device"
import { simulateBehavior } from "./simulateBehavior"

export function updateSystemStatus(device: Device, changes: Partial<SystemStatus>): void {
  updateDevice(device, { systemStatus: { ...device.systemStatus, ...changes } })
}

export function createProtectionService(device: Device): ProtectionService {
  let wasUnlockedAtScreenOff = false

  function recordLockTest(): void {
    const finishedAtMs = getDeviceInstant(device).epochMs
    updateSystemStatus(device, { lockTest: { isPassed: true, finishedAtMs } })
  }

  reaction(
    () => ({ isScreenOn: device.isScreenOn, isLocked: device.isLocked }),
    ({ isScreenOn, isLocked }, previous) => {
      if (isScreenOn === previous.isScreenOn) return
      if (!isScreenOn) wasUnlockedAtScreenOff = !previous.isLocked
      else if (isLocked && wasUnlockedAtScreenOff) recordLockTest()
    }
  )

  return {
    async getSystemStatus() {
      await simulateBehavior(device, "protection")
      const status = toJS(device.systemStatus)
      return { ...status, isServiceBound: status.isServiceBound && device.grants.accessibility }
    },
    addChangeListener: (listener) =>
      reaction(
        () => [
          device.systemStatus,
          device.grants,
          device.fingerprintAvailability,
          device.behaviors,
        ],
        listener
      ),
  }
}
