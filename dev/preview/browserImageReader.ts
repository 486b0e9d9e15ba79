import type { ImageReader } from "@/services/imageReader/ImageReader"

import type { Device } from "../device"

export function createBrowserImageReader(device: Device): ImageReader {
  return {
    async sampleImage(path, sampleSize) {
      const image = Object.assign(new Image(), { src: device.files[path] ?? "" })
      await image.decode()
      const context = new OffscreenCanvas(sampleSize, sampleSize).getContext("2d")
      if (!context) throw new Error("The canvas has no 2d context")
      context.drawImage(image, 0, 0, sampleSize, sampleSize)
      return {
        size: { width: image.naturalWidth, height: image.naturalHeight },
        pixels: new Uint8Array(context.getImageData(0, 0, sampleSize, sampleSize).data),
      }
    },
  }
}
