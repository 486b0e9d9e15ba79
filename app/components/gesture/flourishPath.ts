import { StrokeTrail, type TrailSegment } from "@core/gesture/strokeTrail"

/** Cubic curves in a box of FLOURISH_BOX_SIZE a side. */
export const FLOURISH_PATH =
  "M8 72 C26 66 46 38 48 20 C49 6 33 8 31 28 C29 50 33 84 46 80 C56 77 62 52 68 52 C73 52 68 72 76 72 C82 72 88 64 94 58"

const FLOURISH_BOX_SIZE = 100
const TOUCHES_PER_CURVE = 24

/** Returns the trail that a finger leaves when it draws the flourish `size` dp wide. */
export function buildFlourishTrail(size: number): TrailSegment[] {
  const coordinates = FLOURISH_PATH.split(/\D+/)
    .slice(1)
    .map((coordinate) => (Number(coordinate) * size) / FLOURISH_BOX_SIZE)
  const xValues = coordinates.filter((_, index) => index % 2 === 0)
  const yValues = coordinates.filter((_, index) => index % 2 === 1)

  const trail = new StrokeTrail({ x: xValues[0], y: yValues[0] })
  const segments: TrailSegment[] = []
  for (let startIndex = 0; startIndex < xValues.length - 1; startIndex += 3) {
    for (let step = 1; step <= TOUCHES_PER_CURVE; step++) {
      const segment = trail.addTouch({
        x: interpolateCubic(xValues.slice(startIndex), step / TOUCHES_PER_CURVE),
        y: interpolateCubic(yValues.slice(startIndex), step / TOUCHES_PER_CURVE),
      })
      if (segment) segments.push(segment)
    }
  }
  return [...segments, trail.buildActiveSegment()]
}

function interpolateCubic([start, first, second, end]: number[], t: number): number {
  const rest = 1 - t
  return rest ** 3 * start + 3 * rest ** 2 * t * first + 3 * rest * t ** 2 * second + t ** 3 * end
}
