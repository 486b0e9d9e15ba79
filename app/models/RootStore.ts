import type { Services } from "@/services/Services"

import { type AppearanceDomain, createAppearanceDomain } from "./appearance/appearanceDomain"
import type { Environment } from "./environment"
import { createIntruderDomain, type IntruderDomain } from "./intruder/intruderDomain"
import { createLocaleStore, type LocaleStore } from "./LocaleStore"
import { createLockDomain, type LockDomain } from "./lock/lockDomain"
import { createOnboardingStore, type OnboardingStore } from "./OnboardingStore"
import { Persistence } from "./persistence/Persistence"
import { createStartup, type Startup } from "./startup"
import { createStorageStatusStore, type StorageStatusStore } from "./StorageStatusStore"
import { createWidgetsDomain, type WidgetsDomain } from "./widgets/widgetsDomain"

export type RootStore = {
  lock: LockDomain
  intruder: IntruderDomain
  appearance: AppearanceDomain
  widgets: WidgetsDomain
  localeStore: LocaleStore
  onboardingStore: OnboardingStore
  storageStatusStore: StorageStatusStore
  startup: Startup
}

/** No domain imports another. Every call from one to another is connected here. */
export function createRootStore(services: Services): RootStore {
  const persistence = new Persistence(services.storage, services.clock)
  const environment: Environment = { ...services, persistence }

  const appearance = createAppearanceDomain(environment)
  const intruder = createIntruderDomain(environment)
  const lock = createLockDomain(environment, {
    recordFailure: intruder.captureStore.recordFailure,
    endFailureRun: intruder.captureStore.endFailureRun,
    consumeNotice: intruder.noticeStore.consumeNotice,
    playSound: appearance.soundStore.playEventSound,
    playSuccessHaptic: () => widgets.playHaptic("success"),
    openSelectedNotification: () => widgets.notificationStore.openSelectedNotification(),
  })
  const widgets: WidgetsDomain = createWidgetsDomain(environment, {
    getLockStatus: () => lock.lockStore.status,
    hasNotificationAccess: () => lock.permissionStore.isGranted("notificationAccess"),
    isVibrationEnabled: () => appearance.appearanceSettings.value.vibration,
  })
  const localeStore = createLocaleStore({
    ...environment,
    appearanceSettings: appearance.appearanceSettings,
    lockSettings: lock.lockSettings,
  })

  return {
    lock,
    intruder,
    appearance,
    widgets,
    localeStore,
    onboardingStore: createOnboardingStore({ ...environment, ...lock }),
    storageStatusStore: createStorageStatusStore({ ...environment, settings: lock.lockSettings }),
    startup: createStartup({ lock, intruder, appearance, widgets, localeStore }),
  }
}
