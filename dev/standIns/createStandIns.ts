import type { Services } from "@/services/Services"

import packageJson from "../../package.json"
import { type Device, getDeviceInstant, updateDevice } from "../device"
import { createPortraitUri } from "../samples/pictures"
import { createLocationService, createSharingService } from "./evidenceServices"
import { createFile, createFileStore } from "./fileStore"
import { createImageReader } from "./imageReader"
import { createLocaleService } from "./localeService"
import { createLockService } from "./lockService"
import { createMailer, createMailScheduler, createNetworkStatus } from "./mailServices"
import { createPermissionService } from "./permissionService"
import { createProtectionService } from "./protectionService"
import { simulateBehavior } from "./simulateBehavior"
import { createSecretStore, createStorage } from "./storage"
import { createWallpaperSearch } from "./wallpaperSearch"
import { createWidgetServices } from "./widgetServices"

/**
 * Services that need neither a phone nor a browser, shared by the preview, the tests and the
 * benchmark. `runMailTask` takes the place of the headless task.
 */
export function createStandIns(device: Device, runMailTask: () => void): Services {
  const getTime = (): number => getDeviceInstant(device).epochMs

  return {
    appVersion: packageJson.version,
    camera: {
      async capturePhoto() {
        await simulateBehavior(device, "camera")
        return createFile(device, createPortraitUri(Object.keys(device.files).length))
      },
    },
    clock: {
      getTime,
      getInstant: () => getDeviceInstant(device),
      waitFor: (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs)),
    },
    fileStore: createFileStore(device),
    imageReader: createImageReader(device),
    locale: createLocaleService(device),
    location: createLocationService(device),
    lock: createLockService(device),
    mailer: createMailer(device),
    mailScheduler: createMailScheduler(runMailTask),
    network: createNetworkStatus(device),
    permissions: createPermissionService(device),
    phoneInfo: { model: "Pixel 8", apiLevel: 35 },
    pickers: { pickImage: async () => null, pickAudio: async () => null },
    protection: createProtectionService(device),
    secretStore: createSecretStore(device),
    sharing: createSharingService(device),
    soundPlayer: {
      playSound: async (source) =>
        updateDevice(device, { playedSounds: [...device.playedSounds, source] }),
      stopSound: () => undefined,
    },
    storage: createStorage(device),
    wallpaperSearch: createWallpaperSearch(device),
    ...createWidgetServices(device),
    AdBanner: () => null,
    LinearGradient: () => null,
  }
}
