import type { Drawing, Point, Stroke } from "./drawing"

/** Returns SVG path data that smooths each stroke with quadratic curves through its midpoints. */
export function buildDrawingPath(drawing: Drawing): string {
  return drawing.map(buildStrokePath).join("")
}

function buildStrokePath(stroke: Stroke): string {
  const lastIndex = stroke.length - 1
  let path = `M${formatPoint(stroke[0])}`
  for (let index = 1; index < lastIndex; index++) {
    path += `Q${formatPoint(stroke[index])} ${formatMidpoint(stroke[index], stroke[index + 1])}`
  }
  return `${path}L${formatPoint(stroke[lastIndex])}`
}

function formatPoint({ x, y }: Pick<Point, "x" | "y">): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`
}

function formatMidpoint(first: Point, second: Point): string {
  return formatPoint({ x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 })
}
