import type { Drawing, Stroke } from "@core/gesture/drawing"

type Position = [x: number, y: number]

export const TOUCH_INTERVAL_MS = 16
const POINTS_PER_EDGE = 12

/** Each shape fits a 200 dp square. */
const SHAPES = {
  Z: [tracePolyline([20, 20], [180, 20], [20, 180], [180, 180])],
  X: [tracePolyline([20, 20], [180, 180]), tracePolyline([180, 20], [20, 180])],
  I: [tracePolyline([104, 20], [96, 180])],
  L: [tracePolyline([44, 20], [40, 180], [160, 178])],
  O: [traceCurve(40, (angle) => [100 + 80 * Math.sin(angle), 100 - 80 * Math.cos(angle)])],
  loops: [
    traceCurve(90, (angle) => [
      10 + 28 * angle + 26 * Math.sin(3 * angle),
      170 - (80 - 7 * angle) * (1 - Math.cos(3 * angle)),
    ]),
  ],
} satisfies Record<string, Position[][]>

export type ShapeName = keyof typeof SHAPES

/** Returns `shape` with a few dp of distortion, which differs for each `variant`. */
export function createDrawing(shape: ShapeName, variant = 3): Drawing {
  return SHAPES[shape].map((positions): Stroke =>
    positions.map(([x, y], index) => ({
      x: Math.round(x + 3 * Math.sin(y / 45 + variant)),
      y: Math.round(y + 3 * Math.cos(x / 55 + variant)),
      t: index * TOUCH_INTERVAL_MS,
    }))
  )
}

export function createSamples(shape: ShapeName): Drawing[] {
  return [0, 1, 2].map((variant) => createDrawing(shape, variant))
}

export function createSignatureSamples(shape: ShapeName): Drawing[] {
  return [0, 1, 2, 4, 5].map((variant) => createDrawing(shape, variant))
}

function tracePolyline(...corners: Position[]): Position[] {
  const edges = corners.slice(1).flatMap(([endX, endY], edgeIndex) => {
    const [startX, startY] = corners[edgeIndex]
    return Array.from({ length: POINTS_PER_EDGE }, (_, index): Position => {
      const fraction = (index + 1) / POINTS_PER_EDGE
      return [startX + (endX - startX) * fraction, startY + (endY - startY) * fraction]
    })
  })
  return [corners[0], ...edges]
}

/** Samples `getPosition` over one full turn. */
function traceCurve(pointCount: number, getPosition: (angle: number) => Position): Position[] {
  return Array.from({ length: pointCount }, (_, index) =>
    getPosition((2 * Math.PI * index) / (pointCount - 1))
  )
}
