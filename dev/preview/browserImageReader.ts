import type { Size } from "@core/wallpaper/geometry"
import type { ImageReader } from "@/services/imageReader/ImageReader"

import type { Device } from "../device"
import { createFile } from "../standIns/fileStore"

export function createBrowserImageReader(device: Device): ImageReader {
  async function decodeImage(path: string): Promise<HTMLImageElement> {
    const image = Object.assign(new Image(), { src: device.files[path] ?? "" })
    await image.decode()
    return image
  }

  return {
    async sampleImage(path, sampleSize) {
      const image = await decodeImage(path)
      // A browser averages every source pixel. Android averages four, which these two steps imitate.
      const pointSamples = resizeImage(image, createSquare(2 * sampleSize), { isSmooth: false })
      const context = resizeImage(pointSamples.canvas, createSquare(sampleSize), { isSmooth: true })
      return {
        size: { width: image.naturalWidth, height: image.naturalHeight },
        pixels: new Uint8Array(context.getImageData(0, 0, sampleSize, sampleSize).data),
      }
    },
    async createScaledCopy(path, size) {
      const { canvas } = resizeImage(await decodeImage(path), size, { isSmooth: true })
      return createFile(device, canvas.toDataURL("image/jpeg"))
    },
  }
}

function createSquare(sideLength: number): Size {
  return { width: sideLength, height: sideLength }
}

function resizeImage(
  image: CanvasImageSource,
  size: Size,
  { isSmooth }: { isSmooth: boolean }
): CanvasRenderingContext2D {
  const context = Object.assign(document.createElement("canvas"), size).getContext("2d")
  if (!context) throw new Error("The canvas has no 2d context")
  context.imageSmoothingEnabled = isSmooth
  context.drawImage(image, 0, 0, size.width, size.height)
  return context
}
