import { computeCoverScale } from "./framing"
import type { Size } from "./geometry"

/** 32 MB of decoded pixels, at 4 bytes each. */
const MAX_PHOTO_PIXEL_COUNT = 8_000_000

/** Leaves room for a resizer that rounds a side up. */
const TARGET_PIXEL_COUNT = 0.99 * MAX_PHOTO_PIXEL_COUNT

export function isWithinPixelLimit({ width, height }: Size): boolean {
  return width * height <= MAX_PHOTO_PIXEL_COUNT
}

/** Returns the smallest size of `photo`, in pixels, that covers `target` within the pixel limit. */
export function computePhotoSize(photo: Size, target: Size): Size {
  const limitScale = Math.sqrt(TARGET_PIXEL_COUNT / (photo.width * photo.height))
  const scale = Math.min(computeCoverScale(photo, target), limitScale)
  return { width: Math.round(photo.width * scale), height: Math.round(photo.height * scale) }
}
