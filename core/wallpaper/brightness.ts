import { computeLuminance, encodeGamma, LUMINANCE_WEIGHTS, type Rgb } from "../color/color"

/**
 * The brightness of an area, as grey levels from 0 to 255. A scrim blends in sRGB, so each end uses
 * the measure that remains a bound after blending, for saturated colours too.
 */
export type Brightness = {
  /** The lowest luma (the weighted sum of the sRGB channels). */
  min: number
  /** The grey level of the highest luminance. */
  max: number
  mean: number
}

export const UNKNOWN_BRIGHTNESS: Brightness = { min: 0, max: 255, mean: 127 }

export function computeColorBrightness(color: Rgb): Brightness {
  const { red, green, blue } = LUMINANCE_WEIGHTS
  const min = red * color[0] + green * color[1] + blue * color[2]
  const max = encodeGamma(computeLuminance(color))
  return { min, max, mean: (min + max) / 2 }
}

/** Returns the brightness of an area that consists of `parts` of equal size. */
export function mergeBrightness(parts: Brightness[]): Brightness {
  return {
    min: Math.min(...parts.map((part) => part.min)),
    max: Math.max(...parts.map((part) => part.max)),
    mean: parts.reduce((sum, part) => sum + part.mean, 0) / parts.length,
  }
}

/** Returns `brightness` under a layer of the grey `level` at `opacity`. */
export function blendBrightness(
  brightness: Brightness,
  level: number,
  opacity: number
): Brightness {
  const blendLevel = (value: number): number => value + (level - value) * opacity
  const { min, max, mean } = brightness
  return { min: blendLevel(min), max: blendLevel(max), mean: blendLevel(mean) }
}
