import { rotateToPortrait, type Size } from "@core/wallpaper/geometry"
import { computePhotoSize } from "@core/wallpaper/photoSize"

import type { WallpaperPhoto } from "./WallpaperSearch"

/** Assumed when the reply has no size. */
const COMMON_PHOTO_SIZE = { width: 6000, height: 4000 }
const SIZE_PARAMETER_PATTERN = /^(w|h|fit)=/

/**
 * Returns the URL of `photo` at the height of the screen in portrait. `screenSize` is in pixels.
 * Every other parameter stays as it is, because Unsplash requires `ixid`.
 */
export function buildDownloadUrl({ imageUrl, size }: WallpaperPhoto, screenSize: Size): string {
  const [baseUrl, query] = imageUrl.split("?")
  // A URL without parameters does not come from Unsplash's resizing service.
  if (!query) return imageUrl

  const { width, height } = computePhotoSize(
    size ?? COMMON_PHOTO_SIZE,
    rotateToPortrait(screenSize)
  )
  const otherParameters = query.split("&").filter((pair) => !SIZE_PARAMETER_PATTERN.test(pair))
  // "fit=max" scales the photo to fit within the size, and neither crops nor enlarges it.
  return `${baseUrl}?${[...otherParameters, "fit=max", `w=${width}`, `h=${height}`].join("&")}`
}
