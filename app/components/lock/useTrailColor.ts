import { use } from "react"

import { useRootStore } from "@/models/useRootStore"
import { REGION_COLORS } from "@/theme/regionColors"
import { findTrailPreset } from "@/theme/trailColors"

import { LegibilityContext } from "../wallpaper/LegibilityContext"

/** Returns the trail's colour, or null when it is invisible. Call it in an observer. */
export function useTrailColor(isRejected = false): string | null {
  const { appearanceSettings } = useRootStore().appearance
  const shade = use(LegibilityContext).isDrawingAreaDark ? "light" : "dark"
  const { trailColor } = appearanceSettings.value
  // The stored trail may be invisible, so the default one is not shown before it has loaded.
  if (!appearanceSettings.isLoaded || trailColor === null) return null
  if (isRejected) return REGION_COLORS[shade].error
  return findTrailPreset(appearanceSettings.value)?.[shade] ?? trailColor
}
