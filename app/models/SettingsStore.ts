import { type Instance, types } from "mobx-state-tree"

import { UNLOCK_MODES, type UnlockMode } from "@core/unlock/unlockMode"

export const SettingsStoreModel = types
  .model("SettingsStore", {
    isOnboardingComplete: false,
    unlockMode: types.optional(types.enumeration(UNLOCK_MODES), "gesture"),
    orientationLock: false,
    shuffleKeypad: false,
    /** Quarantined keys that the owner has been told about. */
    acknowledgedKeys: types.array(types.string),
  })
  .actions((self) => ({
    completeOnboarding(): void {
      self.isOnboardingComplete = true
    },
    setUnlockMode(unlockMode: UnlockMode): void {
      self.unlockMode = unlockMode
    },
    setOrientationLock(orientationLock: boolean): void {
      self.orientationLock = orientationLock
    },
    setShuffleKeypad(shuffleKeypad: boolean): void {
      self.shuffleKeypad = shuffleKeypad
    },
    setAcknowledgedKeys(keys: string[]): void {
      self.acknowledgedKeys.replace(keys)
    },
  }))

export type SettingsStore = Instance<typeof SettingsStoreModel>
