import type { ImageReader } from "@/services/imageReader/ImageReader"

import type { Device } from "../device"

export function createBrowserImageReader(device: Device): ImageReader {
  return {
    async sampleImage(path, sampleSize) {
      const image = Object.assign(new Image(), { src: device.files[path] ?? "" })
      await image.decode()
      // A browser averages every source pixel. Android averages four, which these two steps imitate.
      const pointSamples = resizeImage(image, 2 * sampleSize, { isSmooth: false })
      const context = resizeImage(pointSamples.canvas, sampleSize, { isSmooth: true })
      return {
        size: { width: image.naturalWidth, height: image.naturalHeight },
        pixels: new Uint8Array(context.getImageData(0, 0, sampleSize, sampleSize).data),
      }
    },
  }
}

function resizeImage(
  image: CanvasImageSource,
  size: number,
  { isSmooth }: { isSmooth: boolean }
): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(size, size).getContext("2d")
  if (!context) throw new Error("The canvas has no 2d context")
  context.imageSmoothingEnabled = isSmooth
  context.drawImage(image, 0, 0, size, size)
  return context
}
