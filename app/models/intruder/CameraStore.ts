import { getEnv, type Instance, types } from "mobx-state-tree"
import pLimit from "p-limit"

import type { PhotoFailure } from "@core/intruder/intruderEvent"
import { applyTimeout } from "@/services/clock/applyTimeout"

import type { Environment } from "../environment"

export type PhotoResult = { path: string } | { path: null; failure: PhotoFailure }

/** Longer than the camera's own 6 s timeout, to leave time for resizing. */
export const PHOTO_TIMEOUT_MS = 15_000

/** Takes photos one at a time. No action rejects. */
const CameraModel = types.model("CameraStore").actions((self) => {
  const { camera, clock, fileStore, permissions } = getEnv<Environment>(self)
  const runExclusively = pLimit(1)

  function discardPhoto(path: string): void {
    fileStore.removeFile(path).catch(console.error)
  }

  async function captureWithinTimeout(): Promise<string> {
    const capture = camera.capturePhoto()
    try {
      return await applyTimeout(capture, PHOTO_TIMEOUT_MS, clock)
    } catch (error) {
      // A photo that arrives after the timeout belongs to no event.
      capture.then(discardPhoto, () => undefined)
      throw error
    }
  }

  /** The photo is in the cache directory. The caller discards it. */
  async function captureTemporaryPhoto(): Promise<PhotoResult> {
    try {
      if (!(await permissions.getGrants()).camera) return { path: null, failure: "noPermission" }
      return { path: await runExclusively(captureWithinTimeout) }
    } catch {
      return { path: null, failure: "cameraError" }
    }
  }

  /** The photo is in app storage. */
  async function captureStoredPhoto(): Promise<PhotoResult> {
    const photo = await captureTemporaryPhoto()
    if (photo.path === null) return photo
    try {
      return { path: await fileStore.importFile(photo.path, "photos") }
    } catch {
      return { path: null, failure: "storageError" }
    }
  }

  return { captureStoredPhoto, captureTemporaryPhoto, discardPhoto }
})

export type CameraStore = Instance<typeof CameraModel>

export function createCameraStore(environment: Environment): CameraStore {
  return CameraModel.create({}, environment)
}
