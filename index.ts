import "react-native-get-random-values"

import { createElement, type ReactNode } from "react"
import { AppRegistry } from "react-native"
import BootSplash from "react-native-bootsplash"
import { SafeAreaProvider } from "react-native-safe-area-context"

import { BundledAdBanner } from "@/components/ads/BundledAdBanner"
import { appVersion, unsplashSettings } from "@/config/buildSettings"
import { LockApp } from "@/LockApp"
import { LockWindowProvider } from "@/LockWindowProvider"
import { createRootStore } from "@/models/RootStore"
import { deviceBattery } from "@/services/battery/deviceBattery"
import { deviceCamera } from "@/services/camera/deviceCamera"
import { deviceClock } from "@/services/clock/deviceClock"
import { readLockWindowMetrics } from "@/services/display/deviceWindowMetrics"
import { deviceFileStore } from "@/services/fileStore/deviceFileStore"
import { deviceHaptics } from "@/services/haptics/deviceHaptics"
import { deviceImageReader } from "@/services/imageReader/deviceImageReader"
import { DeviceLinearGradient } from "@/services/linearGradient/DeviceLinearGradient"
import { deviceLocaleService } from "@/services/locale/deviceLocaleService"
import { deviceLocationService } from "@/services/location/deviceLocationService"
import { deviceLockService } from "@/services/lock/deviceLockService"
import { createDeviceMailer } from "@/services/mailer/deviceMailer"
import { deviceMailScheduler } from "@/services/mailScheduler/deviceMailScheduler"
import { deviceMusic } from "@/services/music/deviceMusic"
import { deviceNetworkStatus } from "@/services/network/deviceNetworkStatus"
import { deviceNextAlarm } from "@/services/nextAlarm/deviceNextAlarm"
import { deviceNotifications } from "@/services/notifications/deviceNotifications"
import { devicePermissionService } from "@/services/permissions/devicePermissionService"
import { devicePhoneInfo } from "@/services/phoneInfo/devicePhoneInfo"
import { devicePickers } from "@/services/pickers/devicePickers"
import { deviceProtectionService } from "@/services/protection/deviceProtectionService"
import { deviceSecretStore } from "@/services/secretStore/deviceSecretStore"
import type { Services } from "@/services/Services"
import { deviceSharingService } from "@/services/sharing/deviceSharingService"
import { deviceSoundPlayer } from "@/services/soundPlayer/deviceSoundPlayer"
import { deviceStorage } from "@/services/storage/deviceStorage"
import { deviceTorch } from "@/services/torch/deviceTorch"
import { createUnsplashSearch } from "@/services/wallpaperSearch/unsplashSearch"
import { SettingsApp } from "@/SettingsApp"
import { SystemThemeProvider } from "@/SystemThemeProvider"
import { logUnhandledRejections } from "@/utils/logger"

logUnhandledRejections()

const services: Services = {
  appVersion,
  battery: deviceBattery,
  camera: deviceCamera,
  clock: deviceClock,
  fileStore: deviceFileStore,
  imageReader: deviceImageReader,
  haptics: deviceHaptics,
  locale: deviceLocaleService,
  location: deviceLocationService,
  lock: deviceLockService,
  mailer: createDeviceMailer(deviceSecretStore, deviceClock),
  mailScheduler: deviceMailScheduler,
  music: deviceMusic,
  network: deviceNetworkStatus,
  nextAlarm: deviceNextAlarm,
  notifications: deviceNotifications,
  permissions: devicePermissionService,
  phoneInfo: devicePhoneInfo,
  pickers: devicePickers,
  protection: deviceProtectionService,
  secretStore: deviceSecretStore,
  sharing: deviceSharingService,
  soundPlayer: deviceSoundPlayer,
  storage: deviceStorage,
  torch: deviceTorch,
  wallpaperSearch: createUnsplashSearch(unsplashSettings),
  AdBanner: BundledAdBanner,
  LinearGradient: DeviceLinearGradient,
}

const rootStore = createRootStore(services)
void rootStore.startup.loadStores()

function hideSplash(): void {
  void BootSplash.hide({ fade: true })
}

// Each root measures its own window. Dimensions cannot do that, because both Activities share it.
function SettingsRoot(): ReactNode {
  const app = createElement(SettingsApp, { rootStore, services, onReady: hideSplash })
  return createElement(SafeAreaProvider, null, app)
}

function LockRoot(): ReactNode {
  const app = createElement(LockApp, { rootStore, services })
  return createElement(LockWindowProvider, { readMetrics: readLockWindowMetrics }, app)
}

AppRegistry.setWrapperComponentProvider(() => SystemThemeProvider)
AppRegistry.registerComponent("ParaphSettings", () => SettingsRoot)
AppRegistry.registerComponent("ParaphLock", () => LockRoot)
AppRegistry.registerHeadlessTask("MailQueue", () => rootStore.intruder.runMailTask)
