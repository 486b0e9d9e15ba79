import { z } from "zod"

import { convertHexToRgb, HexColorSchema, type Rgb } from "../color/color"
import { type Brightness, computeColorBrightness, mergeBrightness } from "./brightness"
import type { Rect, Size } from "./geometry"

export const MAX_GRADIENT_ANGLE = 360

export const GradientSchema = z.object({
  from: HexColorSchema,
  to: HexColorSchema,
  /** Degrees clockwise, as in CSS: 0 points up. */
  angle: z.int().min(0).max(MAX_GRADIENT_ANGLE),
})

export type Gradient = z.infer<typeof GradientSchema>

/** `offset` runs from 0 to 1, and `color` is "#RRGGBB". */
export type ColorStop = [offset: number, color: string]

const STEP_COUNT = 8

/** Returns the brightness of `stops`, which ascend by offset, between two offsets. */
export function computeStopsBrightness(stops: ColorStop[], start: number, end: number): Brightness {
  // A blend of two colours can be darker than both, so the range is sampled throughout.
  const sampledColors = Array.from({ length: STEP_COUNT + 1 }, (_, step) =>
    interpolateColor(stops, start + ((end - start) * step) / STEP_COUNT)
  )
  const stopColors = stops
    .filter(([offset]) => offset > start && offset < end)
    .map(([, color]) => convertHexToRgb(color))
  return mergeBrightness([...sampledColors, ...stopColors].map(computeColorBrightness))
}

/** Returns the brightness of `area` when `gradient` fills `screen`. */
export function computeGradientBrightness(
  { from, to, angle }: Gradient,
  area: Rect,
  screen: Size
): Brightness {
  const directionX = Math.sin((angle * Math.PI) / 180)
  const directionY = -Math.cos((angle * Math.PI) / 180)
  const projectSize = ({ width, height }: Size): number =>
    Math.abs(width * directionX) + Math.abs(height * directionY)

  const centerX = area.left + (area.width - screen.width) / 2
  const centerY = area.top + (area.height - screen.height) / 2
  const centerOffset = 0.5 + (centerX * directionX + centerY * directionY) / projectSize(screen)
  const halfSpan = projectSize(area) / projectSize(screen) / 2
  const stops: ColorStop[] = [
    [0, from],
    [1, to],
  ]
  return computeStopsBrightness(stops, centerOffset - halfSpan, centerOffset + halfSpan)
}

function interpolateColor(stops: ColorStop[], offset: number): Rgb {
  const nextIndex = stops.findIndex(([stopOffset]) => stopOffset > offset)
  if (nextIndex === 0) return convertHexToRgb(stops[0][1])
  if (nextIndex === -1) return convertHexToRgb(stops[stops.length - 1][1])

  const [startOffset, startColor] = stops[nextIndex - 1]
  const [endOffset, endColor] = stops[nextIndex]
  const progress = (offset - startOffset) / (endOffset - startOffset)
  const endChannels = convertHexToRgb(endColor)
  const [red, green, blue] = convertHexToRgb(startColor).map(
    (channel, index) => channel + (endChannels[index] - channel) * progress
  )
  return [red, green, blue]
}
