import type { Gradient } from "@core/wallpaper/gradient"
import type { Photo } from "@core/wallpaper/photo"

export const BUNDLED_WALLPAPER_NAMES = [
  "aurora",
  "peaks",
  "orbit",
  "petals",
  "forest",
  "dusk",
  "ocean",
  "ember",
  "mist",
] as const
export type BundledWallpaperName = (typeof BUNDLED_WALLPAPER_NAMES)[number]

export type WallpaperSource =
  | { kind: "bundled"; name: BundledWallpaperName }
  | { kind: "gradient"; gradient: Gradient }
  | { kind: "image"; photo: Photo }

export const UNLOCK_ANIMATIONS = ["none", "fade", "slide", "zoom"] as const
export type UnlockAnimation = (typeof UNLOCK_ANIMATIONS)[number]

export const DATE_STYLES = ["short", "long"] as const
export const CLOCK_POSITIONS = ["top", "center"] as const

export const CLOCK_STYLES = ["classic", "light", "stacked", "serif"] as const
export type ClockStyle = (typeof CLOCK_STYLES)[number]

export const CLOCK_COLOR_NAMES = ["blue", "green", "pink", "orange", "neutral"] as const
export type ClockColorName = (typeof CLOCK_COLOR_NAMES)[number]

export const MIN_TRAIL_WIDTH = 2
export const MAX_TRAIL_WIDTH = 20
export const MAX_MESSAGE_LENGTH = 80
