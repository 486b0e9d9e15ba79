import type * as VisionCameraModule from "react-native-vision-camera"

import { removeCacheFiles } from "@/services/fileStore/fileRemoval"

import type { Camera } from "./Camera"
import { captureFrontPhoto } from "./captureFrontPhoto"
import { compressPhoto } from "./compressPhoto"

/** VisionCamera creates its file before the capture, and returns no path when the capture fails. */
const ORIGINAL_PHOTO_PREFIX = "VisionCamera_"

async function capturePhoto(): Promise<string> {
  // Loading the library initialises CameraX, so it is deferred until the first capture.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { VisionCamera }: typeof VisionCameraModule = require("react-native-vision-camera")
  try {
    const originalPath = await captureFrontPhoto(VisionCamera)
    return await compressPhoto(originalPath)
  } finally {
    await removeCacheFiles(ORIGINAL_PHOTO_PREFIX)
  }
}

export const deviceCamera: Camera = { capturePhoto }
