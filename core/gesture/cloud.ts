import type { Drawing } from "./drawing"
import { createPaths, getPosition, type Path } from "./path"

export const CLOUD_POINT_COUNT = 64
const DOT_LENGTH = 0.1
const ORIENTATION_WEIGHT = 0.17
const CURVATURE_SPAN = 0.15

export type CloudPoint = {
  x: number
  y: number
  orientationX: number
  orientationY: number
  curvatureX: number
  curvatureY: number
}
export type Cloud = { points: CloudPoint[]; length: number }

export function createCloud(drawing: Drawing): Cloud {
  const paths = createPaths(drawing)
  const lengths = paths.map((path) => Math.max(path.length, DOT_LENGTH))
  const counts = paths.map(() => 1)
  for (let total = paths.length; total < CLOUD_POINT_COUNT; total++) {
    const priorities = lengths.map((length, index) => length / (counts[index] + 0.5))
    counts[priorities.indexOf(Math.max(...priorities))]++
  }
  const points = paths.flatMap((path, index) => samplePath(path, counts[index]))
  const centroidX = points.reduce((sum, { x }) => sum + x, 0) / points.length
  const centroidY = points.reduce((sum, { y }) => sum + y, 0) / points.length
  for (const point of points) {
    point.x -= centroidX
    point.y -= centroidY
  }
  return { points, length: lengths.reduce((sum, length) => sum + length, 0) }
}

function samplePath(path: Path, pointCount: number): CloudPoint[] {
  const spacing = path.length / pointCount
  const weight = path.length < DOT_LENGTH ? 0 : ORIENTATION_WEIGHT
  return Array.from({ length: pointCount }, (_, index) => {
    const offset = (index + 0.5) * spacing
    const { x, y } = getPosition(path, offset)
    const previous = getPosition(path, offset - spacing)
    const next = getPosition(path, offset + spacing)
    const before = getPosition(path, offset - CURVATURE_SPAN)
    const after = getPosition(path, offset + CURVATURE_SPAN)
    const angle = Math.atan2(next.y - previous.y, next.x - previous.x)
    return {
      x,
      y,
      orientationX: weight * Math.cos(2 * angle),
      orientationY: weight * Math.sin(2 * angle),
      curvatureX: (before.x + after.x) / 2 - x,
      curvatureY: (before.y + after.y) / 2 - y,
    }
  })
}
