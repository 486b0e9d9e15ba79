import "react-native-get-random-values"

import { createElement } from "react"
import { AppRegistry } from "react-native"
import BootSplash from "react-native-bootsplash"

import { BundledAdBanner } from "@/components/ads/BundledAdBanner"
import { unsplashSettings } from "@/config/buildSettings"
import { LockApp } from "@/LockApp"
import { createRootStore } from "@/models/RootStore"
import { deviceCamera } from "@/services/camera/deviceCamera"
import { deviceClock } from "@/services/clock/deviceClock"
import { deviceFileStore } from "@/services/fileStore/deviceFileStore"
import { DeviceLinearGradient } from "@/services/linearGradient/DeviceLinearGradient"
import { deviceLockService } from "@/services/lock/deviceLockService"
import { createDeviceMailer } from "@/services/mailer/deviceMailer"
import { deviceMailScheduler } from "@/services/mailScheduler/deviceMailScheduler"
import { deviceNetworkStatus } from "@/services/network/deviceNetworkStatus"
import { devicePermissionService } from "@/services/permissions/devicePermissionService"
import { devicePickers } from "@/services/pickers/devicePickers"
import { deviceSecretStore } from "@/services/secretStore/deviceSecretStore"
import type { Services } from "@/services/Services"
import { deviceSoundPlayer } from "@/services/soundPlayer/deviceSoundPlayer"
import { deviceStorage } from "@/services/storage/deviceStorage"
import { createUnsplashSearch } from "@/services/wallpaperSearch/unsplashSearch"
import { SettingsApp } from "@/SettingsApp"
import { SystemProviders } from "@/SystemProviders"

const services: Services = {
  camera: deviceCamera,
  clock: deviceClock,
  fileStore: deviceFileStore,
  lock: deviceLockService,
  mailer: createDeviceMailer(deviceSecretStore, deviceClock),
  mailScheduler: deviceMailScheduler,
  network: deviceNetworkStatus,
  permissions: devicePermissionService,
  pickers: devicePickers,
  secretStore: deviceSecretStore,
  soundPlayer: deviceSoundPlayer,
  storage: deviceStorage,
  wallpaperSearch: createUnsplashSearch(unsplashSettings),
  AdBanner: BundledAdBanner,
  LinearGradient: DeviceLinearGradient,
}

const rootStore = createRootStore(services)
const loading = rootStore.startup.loadStores()

function hideSplash(): void {
  void BootSplash.hide({ fade: true })
}

AppRegistry.setWrapperComponentProvider(() => SystemProviders)
AppRegistry.registerComponent(
  "ParaphSettings",
  () => () => createElement(SettingsApp, { rootStore, services, onReady: hideSplash })
)
AppRegistry.registerComponent(
  "ParaphLock",
  () => () => createElement(LockApp, { rootStore, services })
)
AppRegistry.registerHeadlessTask("MailQueue", () => async () => {
  await loading
  await rootStore.intruder.mailQueueStore.processQueue()
})
