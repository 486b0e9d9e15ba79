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

/**
 * Returns `count` positions in the unit box, at the arc lengths `firstOffset + index * spacing`.
 * An arc length outside the path gives the nearer end.
 */
export function samplePositions(
  { stroke, origin, scale, offsets, length }: Path,
  firstOffset: number,
  spacing: number,
  count: number
): Vector[] {
  const lastPoint = stroke[stroke.length - 1]
  const positions: Vector[] = []
  let endIndex = 0
  for (let index = 0; index < count; index++) {
    const offset = firstOffset + index * spacing
    let { x, y } = offset <= 0 ? stroke[0] : lastPoint
    if (offset > 0 && offset < length) {
      while (offsets[endIndex] <= offset) endIndex++
      const start = stroke[endIndex - 1]
      const end = stroke[endIndex]
      const startOffset = offsets[endIndex - 1]
      const fraction = (offset - startOffset) / (offsets[endIndex] - startOffset)
      x = start.x + fraction * (end.x - start.x)
      y = start.y + fraction * (end.y - start.y)
    }
    positions[index] = { x: (x - origin.x) * scale.x, y: (y - origin.y) * scale.y }
  }
  return positions
}
