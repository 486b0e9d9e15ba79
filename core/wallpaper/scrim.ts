import { clampValue } from "../math/math"
import { type Legibility, SCRIM_FADE_LENGTH, type TextShade } from "./legibility"

/** The stops of a gradient from the top of the screen (location 0) to its bottom (location 1). */
type ScrimGradient = { colors: string[]; locations: number[] }

export type ScrimStop = { location: number; isWhite: boolean; opacity: number }

const FADE_STEP_COUNT = 8
const FADE_DISTANCES = Array.from(
  { length: FADE_STEP_COUNT + 1 },
  (_, step) => (SCRIM_FADE_LENGTH * step) / FADE_STEP_COUNT
)

/** Returns one gradient that holds the scrim of every region, or null when none needs one. */
export function buildScrimGradient(
  regions: Legibility[],
  screenHeight: number
): ScrimGradient | null {
  const coveredRegions = regions.filter((region) => region.scrimOpacity > 0)
  if (coveredRegions.length === 0) return null

  const stops = buildScrimStops(coveredRegions, screenHeight)
  return { colors: stops.map(formatStopColor), locations: stops.map(({ location }) => location) }
}

/** Returns the stops from y = 0 (location 0) to y = `height` (location 1). */
export function buildScrimStops(regions: Legibility[], height: number): ScrimStop[] {
  const positions = regions.flatMap(listStopPositions).map((y) => clampValue(y, 0, height))
  return [...new Set([0, ...positions, height])]
    .sort((first, second) => first - second)
    .map((y) => ({ location: y / height, ...computeScrimColor(regions, y) }))
}

/** Returns white stops that are opaque up to the location `start`, and transparent at 1. */
export function buildFadeStops(start: number): ScrimStop[] {
  return FADE_DISTANCES.map((distance) => ({
    location: start + ((1 - start) * distance) / SCRIM_FADE_LENGTH,
    isWhite: true,
    opacity: computeFadeWeight(distance),
  }))
}

function formatStopColor({ isWhite, opacity }: ScrimStop): string {
  return `rgba(${isWhite ? "255, 255, 255" : "0, 0, 0"}, ${opacity.toFixed(3)})`
}

function listStopPositions({ area }: Legibility): number[] {
  return FADE_DISTANCES.flatMap((distance) => [
    area.top - distance,
    area.top + area.height + distance,
  ])
}

function computeScrimColor(regions: Legibility[], y: number): Omit<ScrimStop, "location"> {
  const blackOpacity = computeOpacity(regions, "light", y)
  const whiteOpacity = computeOpacity(regions, "dark", y)
  // Android does not premultiply stops, so transparent black would tint the edge of a white scrim.
  const isWhite =
    whiteOpacity >= blackOpacity &&
    regions.some((region) => region.textShade === "dark" && isWithinFade(region, y))
  return { isWhite, opacity: Math.abs(blackOpacity - whiteOpacity) }
}

/**
 * The strongest scrim at `y` applies, or the weighted mean of all if that is higher. The mean closes
 * the bright stripe between two regions whose scrims both fade there.
 */
function computeOpacity(regions: Legibility[], textShade: TextShade, y: number): number {
  let weightSum = 0
  let opacitySum = 0
  let maxOpacity = 0
  for (const region of regions.filter((each) => each.textShade === textShade)) {
    const weight = computeFadeWeight(computeDistance(region, y))
    weightSum += weight
    opacitySum += weight * region.scrimOpacity
    maxOpacity = Math.max(maxOpacity, weight * region.scrimOpacity)
  }
  return Math.max(maxOpacity, opacitySum / Math.max(weightSum, 1))
}

function computeFadeWeight(distance: number): number {
  const progress = Math.min(distance / SCRIM_FADE_LENGTH, 1)
  return (1 + Math.cos(Math.PI * progress)) / 2
}

function isWithinFade(region: Legibility, y: number): boolean {
  return Math.round(computeDistance(region, y)) <= SCRIM_FADE_LENGTH
}

function computeDistance({ area }: Legibility, y: number): number {
  return Math.max(area.top - y, y - area.top - area.height, 0)
}
