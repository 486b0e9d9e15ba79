import { computeScrimOpacity } from "@core/color/color"
import type { WallpaperSource } from "@/config/appearance"
import { BUNDLED_WALLPAPERS } from "@/theme/wallpapers"

/** The clock is above the first location, and the prompt and the shortcuts are below the last. */
export const SCRIM_LOCATIONS = [0.24, 0.48, 0.52, 0.76]

/** The share of the scrim that remains over the middle of a photo when no text is there. */
const PHOTO_CENTER_FACTOR = 0.55

/** Returns the opacity of black at each of SCRIM_LOCATIONS that keeps white text at 4.5:1. */
export function computeScrimOpacities(source: WallpaperSource, hasCenterText: boolean): number[] {
  switch (source.kind) {
    case "bundled": {
      const { sky, dunes } = BUNDLED_WALLPAPERS[source.name]
      const opacity = computeScrimOpacity(hasCenterText ? sky[sky.length - 1] : dunes[0])
      return SCRIM_LOCATIONS.map(() => opacity)
    }
    case "gradient": {
      const { from, to } = source.gradient
      const opacity = Math.max(computeScrimOpacity(from), computeScrimOpacity(to))
      return SCRIM_LOCATIONS.map(() => opacity)
    }
    case "image": {
      // The pixels of a photo are unknown, so it is treated as white.
      const edgeOpacity = computeScrimOpacity("#FFFFFF")
      const centerOpacity = hasCenterText ? edgeOpacity : edgeOpacity * PHOTO_CENTER_FACTOR
      return [edgeOpacity, centerOpacity, centerOpacity, edgeOpacity]
    }
  }
}
