import ImageResizer from "@bam.tech/react-native-image-resizer"

import type { Size } from "@core/wallpaper/geometry"

const JPEG_QUALITY = 90

/**
 * Resolves with the temporary path of a copy that is scaled down to `size`. The resizer subsamples
 * while it decodes, and applies the EXIF orientation before it scales.
 */
export async function scaleImage(uri: string, size: Size): Promise<string> {
  // The target is a square, so that it holds whichever way the EXIF orientation turns the photo.
  const shortSideLength = Math.min(size.width, size.height)
  const { path } = await ImageResizer.createResizedImage(
    uri,
    shortSideLength,
    shortSideLength,
    "JPEG",
    JPEG_QUALITY,
    0, // rotation
    null, // outputPath
    false, // keepMeta
    { mode: "cover", onlyScaleDown: true }
  )
  return path
}
