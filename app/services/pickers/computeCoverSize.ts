type Size = { width: number; height: number }

/** At 4 bytes a pixel, this stays below the 100 MB bitmap that Android refuses to draw. */
const MAX_PIXEL_COUNT = 20_000_000

/**
 * Returns the size in pixels that a wallpaper must cover: `screenSize` in portrait, reduced when an
 * image of `aspectRatio` (width / height), such as a panorama, would exceed 20 megapixels.
 */
export function computeCoverSize(screenSize: Size, aspectRatio: number): Size {
  const width = Math.min(screenSize.width, screenSize.height)
  const height = Math.max(screenSize.width, screenSize.height)
  const imageWidth = Math.max(width, height * aspectRatio)
  const imageHeight = imageWidth / aspectRatio
  const scale = Math.min(Math.sqrt(MAX_PIXEL_COUNT / (imageWidth * imageHeight)), 1)
  return { width: Math.round(width * scale), height: Math.round(height * scale) }
}
