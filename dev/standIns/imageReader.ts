import type { ImageReader } from "@/services/imageReader/ImageReader"

import type { Device } from "../device"
import { createFile } from "./fileStore"

const IMAGE_SIZE = { width: 1755, height: 2340 }

/** Has no decoder: every file except a text is a black picture. The preview decodes in a canvas. */
export function createImageReader(device: Device): ImageReader {
  return {
    async sampleImage(path, sampleSize) {
      if (!(path in device.files) || device.files[path].startsWith("data:text/")) {
        throw new Error(`The file at path ${path} cannot be decoded`)
      }
      return { size: IMAGE_SIZE, pixels: new Uint8Array(sampleSize * sampleSize * 4) }
    },
    createScaledCopy: async (path) => createFile(device, device.files[path]),
  }
}
