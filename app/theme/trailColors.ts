/** The default trail is stored as `light`, and drawn as `dark` on a light wallpaper. */
export const DEFAULT_TRAIL_COLORS = { light: "#8CF5B0", dark: "#30366B" }

export const TRAIL_COLORS = [
  { name: "sky", color: "#7CC7FF" },
  { name: "lilac", color: "#C9A7FF" },
  { name: "pink", color: "#FF9EC7" },
  { name: "gold", color: "#FFD479" },
  { name: "white", color: "#FFFFFF" },
] as const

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

export function isCustomTrailColor(trailColor: string | null): boolean {
  const swatchColors = [null, DEFAULT_TRAIL_COLORS.light, ...TRAIL_COLORS.map(({ color }) => color)]
  return !swatchColors.includes(trailColor)
}
