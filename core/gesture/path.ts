import { computeBounds, type Drawing, type Stroke } from "./drawing"

export type Vector = { x: number; y: number }

/** A stroke in the unit box. `offsets[index]` is the arc length from its start to that vertex. */
export type Path = { xs: number[]; ys: number[]; offsets: number[]; length: number }

export function createPaths(drawing: Drawing): Path[] {
  const { left, top, width, height } = computeBounds(drawing)
  const size = Math.max(width, height) || 1
  const scale = { x: 2 / (width + size), y: 2 / (height + size) }
  return drawing
    .filter((stroke) => stroke.length > 0)
    .map((stroke) => createPath(stroke, { x: left, y: top }, scale))
}

function createPath(stroke: Stroke, origin: Vector, scale: Vector): Path {
  const xs = stroke.map(({ x }) => (x - origin.x) * scale.x)
  const ys = stroke.map(({ y }) => (y - origin.y) * scale.y)
  const offsets = [0]
  let length = 0
  for (let index = 1; index < xs.length; index++) {
    length += Math.hypot(xs[index] - xs[index - 1], ys[index] - ys[index - 1])
    offsets.push(length)
  }
  return { xs, ys, offsets, length }
}

/** Returns the position at an arc length, clamped to the ends of the path. */
export function getPosition({ xs, ys, offsets, length }: Path, offset: number): Vector {
  let low = 0
  let high = offsets.length - 1
  if (offset <= 0) return { x: xs[low], y: ys[low] }
  if (offset >= length) return { x: xs[high], y: ys[high] }
  while (high - low > 1) {
    const middle = (low + high) >> 1
    if (offsets[middle] <= offset) low = middle
    else high = middle
  }
  const fraction = (offset - offsets[low]) / (offsets[high] - offsets[low])
  return {
    x: xs[low] + fraction * (xs[high] - xs[low]),
    y: ys[low] + fraction * (ys[high] - ys[low]),
  }
}
