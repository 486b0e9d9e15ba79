import { getEnv, type Instance, types } from "mobx-state-tree"
import pLimit from "p-limit"

import type { PhotoFailure } from "@core/intruder/intruderEvent"
import { createPhotoNamePrefix } from "@core/intruder/photoNames"
import { applyTimeout, TimeoutError } from "@/services/clock/applyTimeout"
import { logError, logRejection } from "@/utils/logger"

import type { Environment } from "../environment"
import type { StoredData } from "../persistence/storageKeys"

export type PhotoResult = { path: string } | { path: null; failure: PhotoFailure }
type CameraFailure = NonNullable<StoredData<"cameraStatus">["lastFailure"]>

/** Longer than the camera's own 6 s timeout, to leave time for resizing. */
export const PHOTO_TIMEOUT_MS = 15_000

/** Takes photos one at a time. No action rejects. */
const CameraModel = types.model("CameraStore").extend((self) => {
  const { camera, clock, fileStore, permissions, persistence } = getEnv<Environment>(self)
  const status = persistence.openValue("cameraStatus", { lastFailure: null })
  const runExclusively = pLimit(1)

  function discardPhoto(path: string): Promise<void> {
    return logRejection("Discarding a photo", fileStore.removeFile(path))
  }

  /** A file that arrives after the timeout belongs to no event, so it is discarded. */
  async function waitForFile(pendingPath: Promise<string>): Promise<string> {
    try {
      return await applyTimeout(pendingPath, PHOTO_TIMEOUT_MS, clock)
    } catch (error) {
      if (error instanceof TimeoutError) {
        void logRejection("Waiting for a late photo", pendingPath.then(discardPhoto))
      }
      throw error
    }
  }

  function reportFailure(failure: CameraFailure): PhotoResult {
    status.updateValue({ lastFailure: failure })
    return { path: null, failure }
  }

  /** The photo is in the cache directory. The caller discards it. */
  async function captureTemporaryPhoto(): Promise<PhotoResult> {
    try {
      const grants = await applyTimeout(permissions.getGrants(), PHOTO_TIMEOUT_MS, clock)
      if (!grants.camera) return { path: null, failure: "noPermission" }
      const path = await runExclusively(() => waitForFile(camera.capturePhoto()))
      status.updateValue({ lastFailure: null })
      return { path }
    } catch (error) {
      logError("Taking a photo", error)
      return reportFailure("cameraError")
    }
  }

  /** The photo is in app storage. */
  async function captureStoredPhoto(eventId: string): Promise<PhotoResult> {
    const photo = await captureTemporaryPhoto()
    if (photo.path === null) return photo
    try {
      const namePrefix = createPhotoNamePrefix(eventId)
      return { path: await waitForFile(fileStore.importFile(photo.path, "photos", namePrefix)) }
    } catch (error) {
      logError("Storing a photo", error)
      return reportFailure("storageError")
    }
  }

  return {
    views: {
      /** Null when the latest capture that had the camera permission succeeded. */
      get lastFailure(): CameraFailure | null {
        return status.value.lastFailure
      },
    },
    actions: {
      captureStoredPhoto,
      captureTemporaryPhoto,
      discardPhoto,
      loadStatus: (): Promise<void> => status.loadValue(),
    },
  }
})

export type CameraStore = Instance<typeof CameraModel>

export function createCameraStore(environment: Environment): CameraStore {
  return CameraModel.create({}, environment)
}
