/** A touch position in dp. `t` is the time in milliseconds since the drawing began. */
export type Point = { x: number; y: number; t: number }
export type Stroke = Point[]
export type Drawing = Stroke[]

export const STROKE_MODES = ["single", "multi"] as const
export type StrokeMode = (typeof STROKE_MODES)[number]

export type Size = { width: number; height: number }
export type Bounds = Size & { left: number; top: number }
export type DrawingLimit = "strokeCount" | "pointCount"

export const MAX_STROKE_COUNT = 32
export const MAX_POINT_COUNT = 4_000
export const MIN_POINT_COUNT = 10
export const MAX_TAP_SIZE_DP = 24

export function countPoints(drawing: Drawing): number {
  return drawing.reduce((pointCount, stroke) => pointCount + stroke.length, 0)
}

export function computeBounds(drawing: Pick<Point, "x" | "y">[][]): Bounds {
  let left = Infinity
  let top = Infinity
  let right = -Infinity
  let bottom = -Infinity
  for (const stroke of drawing) {
    for (let index = 0; index < stroke.length; index++) {
      const { x, y } = stroke[index]
      if (x < left) left = x
      if (x > right) right = x
      if (y < top) top = y
      if (y > bottom) bottom = y
    }
  }
  return { left, top, width: right - left, height: bottom - top }
}

/** Returns the longer side of the bounds. */
export function computeSize(drawing: Drawing): number {
  const { width, height } = computeBounds(drawing)
  return Math.max(width, height)
}

/** A tap has fewer than 10 points or fits in 24 dp. The rule applies to the whole drawing. */
export function isTap(drawing: Drawing): boolean {
  if (countPoints(drawing) < MIN_POINT_COUNT) return true
  return drawing.every(isDot) && computeSize(drawing) <= MAX_TAP_SIZE_DP
}

/** Unlike isTap, this is false for a fast stroke that has few points. */
export function isDot(stroke: Stroke): boolean {
  // This ends after a few points of a long stroke, whereas computeSize reads all of them.
  const isNearStart = stroke.every(
    ({ x, y }) => Math.max(Math.abs(x - stroke[0].x), Math.abs(y - stroke[0].y)) <= MAX_TAP_SIZE_DP
  )
  return isNearStart && computeSize([stroke]) <= MAX_TAP_SIZE_DP
}

export function findExceededLimit(drawing: Drawing): DrawingLimit | null {
  if (drawing.length > MAX_STROKE_COUNT) return "strokeCount"
  if (countPoints(drawing) > MAX_POINT_COUNT) return "pointCount"
  return null
}
