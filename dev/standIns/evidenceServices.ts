import { runInAction } from "mobx"

import type { LocationService } from "@/services/location/LocationService"
import type { SharingService } from "@/services/sharing/SharingService"

import { type Device, getDeviceInstant, updateDevice } from "../device"
import { SAMPLE_POSITION } from "../samples/position"
import { createFile } from "./fileStore"
import { simulateBehavior } from "./simulateBehavior"

/** With "fail" the phone's location switch is off, and with "hang" it gets no fix. */
export function createLocationService(device: Device): LocationService {
  return {
    async requestLocation(_accuracy, timeoutMs) {
      if (!device.grants.location) return { kind: "missing", reason: "noPermission" }
      if (device.behaviors.location === "fail") return { kind: "missing", reason: "turnedOff" }
      if (device.behaviors.location === "hang") {
        await new Promise((resolve) => setTimeout(resolve, timeoutMs))
        return { kind: "missing", reason: "timeout" }
      }
      return { kind: "found", ...SAMPLE_POSITION, locatedAt: getDeviceInstant(device).epochMs }
    },
  }
}

export function createSharingService(device: Device): SharingService {
  return {
    async shareContent(content) {
      await simulateBehavior(device, "files")
      for (const { path } of content.photos) createFile(device, device.files[path], "shared")
      updateDevice(device, { sharedContent: content })
    },
    async removeSharedCopies() {
      const paths = Object.keys(device.files).filter((path) => path.startsWith("/shared/"))
      runInAction(() => paths.forEach((path) => Reflect.deleteProperty(device.files, path)))
    },
  }
}
