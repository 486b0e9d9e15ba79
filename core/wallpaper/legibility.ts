import {
  computeLuminance,
  computeLuminanceRatio,
  convertHexToRgb,
  decodeGamma,
  encodeGamma,
} from "../color/color"
import { clampValue } from "../math/math"
import { blendBrightness, type Brightness } from "./brightness"
import { type Rect } from "./geometry"

/** Light text takes a black scrim, and dark text a white one. */
export type TextShade = "light" | "dark"

/** Text alone; text that can also lie on a button or a card; a keypad; or only icons on buttons. */
export type RegionContent = "text" | "controls" | "keys" | "icons"

/** A part of the screen that holds text, with the wallpaper's brightness behind it. */
export type TextRegion = { area: Rect; brightness: Brightness; content: RegionContent }

export type Legibility = {
  area: Rect
  textShade: TextShade
  scrimOpacity: number
  /** Whether the fill of its keys or buttons has to give the contrast, in place of a scrim. */
  isFillRequired: boolean
  /** The wallpaper under the scrim. */
  background: Brightness
}

export const TEXT_COLORS = { light: "#FFFFFF", dark: "#1A1A1A" }

/** The opacity of the white fill of a key, button or card under light text. */
export const CONTROL_FILL_OPACITY = 0.13

/** The distance in dp over which a scrim fades out above and below its region. */
export const SCRIM_FADE_LENGTH = 96

/** WCAG's 4.5:1, with a margin for rounding and for pixels between the samples. */
const TEXT_CONTRAST = 4.65
const ICON_CONTRAST = 3

const MAX_LEVEL_UNDER_LIGHT_TEXT = encodeGamma(1.05 / TEXT_CONTRAST - 0.05)
const MAX_LEVEL_UNDER_LIGHT_ICON = encodeGamma(1.05 / ICON_CONTRAST - 0.05)
const MIN_LEVEL_UNDER_DARK_TEXT = encodeGamma(
  (computeLuminance(convertHexToRgb(TEXT_COLORS.dark)) + 0.05) * TEXT_CONTRAST - 0.05
)

/** A white scrim desaturates a picture, so it must change less than a black one to be chosen. */
const WHITE_SCRIM_PENALTY = 2

/** A keypad covers half of the screen, so a stronger scrim would hide the wallpaper's colours. */
const MAX_KEYPAD_SCRIM_OPACITIES: Record<TextShade, number> = { light: 0.3, dark: 0 }

/** Returns, for each of `regions`, a text shade and the least scrim that gives it 4.5:1. */
export function computeLegibility(regions: TextRegion[]): Legibility[] {
  const groups = groupAdjacentRegions(regions)
  const darkTextRegions = groups.filter((group) => chooseTextShade(group) === "dark").flat()
  return regions.map((region) => {
    const textShade = darkTextRegions.includes(region) ? "dark" : "light"
    return region.content === "icons"
      ? chooseButtonFill(region, textShade)
      : applyScrim(region, textShade)
  })
}

/** Returns the lowest contrast ratio between `color` and any part of `background`. */
export function computeMinContrast(color: string, background: Brightness): number {
  const luminance = computeLuminance(convertHexToRgb(color))
  const nearestLuminance = clampValue(
    luminance,
    decodeGamma(background.min),
    decodeGamma(background.max)
  )
  return computeLuminanceRatio(luminance, nearestLuminance)
}

/** A scrim reaches the regions near its own, so those have to share its text shade. */
function groupAdjacentRegions(regions: TextRegion[]): TextRegion[][] {
  const groups: TextRegion[][] = []
  let groupBottom = -Infinity
  for (const region of [...regions].sort((first, second) => first.area.top - second.area.top)) {
    const { top, height } = region.area
    if (top - groupBottom >= SCRIM_FADE_LENGTH) groups.push([])
    groups[groups.length - 1].push(region)
    groupBottom = Math.max(groupBottom, top + height)
  }
  return groups
}

function chooseTextShade(regions: TextRegion[]): TextShade {
  const whiteScrimCost = WHITE_SCRIM_PENALTY * computeScrimCost(regions, "dark")
  return whiteScrimCost < computeScrimCost(regions, "light") ? "dark" : "light"
}

/** Returns how much the scrims for `textShade` would change the wallpaper. */
function computeScrimCost(regions: TextRegion[], textShade: TextShade): number {
  return regions.reduce((cost, region) => {
    const { background } = applyScrim(region, textShade)
    return cost + Math.abs(background.mean - region.brightness.mean) * region.area.height
  }, 0)
}

/** Returns the least scrim that gives `textShade` 4.5:1 in `region`, or none if its keys give that. */
export function applyScrim(region: TextRegion, textShade: TextShade): Legibility {
  const { area, brightness } = region
  const requiredOpacity = Math.max(computeRequiredOpacity(region, textShade), 0)
  const isFillRequired =
    region.content === "keys" && requiredOpacity > MAX_KEYPAD_SCRIM_OPACITIES[textShade]
  const scrimOpacity = isFillRequired ? 0 : requiredOpacity
  const background = blendBrightness(brightness, textShade === "light" ? 0 : 255, scrimOpacity)
  return { area, textShade, scrimOpacity, isFillRequired, background }
}

/** The result is negative when the region needs no scrim. */
function computeRequiredOpacity(region: TextRegion, textShade: TextShade): number {
  const { min, max } = region.brightness
  if (textShade === "dark") return 1 - (255 - MIN_LEVEL_UNDER_DARK_TEXT) / Math.max(255 - min, 1)
  const maxLevel =
    region.content === "controls" || region.content === "keys"
      ? removeControlFill(MAX_LEVEL_UNDER_LIGHT_TEXT)
      : MAX_LEVEL_UNDER_LIGHT_TEXT
  return 1 - maxLevel / Math.max(max, 1)
}

/** A scrim would cover too much of the wallpaper for a button in a corner. */
function chooseButtonFill({ area, brightness }: TextRegion, textShade: TextShade): Legibility {
  const isFillRequired =
    textShade === "light" && brightness.max > removeControlFill(MAX_LEVEL_UNDER_LIGHT_ICON)
  return { area, textShade, scrimOpacity: 0, isFillRequired, background: brightness }
}

/** Returns the grey level that a control's white fill raises to `level`. */
function removeControlFill(level: number): number {
  return (level - 255 * CONTROL_FILL_OPACITY) / (1 - CONTROL_FILL_OPACITY)
}
