import type { Drawing, Point } from "./drawing"

type SegmentEnds = { isStrokeStart: boolean; isStrokeEnd: boolean }

/**
 * Returns SVG path data that smooths `points` with quadratic curves through their midpoints.
 * Inside a stroke a segment begins and ends at a midpoint, so two segments that share two points
 * join with the same tangent.
 */
export function buildSegmentPath(points: Point[], ends: SegmentEnds): string {
  const lastIndex = points.length - 1
  const start = ends.isStrokeStart ? formatPoint(points[0]) : formatMidpoint(points[0], points[1])
  let path = `M${start}`
  for (let index = 1; index < lastIndex; index++) {
    path += `Q${formatPoint(points[index])} ${formatMidpoint(points[index], points[index + 1])}`
  }
  return ends.isStrokeEnd ? `${path}L${formatPoint(points[lastIndex])}` : path
}

export function buildDrawingPath(drawing: Drawing): string {
  return drawing
    .map((stroke) => buildSegmentPath(stroke, { isStrokeStart: true, isStrokeEnd: true }))
    .join("")
}

function formatPoint({ x, y }: Pick<Point, "x" | "y">): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`
}

function formatMidpoint(first: Point, second: Point): string {
  return formatPoint({ x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 })
}
