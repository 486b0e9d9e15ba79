import { computeBounds, type Drawing, type Stroke } from "./drawing"

type Vector = { x: number; y: number }

/** A stroke measured in the unit box of its drawing. */
export type Path = {
  stroke: Stroke
  /** A point of `stroke` maps to `(point - origin) * scale`. */
  origin: Vector
  scale: Vector
  /** The arc length from the start of the path to each point of `stroke`. */
  offsets: number[]
  length: number
}

/**
 * Scales a drawing into the unit box. Each axis is divided by the mean of its own extent and the
 * longer extent, which absorbs part of a change in aspect ratio and keeps a thin drawing thin.
 */
export function createPaths(drawing: Drawing): Path[] {
  const { left, top, width, height } = computeBounds(drawing)
  const size = Math.max(width, height, Number.EPSILON)
  const origin = { x: left, y: top }
  const scale = { x: 2 / (width + size), y: 2 / (height + size) }
  return drawing
    .filter((stroke) => stroke.length > 0)
    .map((stroke) => {
      const offsets = computeOffsets(stroke, scale)
      return { stroke, origin, scale, offsets, length: offsets[offsets.length - 1] }
    })
}

function computeOffsets(stroke: Stroke, { x: scaleX, y: scaleY }: Vector): number[] {
  let { x: previousX, y: previousY } = stroke[0]
  let offset = 0
  const offsets = [offset]
  for (let index = 1; index < stroke.length; index++) {
    const { x, y } = stroke[index]
    const dx = (x - previousX) * scaleX
    const dy = (y - previousY) * scaleY
    previousX = x
    previousY = y
    offset += Math.sqrt(dx * dx + dy * dy)
    offsets[index] = offset
  }
  return offsets
}

/** Returns the position in the unit box at arc length `offset`, clamped to the path's ends. */
export function getPosition(path: Path, offset: number): Vector {
  const { stroke, origin, scale, offsets, length } = path
  let low = 0
  let high = offsets.length - 1
  let fraction = offset <= 0 ? 0 : 1
  if (offset > 0 && offset < length) {
    while (high - low > 1) {
      const middle = (low + high) >> 1
      if (offsets[middle] <= offset) low = middle
      else high = middle
    }
    fraction = (offset - offsets[low]) / (offsets[high] - offsets[low])
  }
  const start = stroke[low]
  const end = stroke[high]
  return {
    x: (start.x - origin.x + fraction * (end.x - start.x)) * scale.x,
    y: (start.y - origin.y + fraction * (end.y - start.y)) * scale.y,
  }
}
