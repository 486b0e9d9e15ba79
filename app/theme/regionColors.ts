import {
  CONTROL_FILL_OPACITY,
  type Legibility,
  TEXT_COLORS,
  type TextShade,
} from "@core/wallpaper/legibility"

import { type Colors, lightColors, wallpaperColors } from "./colors"

const LIGHT_TEXT_FILL = `rgba(255, 255, 255, ${CONTROL_FILL_OPACITY})`
const DARK_TEXT_FILL = "rgba(255, 255, 255, 0.6)"

/**
 * For content over a wallpaper, by the shade of its text. The scrim is the least that `text` needs,
 * so every other text colour equals it.
 */
export const REGION_COLORS: Record<TextShade, Colors> = {
  light: {
    ...wallpaperColors,
    text: TEXT_COLORS.light,
    textSecondary: TEXT_COLORS.light,
    card: LIGHT_TEXT_FILL,
    controlBackground: LIGHT_TEXT_FILL,
  },
  dark: {
    ...lightColors,
    text: TEXT_COLORS.dark,
    textSecondary: TEXT_COLORS.dark,
    card: DARK_TEXT_FILL,
    controlBackground: DARK_TEXT_FILL,
    controlBorder: "rgba(0, 0, 0, 0.14)",
    track: "rgba(0, 0, 0, 0.16)",
    pressed: "rgba(0, 0, 0, 0.12)",
  },
}

/** This fill gives white text 4.5:1 on any background. */
const DARK_FILL_COLORS: Colors = {
  ...REGION_COLORS.light,
  controlBackground: "rgba(32, 32, 32, 0.64)",
}

export function getRegionColors({ textShade, isFillRequired }: Legibility): Colors {
  return isFillRequired && textShade === "light" ? DARK_FILL_COLORS : REGION_COLORS[textShade]
}
