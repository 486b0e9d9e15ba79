import { convertHexToRgb } from "@core/color/color"
import { type Brightness, computeColorBrightness } from "@core/wallpaper/brightness"
import { hasOverlap, normalizeRect, type Rect, type Size } from "@core/wallpaper/geometry"
import { computeGradientBrightness, computeStopsBrightness } from "@core/wallpaper/gradient"
import { computePhotoBrightness } from "@core/wallpaper/photo"
import type { WallpaperSource } from "@/config/appearance"

import { SCENES } from "./scenes"
import { getOrientation, type Scene } from "./scenes/Scene"

/** Returns the brightness of `area` when `source` fills `screen`. */
export function computeWallpaperBrightness(
  source: WallpaperSource,
  area: Rect,
  screen: Size
): Brightness {
  switch (source.kind) {
    case "bundled":
      return computeSceneBrightness(SCENES[source.name], area, screen)
    case "gradient":
      return computeGradientBrightness(source.gradient, area, screen)
    case "image":
      return computePhotoBrightness(source.photo, area, screen)
  }
}

function computeSceneBrightness(scene: Scene, area: Rect, screen: Size): Brightness {
  const { profile, isLight, highlight } = scene
  const unitArea = normalizeRect(area, { ...screen, left: 0, top: 0 })
  const brightness = computeStopsBrightness(profile, unitArea.top, unitArea.top + unitArea.height)
  // A profile bounds only one end of the range.
  if (isLight) return { ...brightness, max: 255 }
  const hasHighlight = highlight && hasOverlap(highlight.areas[getOrientation(screen)], unitArea)
  const { max } = hasHighlight
    ? computeColorBrightness(convertHexToRgb(highlight.color))
    : brightness
  return { min: 0, max, mean: brightness.mean / 2 }
}
