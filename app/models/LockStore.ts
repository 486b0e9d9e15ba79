import { getRoot, type Instance, types } from "mobx-state-tree"

import { getUnlockMethods, type UnlockMethod, type UnlockMode } from "@core/unlock/unlockMode"
import type { LockState } from "@/services/lock/LockService"
import { LOCK_PERMISSIONS } from "@/services/permissions/PermissionService"

import type { GestureStore } from "./GestureStore"
import { getEnvironment } from "./helpers/environment"
import type { PermissionStore } from "./PermissionStore"
import type { RecoveryPinStore } from "./RecoveryPinStore"
import type { SettingsStore } from "./SettingsStore"
import type { TimePinStore } from "./TimePinStore"

/** What the lock needs before it can be enabled, in the order that the owner is asked for it. */
export const LOCK_REQUIREMENTS = ["recoveryPin", "unlockMethod", ...LOCK_PERMISSIONS] as const
export type LockRequirement = (typeof LOCK_REQUIREMENTS)[number]

type Dependencies = {
  gestureStore: GestureStore
  permissionStore: PermissionStore
  recoveryPinStore: RecoveryPinStore
  settingsStore: SettingsStore
  timePinStore: TimePinStore
}

/** Mirrors the native lock state, and keeps an enabled lock supplied with a working method. */
export const LockStoreModel = types
  .model("LockStore")
  .volatile(() => ({
    isEnabled: false,
    isScreenOn: true,
    lockId: null as number | null,
    /** The last non-null `lockId`. The lock screen outlives its lock by the unlock animation. */
    latestLockId: null as number | null,
  }))
  .views((self) => {
    const root = getRoot<Dependencies>(self)

    function isMethodConfigured(method: UnlockMethod): boolean {
      if (method === "gesture") return root.gestureStore.gestures.length > 0
      return root.timePinStore.config !== null
    }

    return {
      get isLocked(): boolean {
        return self.lockId !== null
      },
      /** The methods that unlock now, apart from the recovery PIN. */
      get activeMethods(): UnlockMethod[] {
        // Unreadable settings start from defaults, whose mode may be one that the owner retired.
        if (!root.settingsStore.isOnboardingComplete) return []
        return getUnlockMethods(root.settingsStore.unlockMode).filter(isMethodConfigured)
      },
      get missingRequirements(): LockRequirement[] {
        return LOCK_REQUIREMENTS.filter((requirement) => {
          if (requirement === "recoveryPin") return !root.recoveryPinStore.isPinSet
          if (requirement === "unlockMethod") return this.activeMethods.length === 0
          return !root.permissionStore.isGranted(requirement)
        })
      },
      /** Without its last gesture the lock continues with the time PIN, or else is disabled. */
      get gestureDeletionEffect(): "none" | "switchToTimePin" | "disableLock" {
        const isLastGesture = root.gestureStore.gestures.length === 1
        if (!isLastGesture || !this.activeMethods.includes("gesture")) return "none"
        return this.activeMethods.includes("timePin") ? "switchToTimePin" : "disableLock"
      },
      findUnconfiguredMethod(mode: UnlockMode): UnlockMethod | undefined {
        return getUnlockMethods(mode).find((method) => !isMethodConfigured(method))
      },
    }
  })
  .actions((self) => ({
    setLockState({ isEnabled, isScreenOn, lockId }: LockState): void {
      self.isEnabled = isEnabled
      self.isScreenOn = isScreenOn
      self.lockId = lockId
      self.latestLockId = lockId ?? self.latestLockId
    },
  }))
  .actions((self) => {
    const { gestureStore, settingsStore } = getRoot<Dependencies>(self)
    const { lock } = getEnvironment(self)

    /** Rejects when a requirement is missing or the native side refuses the change. */
    async function setEnabled(isEnabled: boolean): Promise<void> {
      if (isEnabled && self.missingRequirements.length > 0) {
        throw new Error(`missingRequirements must be empty, received ${self.missingRequirements}`)
      }
      self.setLockState(await lock.setEnabled(isEnabled))
      if (self.isEnabled !== isEnabled) throw new Error(`The lock refused isEnabled ${isEnabled}`)
    }

    async function deleteGesture(id: string): Promise<void> {
      if (!gestureStore.findGesture(id)) return
      const effect = self.gestureDeletionEffect
      if (effect === "switchToTimePin") settingsStore.setUnlockMode("timePin")
      if (effect === "disableLock") await setEnabled(false)
      gestureStore.removeGesture(id)
    }

    return { setEnabled, deleteGesture }
  })

export type LockStore = Instance<typeof LockStoreModel>
