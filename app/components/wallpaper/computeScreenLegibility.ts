import type { Rect, Size } from "@core/wallpaper/geometry"
import { computeLegibility, type Legibility, type TextRegion } from "@core/wallpaper/legibility"
import type { WallpaperSource } from "@/config/appearance"

import { computeWallpaperBrightness } from "./computeWallpaperBrightness"
import type { MeasuredRegion } from "./useRegionAreas"

type ScreenLegibility = {
  /** The middle of the screen. It gets no scrim, and stands in for a region not yet measured. */
  drawingArea: Legibility
  regionsByName: Map<string, Legibility>
}

export function computeScreenLegibility(
  source: WallpaperSource,
  regions: MeasuredRegion[],
  screen: Size
): ScreenLegibility {
  function createTextRegion(area: Rect, hasControls: boolean): TextRegion {
    return { area, hasControls, brightness: computeWallpaperBrightness(source, area, screen) }
  }

  const { width, height } = screen
  const middleArea = { left: 0, top: 0.3 * height, width, height: 0.4 * height }
  const visibleRegions = regions.filter(({ area }) => area.width > 0 && area.height > 0)
  const results = computeLegibility(
    visibleRegions.map(({ area, hasControls }) => createTextRegion(area, hasControls))
  )
  return {
    drawingArea: computeLegibility([createTextRegion(middleArea, false)])[0],
    regionsByName: new Map(visibleRegions.map(({ name }, index) => [name, results[index]])),
  }
}
