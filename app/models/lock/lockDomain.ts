import { autorun } from "mobx"

import type { Environment } from "../environment"
import type { StoredValue } from "../persistence/StoredValue"
import { createGestureStore, type GestureStore } from "./GestureStore"
import { createLockOptionsStore, type LockOptionsStore } from "./LockOptionsStore"
import {
  DEFAULT_LOCK_SETTINGS,
  DEFAULT_TIME_PIN_SETTINGS,
  type LockSettings,
  type TimePinSettings,
} from "./lockSettings"
import { createLockStore, type LockStore } from "./LockStore"
import { createPermissionStore, type PermissionStore } from "./PermissionStore"
import { createProtectionStore, type ProtectionStore } from "./ProtectionStore"
import { createRecoveryPinStore, type RecoveryPinStore } from "./RecoveryPinStore"
import { createUnlockStore, type UnlockCallbacks, type UnlockStore } from "./UnlockStore"

export type LockDomain = {
  lockSettings: StoredValue<LockSettings>
  timePinSettings: StoredValue<TimePinSettings>
  gestureStore: GestureStore
  recoveryPinStore: RecoveryPinStore
  permissionStore: PermissionStore
  protectionStore: ProtectionStore
  lockOptionsStore: LockOptionsStore
  lockStore: LockStore
  unlockStore: UnlockStore
  /** Loads the secrets, the count and the native status. Rejects if a native call does. */
  loadUnlockData(): Promise<void>
}

export function createLockDomain(environment: Environment, callbacks: UnlockCallbacks): LockDomain {
  const { lock, persistence } = environment
  const lockSettings = persistence.openValue("settings", DEFAULT_LOCK_SETTINGS)
  const timePinSettings = persistence.openValue("timePin", DEFAULT_TIME_PIN_SETTINGS)
  const gestureStore = createGestureStore(environment)
  const recoveryPinStore = createRecoveryPinStore(environment)
  const permissionStore = createPermissionStore(environment)
  const lockOptionsStore = createLockOptionsStore(environment)
  const secrets = { timePinSettings, gestureStore, recoveryPinStore }
  const lockStore = createLockStore({ ...environment, ...secrets, lockSettings, permissionStore })
  const protectionStore = createProtectionStore({
    ...environment,
    lockSettings,
    lockStore,
    permissionStore,
  })
  const unlockStore = createUnlockStore({
    ...environment,
    ...secrets,
    lockOptionsStore,
    lockStore,
    callbacks,
  })

  autorun(() => {
    if (lockSettings.isLoaded) lock.setPortraitLocked(lockSettings.value.orientationLock)
  })

  async function loadUnlockData(): Promise<void> {
    await Promise.all([
      lockSettings.loadValue(),
      timePinSettings.loadValue(),
      gestureStore.loadGestures(),
      recoveryPinStore.loadRecord(),
      lockStore.loadStatus().then(unlockStore.startMachine),
    ])
  }

  return {
    ...secrets,
    lockSettings,
    permissionStore,
    protectionStore,
    lockOptionsStore,
    lockStore,
    unlockStore,
    loadUnlockData,
  }
}
