export const BUNDLED_WALLPAPER_NAMES = ["forest", "dusk", "ocean", "ember", "mist"] as const
export type BundledWallpaperName = (typeof BUNDLED_WALLPAPER_NAMES)[number]

export type Gradient = { from: string; to: string; angle: number }

export type WallpaperSource =
  | { kind: "bundled"; name: BundledWallpaperName }
  | { kind: "gradient"; gradient: Gradient }
  | { kind: "image"; path: string }

export const UNLOCK_ANIMATIONS = ["none", "fade", "slide", "zoom"] as const
export type UnlockAnimation = (typeof UNLOCK_ANIMATIONS)[number]

export const DATE_STYLES = ["short", "long"] as const
export const CLOCK_POSITIONS = ["top", "center"] as const

export type ClockSettings = {
  h24: boolean
  showSeconds: boolean
  dateStyle: (typeof DATE_STYLES)[number]
  position: (typeof CLOCK_POSITIONS)[number]
}

export const MIN_TRAIL_WIDTH = 2
export const MAX_TRAIL_WIDTH = 20
export const MAX_GRADIENT_ANGLE = 360
export const MAX_MESSAGE_LENGTH = 80
