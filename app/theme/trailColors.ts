import { TEXT_COLORS, type TextShade } from "@core/wallpaper/legibility"

export const DEFAULT_TRAIL_COLORS = { light: "#8CF5B0", dark: "#30366B" }

export const TRAIL_COLORS = [
  { name: "sky", light: "#7CC7FF", dark: "#0B4F9E" },
  { name: "lilac", light: "#C9A7FF", dark: "#5B2BB5" },
  { name: "pink", light: "#FF9EC7", dark: "#A3154F" },
  { name: "gold", light: "#FFD479", dark: "#7A4300" },
  { name: "neutral", ...TEXT_COLORS },
] as const

/** A preset is stored as its `light` colour, and drawn as `dark` on a light wallpaper. */
const PRESETS = [DEFAULT_TRAIL_COLORS, ...TRAIL_COLORS]

/** The fill of the swatch that opens the colour picker. */
export const CUSTOM_COLOR_GRADIENT = {
  colors: ["#FF6B6B", "#FFD479", "#6BE39A", "#5AB4FF", "#B583FF"],
  locations: [0.15, 0.35, 0.5, 0.65, 0.85],
  angle: 135,
}

/** The fill of the default trail's swatch: half of each of its colours. */
export const AUTO_COLOR_GRADIENT = {
  colors: [DEFAULT_TRAIL_COLORS.light, DEFAULT_TRAIL_COLORS.dark],
  locations: [0.49, 0.51],
  angle: 135,
}

type TrailColorSettings = { trailColor: string | null; customTrailColor: string | null }

/** Returns undefined for the invisible trail, and for a custom colour even if it equals a preset. */
export function findTrailPreset({
  trailColor,
  customTrailColor,
}: TrailColorSettings): Record<TextShade, string> | undefined {
  if (trailColor === customTrailColor) return undefined
  return PRESETS.find(({ light }) => light === trailColor)
}
