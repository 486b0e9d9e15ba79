import { when } from "mobx"
import { getEnv, type Instance, types } from "mobx-state-tree"

import { logError, logRejection } from "@/utils/logger"

import type { AppearanceDomain } from "./appearance/appearanceDomain"
import type { IntruderDomain } from "./intruder/intruderDomain"
import type { LocaleStore } from "./LocaleStore"
import type { LockDomain } from "./lock/lockDomain"
import type { WidgetsDomain } from "./widgets/widgetsDomain"

type Domains = {
  lock: LockDomain
  intruder: IntruderDomain
  appearance: AppearanceDomain
  widgets: WidgetsDomain
  localeStore: LocaleStore
}
type StartupStatus = "loading" | "ready" | "failed"

const StartupModel = types
  .model("Startup")
  .volatile(() => ({
    /** "ready" means that the lock accepts input. Everything else may still be loading. */
    status: "loading" as StartupStatus,
  }))
  .actions((self) => ({
    setStatus(status: StartupStatus): void {
      self.status = status
    },
  }))
  .actions((self) => {
    const { lock, intruder, appearance, widgets, localeStore } = getEnv<Domains>(self)

    /** Loads what unlocking needs, and nothing else. It can be called again after "failed". */
    async function loadLock(): Promise<void> {
      self.setStatus("loading")
      try {
        await lock.loadUnlockData()
        self.setStatus("ready")
      } catch (error) {
        logError("Loading the lock", error)
        self.setStatus("failed")
      }
    }

    /** Resolves once everything has loaded. It never rejects. */
    async function loadStores(): Promise<void> {
      // This is synchronous, so the first frame and the first mail are in the right language.
      localeStore.startObserving()
      // These small reads start first, so that they usually finish before the first frame.
      // The lock does not wait for them.
      const earlyLoads = [
        logRejection("Loading the appearance", appearance.loadAppearance()),
        logRejection("Loading the widget settings", widgets.widgetSettings.loadValue()),
        logRejection("Loading the intruder settings", intruder.loadCaptureData()),
        lock.lockOptionsStore.loadOptions(),
        logRejection("Reading the permissions", lock.permissionStore.refreshGrants()),
      ]
      await loadLock()

      const cleanup = when(() => !lock.lockStore.isLocked).then(intruder.cleanupStore.removeOrphans)
      void logRejection("Removing orphaned photos and drawings", cleanup)

      // These list every key, which would compete with the lock's reads when the log is long.
      await Promise.all([
        ...earlyLoads,
        logRejection("Indexing the gestures", lock.gestureStore.rebuildIndex()),
        logRejection("Loading the intruder log", intruder.loadLog()),
      ])
    }

    return { loadLock, loadStores }
  })

export type Startup = Instance<typeof StartupModel>

export function createStartup(domains: Domains): Startup {
  return StartupModel.create({}, domains)
}
