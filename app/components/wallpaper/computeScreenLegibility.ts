import type { Rect, Size } from "@core/wallpaper/geometry"
import {
  computeLegibility,
  type Legibility,
  type RegionContent,
  type TextRegion,
} from "@core/wallpaper/legibility"
import type { WallpaperSource } from "@/config/appearance"

import { computeWallpaperBrightness } from "./computeWallpaperBrightness"
import type { MeasuredRegion } from "./useRegionAreas"
import { CLOCK_REGION } from "./WallpaperRegion"

type ScreenLegibility = {
  /** The middle of the screen, which gets no scrim. */
  drawingArea: Legibility
  measuredRegions: Legibility[]
  /** Returns an estimate for a region that has not been measured yet. */
  getLegibility(regionName: string): Legibility
}

export function computeScreenLegibility(
  source: WallpaperSource,
  regions: MeasuredRegion[],
  screen: Size
): ScreenLegibility {
  function createTextRegion(area: Rect, content: RegionContent): TextRegion {
    return { area, content, brightness: computeWallpaperBrightness(source, area, screen) }
  }

  function computeBandLegibility(topRatio: number, heightRatio: number): Legibility {
    const { width, height } = screen
    const area = { left: 0, top: topRatio * height, width, height: heightRatio * height }
    return computeLegibility([createTextRegion(area, "text")])[0]
  }

  const topArea = computeBandLegibility(0.04, 0.24)
  const drawingArea = computeBandLegibility(0.3, 0.4)
  const visibleRegions = regions.filter(({ area }) => area.width > 0 && area.height > 0)
  const measuredRegions = computeLegibility(
    visibleRegions.map(({ area, content }) => createTextRegion(area, content))
  )
  return {
    drawingArea,
    measuredRegions,
    getLegibility(regionName) {
      const index = visibleRegions.findIndex(({ name }) => name === regionName)
      if (index !== -1) return measuredRegions[index]
      return regionName === CLOCK_REGION ? topArea : drawingArea
    },
  }
}
