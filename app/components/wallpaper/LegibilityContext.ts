import { createContext, type RefObject } from "react"
import type { View } from "react-native"

import { UNKNOWN_BRIGHTNESS } from "@core/wallpaper/brightness"
import { UNIT_RECT } from "@core/wallpaper/geometry"
import { computeLegibility, type Legibility, type RegionContent } from "@core/wallpaper/legibility"
import type { ClockColorName } from "@/config/appearance"

export type RegionView = { viewRef: RefObject<View | null>; content: RegionContent }

export type LegibilityState = {
  autoClockColor: ClockColorName
  isDrawingAreaDark: boolean
  getLegibility(regionName: string): Legibility
  /** Returns the function that removes the region. */
  addRegion(regionName: string, region: RegionView): () => void
  measureRegions(): void
}

/** Applies outside a LockBackdrop, where nothing is known about the background. */
export const [DEFAULT_LEGIBILITY] = computeLegibility([
  { area: UNIT_RECT, brightness: UNKNOWN_BRIGHTNESS, content: "text" },
])

export const LegibilityContext = createContext<LegibilityState>({
  autoClockColor: "neutral",
  isDrawingAreaDark: false,
  getLegibility: () => DEFAULT_LEGIBILITY,
  addRegion: () => () => {},
  measureRegions: () => {},
})
