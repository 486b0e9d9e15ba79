import { clampValue } from "../math/math"
import { type Legibility, SCRIM_FADE_LENGTH, type TextShade } from "./legibility"

/** The stops of a gradient from the top of the screen (location 0) to its bottom (location 1). */
type ScrimGradient = { colors: string[]; locations: number[] }

const FADE_STEP_COUNT = 8

/** Returns one gradient that holds the scrim of every region, or null when none needs one. */
export function buildScrimGradient(
  regions: Legibility[],
  screenHeight: number
): ScrimGradient | null {
  const coveredRegions = regions.filter((region) => region.scrimOpacity > 0)
  if (coveredRegions.length === 0) return null

  const positions = coveredRegions
    .flatMap(listStopPositions)
    .map((y) => clampValue(y, 0, screenHeight))
  const sortedPositions = [...new Set([0, ...positions, screenHeight])].sort(
    (first, second) => first - second
  )
  return {
    colors: sortedPositions.map((y) => computeScrimColor(coveredRegions, y)),
    locations: sortedPositions.map((y) => y / screenHeight),
  }
}

function listStopPositions({ area }: Legibility): number[] {
  return Array.from({ length: FADE_STEP_COUNT + 1 }, (_, step) => {
    const distance = (SCRIM_FADE_LENGTH * step) / FADE_STEP_COUNT
    return [area.top - distance, area.top + area.height + distance]
  }).flat()
}

function computeScrimColor(regions: Legibility[], y: number): string {
  const blackOpacity = computeOpacity(regions, "light", y)
  const whiteOpacity = computeOpacity(regions, "dark", y)
  // Android does not premultiply stops, so transparent black would tint the edge of a white scrim.
  const isWhite =
    whiteOpacity >= blackOpacity &&
    regions.some((region) => region.textShade === "dark" && isWithinFade(region, y))
  const opacity = Math.abs(blackOpacity - whiteOpacity).toFixed(3)
  return isWhite ? `rgba(255, 255, 255, ${opacity})` : `rgba(0, 0, 0, ${opacity})`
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
    const progress = Math.min(computeDistance(region, y) / SCRIM_FADE_LENGTH, 1)
    const weight = (1 + Math.cos(Math.PI * progress)) / 2
    weightSum += weight
    opacitySum += weight * region.scrimOpacity
    maxOpacity = Math.max(maxOpacity, weight * region.scrimOpacity)
  }
  return Math.max(maxOpacity, opacitySum / Math.max(weightSum, 1))
}

function isWithinFade(region: Legibility, y: number): boolean {
  return Math.round(computeDistance(region, y)) <= SCRIM_FADE_LENGTH
}

function computeDistance({ area }: Legibility, y: number): number {
  return Math.max(area.top - y, y - area.top - area.height, 0)
}
