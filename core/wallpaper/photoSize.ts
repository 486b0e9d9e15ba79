import { computeCoverScale } from "./framing"
import type { Size } from "./geometry"

/** 32 MB of decoded pixels, at 4 bytes each. */
export const MAX_PHOTO_PIXEL_COUNT = 8_000_000

/** Returns the smallest size of `photo`, in pixels, that covers `target` within the pixel limit. */
export function computePhotoSize(photo: Size, target: Size): Size {
  const limitScale = Math.sqrt(MAX_PHOTO_PIXEL_COUNT / (photo.width * photo.height))
  const coverScale = computeCoverScale(photo, target)
  const coverSize = {
    width: Math.round(photo.width * coverScale),
    height: Math.round(photo.height * coverScale),
  }
  if (coverSize.width * coverSize.height <= MAX_PHOTO_PIXEL_COUNT) return coverSize
  return {
    width: Math.floor(photo.width * limitScale),
    height: Math.floor(photo.height * limitScale),
  }
}
