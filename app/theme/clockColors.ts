import {
  computeMinContrast,
  type Legibility,
  TEXT_COLORS,
  type TextShade,
} from "@core/wallpaper/legibility"
import type { BundledWallpaperName, ClockColorName } from "@/config/appearance"

/** WCAG's ratio for large text. */
const MIN_CLOCK_CONTRAST = 3

/** Each colour has a shade for light text and one for dark, so that a choice suits any wallpaper. */
const CLOCK_COLORS: Record<ClockColorName, Record<TextShade, string>> = {
  blue: { light: "#A8D8FF", dark: "#30366B" },
  green: { light: "#A6F2C0", dark: "#1E4A30" },
  pink: { light: "#FFB8D6", dark: "#7A2440" },
  orange: { light: "#FFC9A3", dark: "#7A3E0C" },
  neutral: TEXT_COLORS,
}

/** The colour of "Auto" on a wallpaper that has one. On any other, it is the colour of the text. */
export const AUTO_CLOCK_COLORS: Partial<Record<BundledWallpaperName, ClockColorName>> = {
  peaks: "blue",
  orbit: "orange",
  petals: "green",
}

/** Returns the shade of `name` for the clock's region, or null when it is not readable there. */
export function findReadableClockColor(name: ClockColorName, region: Legibility): string | null {
  const color = CLOCK_COLORS[name][region.textShade]
  return computeMinContrast(color, region.background) >= MIN_CLOCK_CONTRAST ? color : null
}
