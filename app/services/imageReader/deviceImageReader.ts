import { type Image, Images } from "react-native-nitro-image"

import { convertPathToUri } from "@/services/fileStore/filePaths"

import type { ImageReader, ImageSample } from "./ImageReader"
import { scaleImage } from "./scaleImage"

async function sampleImage(path: string, sampleSize: number): Promise<ImageSample> {
  const image = await Images.loadFromFileAsync(path)
  try {
    const size = { width: image.width, height: image.height }
    // The resize is bilinear, so each sample averages only four pixels and fine detail still shows.
    return { size, pixels: await readPixels(await image.resizeAsync(sampleSize, sampleSize)) }
  } finally {
    // The garbage collector would free the full-size bitmap much later.
    image.dispose()
  }
}

async function readPixels(image: Image): Promise<Uint8Array> {
  const { buffer, pixelFormat } = await image.toRawPixelDataAsync()
  if (pixelFormat !== "RGBA") throw new Error(`pixelFormat must be RGBA, received ${pixelFormat}`)
  return new Uint8Array(buffer)
}

export const deviceImageReader: ImageReader = {
  sampleImage,
  createScaledCopy: (path, size) => scaleImage(convertPathToUri(path), size),
}
