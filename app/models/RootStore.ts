import { autorun, reaction } from "mobx"
import { addDisposer, type Instance, types } from "mobx-state-tree"

import type { LockState } from "@/services/lock/LockService"
import type { Services } from "@/services/Services"

import { AppearanceStoreModel } from "./AppearanceStore"
import { AttemptStoreModel } from "./AttemptStore"
import { CameraStoreModel } from "./CameraStore"
import { CaptureStoreModel } from "./CaptureStore"
import { GestureStoreModel } from "./GestureStore"
import { type Environment, getEnvironment } from "./helpers/environment"
import { IntruderLogStoreModel } from "./IntruderLogStore"
import { IntruderSettingsStoreModel } from "./IntruderSettingsStore"
import { LockStoreModel } from "./LockStore"
import { MailAccountStoreModel } from "./MailAccountStore"
import { MailQueueStoreModel } from "./MailQueueStore"
import { PermissionStoreModel } from "./PermissionStore"
import { Persistence } from "./persistence/Persistence"
import { RecoveryPinStoreModel } from "./RecoveryPinStore"
import { SettingsStoreModel } from "./SettingsStore"
import { SoundStoreModel } from "./SoundStore"
import { StorageStatusStoreModel } from "./StorageStatusStore"
import { TimePinStoreModel } from "./TimePinStore"
import { UnlockStoreModel } from "./UnlockStore"
import { WallpaperSearchStoreModel } from "./WallpaperSearchStore"
import { WallpaperStoreModel } from "./WallpaperStore"

type LoadStatus = "loading" | "ready" | "failed"

const RootModel = types
  .model("RootStore", {
    appearanceStore: types.optional(AppearanceStoreModel, {}),
    attemptStore: types.optional(AttemptStoreModel, {}),
    cameraStore: types.optional(CameraStoreModel, {}),
    captureStore: types.optional(CaptureStoreModel, {}),
    gestureStore: types.optional(GestureStoreModel, {}),
    intruderLogStore: types.optional(IntruderLogStoreModel, {}),
    intruderSettingsStore: types.optional(IntruderSettingsStoreModel, {}),
    lockStore: types.optional(LockStoreModel, {}),
    mailAccountStore: types.optional(MailAccountStoreModel, {}),
    mailQueueStore: types.optional(MailQueueStoreModel, {}),
    permissionStore: types.optional(PermissionStoreModel, {}),
    recoveryPinStore: types.optional(RecoveryPinStoreModel, {}),
    settingsStore: types.optional(SettingsStoreModel, {}),
    soundStore: types.optional(SoundStoreModel, {}),
    storageStatusStore: types.optional(StorageStatusStoreModel, {}),
    timePinStore: types.optional(TimePinStoreModel, {}),
    unlockStore: types.optional(UnlockStoreModel, {}),
    wallpaperSearchStore: types.optional(WallpaperSearchStoreModel, {}),
    wallpaperStore: types.optional(WallpaperStoreModel, {}),
  })
  .volatile(() => ({
    /** "ready" means that the lock accepts input. The intruder log may still be loading. */
    loadStatus: "loading" as LoadStatus,
  }))
  .actions((self) => ({
    setLoadStatus(loadStatus: LoadStatus): void {
      self.loadStatus = loadStatus
    },
    handleLockStateChange(state: LockState): void {
      const hasLockIdChanged = state.lockId !== self.lockStore.lockId
      self.lockStore.setLockState(state)
      if (self.loadStatus !== "ready") return
      if (hasLockIdChanged && self.lockStore.isLocked) {
        self.unlockStore.setPhase({ name: "input" })
        void self.soundStore.playEventSound("lock")
      }
      // The native overlay's keypad can unlock too.
      if (hasLockIdChanged && !self.lockStore.isLocked) self.attemptStore.resetFailures()
      self.attemptStore.refreshLockout()
      void self.attemptStore.importFallbackFailures()
    },
  }))
  .actions((self) => {
    const { lock, network, permissions, persistence } = getEnvironment(self)

    async function loadNativeState(): Promise<void> {
      await Promise.all([
        lock.getLockState().then(self.lockStore.setLockState),
        self.recoveryPinStore.loadRecord(),
        self.permissionStore.refreshGrants(),
      ])
    }

    async function loadLockData(): Promise<void> {
      await Promise.all([
        persistence.bindStore("settings", self.settingsStore),
        persistence.bindStore("timePassword", self.timePinStore),
        persistence.bindStore("attempts", self.attemptStore),
        persistence.bindStore("appearance", self.appearanceStore),
        persistence.bindStore("intruderSettings", self.intruderSettingsStore),
        persistence.bindStore("capture", self.captureStore),
        self.gestureStore.loadGestures(),
      ])
      // The next failure may join this event, so it cannot wait for the rest of the log.
      const { openEventId } = self.captureStore
      if (openEventId) await self.intruderLogStore.loadEvent(openEventId)
      self.attemptStore.refreshLockout()
      await self.attemptStore.importFallbackFailures()
    }

    function addListeners(): void {
      const { processQueue } = self.mailQueueStore
      const disposers = [
        permissions.addChangeListener(self.permissionStore.refreshGrants),
        network.addReconnectListener(processQueue),
        reaction(() => self.intruderSettingsStore.emailEnabled, processQueue),
        autorun(() => lock.setPortraitLocked(self.settingsStore.orientationLock)),
      ]
      disposers.forEach((disposer) => addDisposer(self, disposer))
    }

    /** Loads what the lock needs first, then the rest. It can be called again after "failed". */
    async function loadStores(): Promise<void> {
      self.setLoadStatus("loading")
      try {
        await loadNativeState()
      } catch (error) {
        console.error(error)
        self.setLoadStatus("failed")
        return
      }
      await loadLockData()
      addListeners()
      self.setLoadStatus("ready")
      await Promise.all([
        persistence.reader.loadQuarantinedKeys(),
        self.intruderLogStore.loadEvents(),
        self.mailAccountStore.loadAccount(),
      ])
      void self.mailQueueStore.processQueue()
    }

    function afterCreate(): void {
      addDisposer(self, lock.addStateListener(self.handleLockStateChange))
    }

    return { afterCreate, loadStores }
  })

export type RootStore = Instance<typeof RootModel>

export function createRootStore(services: Services): RootStore {
  const environment: Environment = { ...services, persistence: new Persistence(services.storage) }
  return RootModel.create({}, environment)
}
