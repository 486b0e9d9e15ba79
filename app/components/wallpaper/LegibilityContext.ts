import { createContext, type RefObject } from "react"
import type { View } from "react-native"

import { UNKNOWN_BRIGHTNESS } from "@core/wallpaper/brightness"
import { UNIT_RECT } from "@core/wallpaper/geometry"
import { computeLegibility, type Legibility, type TextShade } from "@core/wallpaper/legibility"

export type RegionView = { viewRef: RefObject<View | null>; hasControls: boolean }

export type LegibilityState = {
  /** The shade that stands out in the middle of the screen, where the owner draws. */
  trailShade: TextShade
  getLegibility(regionName: string): Legibility
  /** Returns the function that removes the region. */
  addRegion(regionName: string, region: RegionView): () => void
  measureRegions(): void
}

/** Applies outside a LegibilityProvider, where nothing is known about the background. */
const [DEFAULT_LEGIBILITY] = computeLegibility([
  { area: UNIT_RECT, brightness: UNKNOWN_BRIGHTNESS, hasControls: false },
])

export const LegibilityContext = createContext<LegibilityState>({
  trailShade: DEFAULT_LEGIBILITY.textShade,
  getLegibility: () => DEFAULT_LEGIBILITY,
  addRegion: () => () => {},
  measureRegions: () => {},
})
