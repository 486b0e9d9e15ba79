import type { AdBanner } from "./ads/AdBanner"
import type { Camera } from "./camera/Camera"
import type { Clock } from "./clock/Clock"
import type { FileStore } from "./fileStore/FileStore"
import type { LinearGradient } from "./linearGradient/LinearGradient"
import type { LockService } from "./lock/LockService"
import type { Mailer } from "./mailer/Mailer"
import type { MailScheduler } from "./mailScheduler/MailScheduler"
import type { NetworkStatus } from "./network/NetworkStatus"
import type { PermissionService } from "./permissions/PermissionService"
import type { Pickers } from "./pickers/Pickers"
import type { SecretStore } from "./secretStore/SecretStore"
import type { SoundPlayer } from "./soundPlayer/SoundPlayer"
import type { KeyValueStorage } from "./storage/KeyValueStorage"
import type { WallpaperSearch } from "./wallpaperSearch/WallpaperSearch"

/** Everything that touches the phone. The entry point chooses the implementations. */
export type Services = {
  camera: Camera
  clock: Clock
  fileStore: FileStore
  lock: LockService
  mailer: Mailer
  mailScheduler: MailScheduler
  network: NetworkStatus
  permissions: PermissionService
  pickers: Pickers
  secretStore: SecretStore
  soundPlayer: SoundPlayer
  storage: KeyValueStorage
  wallpaperSearch: WallpaperSearch
  AdBanner: AdBanner
  LinearGradient: LinearGradient
}
