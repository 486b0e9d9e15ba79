import "react-native-get-random-values"

import { createElement } from "react"
import { AppRegistry } from "react-native"
import BootSplash from "react-native-bootsplash"

import { BundledAdBanner } from "@/components/ads/BundledAdBanner"
import { unsplashSettings } from "@/config/buildSettings"
import { LockApp } from "@/LockApp"
import { createRootStore } from "@/models/RootStore"
import { deviceBattery } from "@/services/battery/deviceBattery"
import { deviceCamera } from "@/services/camera/deviceCamera"
import { deviceClock } from "@/services/clock/deviceClock"
import { deviceFileStore } from "@/services/fileStore/deviceFileStore"
import { deviceHaptics } from "@/services/haptics/deviceHaptics"
import { deviceImageReader } from "@/services/imageReader/deviceImageReader"
import { DeviceLinearGradient } from "@/services/linearGradient/DeviceLinearGradient"
import { deviceLockService } from "@/services/lock/deviceLockService"
import { createDeviceMailer } from "@/services/mailer/deviceMailer"
import { deviceMailScheduler } from "@/services/mailScheduler/deviceMailScheduler"
import { deviceMusic } from "@/services/music/deviceMusic"
import { deviceNetworkStatus } from "@/services/network/deviceNetworkStatus"
import { deviceNextAlarm } from "@/services/nextAlarm/deviceNextAlarm"
import { deviceNotifications } from "@/services/notifications/deviceNotifications"
import { devicePermissionService } from "@/services/permissions/devicePermissionService"
import { devicePickers } from "@/services/pickers/devicePickers"
import { deviceSecretStore } from "@/services/secretStore/deviceSecretStore"
import type { Services } from "@/services/Services"
import { deviceSoundPlayer } from "@/services/soundPlayer/deviceSoundPlayer"
import { deviceStorage } from "@/services/storage/deviceStorage"
import { deviceTorch } from "@/services/torch/deviceTorch"
import { createUnsplashSearch } from "@/services/wallpaperSearch/unsplashSearch"
import { SettingsApp } from "@/SettingsApp"
import { SystemProviders } from "@/SystemProviders"

const services: Services = {
  battery: deviceBattery,
  camera: deviceCamera,
  clock: deviceClock,
  fileStore: deviceFileStore,
  imageReader: deviceImageReader,
  haptics: deviceHaptics,
  lock: deviceLockService,
  mailer: createDeviceMailer(deviceSecretStore, deviceClock),
  mailScheduler: deviceMailScheduler,
  music: deviceMusic,
  network: deviceNetworkStatus,
  nextAlarm: deviceNextAlarm,
  notifications: deviceNotifications,
  permissions: devicePermissionService,
  pickers: devicePickers,
  secretStore: deviceSecretStore,
  soundPlayer: deviceSoundPlayer,
  storage: deviceStorage,
  torch: deviceTorch,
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
