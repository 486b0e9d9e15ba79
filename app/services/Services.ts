import type { AdBanner } from "./ads/AdBanner"
import type { Battery } from "./battery/Battery"
import type { Camera } from "./camera/Camera"
import type { Clock } from "./clock/Clock"
import type { FileStore } from "./fileStore/FileStore"
import type { Haptics } from "./haptics/Haptics"
import type { ImageReader } from "./imageReader/ImageReader"
import type { LinearGradient } from "./linearGradient/LinearGradient"
import type { LocaleService } from "./locale/LocaleService"
import type { LocationService } from "./location/LocationService"
import type { LockService } from "./lock/LockService"
import type { Mailer } from "./mailer/Mailer"
import type { MailScheduler } from "./mailScheduler/MailScheduler"
import type { Music } from "./music/Music"
import type { NetworkStatus } from "./network/NetworkStatus"
import type { NextAlarm } from "./nextAlarm/NextAlarm"
import type { Notifications } from "./notifications/Notifications"
import type { PermissionService } from "./permissions/PermissionService"
import type { PhoneInfo } from "./phoneInfo/PhoneInfo"
import type { Pickers } from "./pickers/Pickers"
import type { ProtectionService } from "./protection/ProtectionService"
import type { SecretStore } from "./secretStore/SecretStore"
import type { SharingService } from "./sharing/SharingService"
import type { SoundPlayer } from "./soundPlayer/SoundPlayer"
import type { KeyValueStorage } from "./storage/KeyValueStorage"
import type { Torch } from "./torch/Torch"
import type { WallpaperSearch } from "./wallpaperSearch/WallpaperSearch"

/** Everything that touches the phone. The entry point chooses the implementations. */
export type Services = {
  appVersion: string
  battery: Battery
  camera: Camera
  clock: Clock
  fileStore: FileStore
  imageReader: ImageReader
  haptics: Haptics
  locale: LocaleService
  location: LocationService
  lock: LockService
  mailer: Mailer
  mailScheduler: MailScheduler
  music: Music
  network: NetworkStatus
  nextAlarm: NextAlarm
  notifications: Notifications
  permissions: PermissionService
  phoneInfo: PhoneInfo
  pickers: Pickers
  protection: ProtectionService
  secretStore: SecretStore
  sharing: SharingService
  soundPlayer: SoundPlayer
  storage: KeyValueStorage
  torch: Torch
  wallpaperSearch: WallpaperSearch
  AdBanner: AdBanner
  LinearGradient: LinearGradient
}
