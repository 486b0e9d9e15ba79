import { getEnv, type Instance, types } from "mobx-state-tree"
import pLimit from "p-limit"

import type { LockStatus } from "@core/unlock/lockStatus"
import { getUnlockMethods, type UnlockMethod, type UnlockMode } from "@core/unlock/unlockMode"
import { LOCK_PERMISSIONS } from "@/services/permissions/PermissionService"

import type { Environment } from "../environment"
import type { StoredValue } from "../persistence/StoredValue"
import type { GestureStore } from "./GestureStore"
import type { LockSettings, TimePinSettings } from "./lockSettings"
import type { PermissionStore } from "./PermissionStore"
import type { RecoveryPinStore } from "./RecoveryPinStore"

/** What the lock needs before it can be enabled, in the order that the owner is asked for it. */
export const LOCK_REQUIREMENTS = ["recoveryPin", "unlockMethod", ...LOCK_PERMISSIONS] as const
export type LockRequirement = (typeof LOCK_REQUIREMENTS)[number]

type Dependencies = Environment & {
  gestureStore: GestureStore
  permissionStore: PermissionStore
  recoveryPinStore: RecoveryPinStore
  lockSettings: StoredValue<LockSettings>
  timePinSettings: StoredValue<TimePinSettings>
}

/** Mirrors the native lock status, and keeps an enabled lock supplied with a working method. */
const LockModel = types
  .model("LockStore")
  .volatile(() => ({
    status: { isEnabled: false, lockId: null, isScreenOn: true } as LockStatus,
    /** The last non-null `lockId`. The lock screen outlives its lock by the unlock animation. */
    latestLockId: null as number | null,
  }))
  .views((self) => {
    const { gestureStore, lockSettings, permissionStore, recoveryPinStore, timePinSettings } =
      getEnv<Dependencies>(self)

    function isMethodConfigured(method: UnlockMethod): boolean {
      if (method === "gesture") return gestureStore.gestures.length > 0
      return timePinSettings.value.config !== null
    }

    return {
      get isEnabled(): boolean {
        return self.status.isEnabled
      },
      get isScreenOn(): boolean {
        return self.status.isScreenOn
      },
      get isLocked(): boolean {
        return self.status.lockId !== null
      },
      /** The methods that unlock now, apart from the recovery PIN. */
      get activeMethods(): UnlockMethod[] {
        // Unreadable settings start from defaults, whose mode may be one that the owner retired.
        if (!lockSettings.value.isOnboardingComplete) return []
        return getUnlockMethods(lockSettings.value.unlockMode).filter(isMethodConfigured)
      },
      get missingRequirements(): LockRequirement[] {
        return LOCK_REQUIREMENTS.filter((requirement) => {
          if (requirement === "recoveryPin") return !recoveryPinStore.isPinSet
          if (requirement === "unlockMethod") return this.activeMethods.length === 0
          return !permissionStore.isGranted(requirement)
        })
      },
      /** Without its last gesture the lock continues with the time PIN, or else is disabled. */
      get gestureDeletionEffect(): "none" | "switchToTimePin" | "disableLock" {
        const isLastGesture = gestureStore.gestures.length === 1
        if (!isLastGesture || !this.activeMethods.includes("gesture")) return "none"
        return this.activeMethods.includes("timePin") ? "switchToTimePin" : "disableLock"
      },
      findUnconfiguredMethod(mode: UnlockMode): UnlockMethod | undefined {
        return getUnlockMethods(mode).find((method) => !isMethodConfigured(method))
      },
    }
  })
  .actions((self) => ({
    setStatus(status: LockStatus): void {
      self.status = status
      self.latestLockId = status.lockId ?? self.latestLockId
    },
  }))
  .actions((self) => {
    const { gestureStore, lockSettings, lock } = getEnv<Dependencies>(self)
    const runExclusively = pLimit(1)

    /** A status event that arrives during the read is at least as recent, so it is kept. */
    async function loadStatus(): Promise<void> {
      const previousStatus = self.status
      const status = await lock.getLockStatus()
      if (self.status === previousStatus) self.setStatus(status)
    }

    /** Rejects when a requirement is missing or the native side refuses the change. */
    async function setEnabled(isEnabled: boolean): Promise<void> {
      if (isEnabled && self.missingRequirements.length > 0) {
        throw new Error(`missingRequirements must be empty, received ${self.missingRequirements}`)
      }
      self.setStatus(await lock.setEnabled(isEnabled))
      if (self.isEnabled !== isEnabled) throw new Error(`The lock refused isEnabled ${isEnabled}`)
    }

    /** Rejects, and leaves the lock as it is, when the deletion cannot be stored. */
    function deleteGesture(id: string): Promise<void> {
      // Of two overlapping deletions, neither would find that it deletes the last gesture.
      return runExclusively(async () => {
        if (!gestureStore.findGesture(id)) return

        const effect = self.gestureDeletionEffect
        await gestureStore.removeGesture(id)
        if (effect === "switchToTimePin") lockSettings.updateValue({ unlockMode: "timePin" })
        if (effect === "disableLock") await setEnabled(false)
      })
    }

    function afterCreate(): void {
      lock.addStatusListener(self.setStatus)
    }

    return { afterCreate, loadStatus, setEnabled, deleteGesture }
  })

export type LockStore = Instance<typeof LockModel>

export function createLockStore(dependencies: Dependencies): LockStore {
  return LockModel.create({}, dependencies)
}
