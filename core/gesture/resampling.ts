import { type Path, samplePositions } from "./path"

const CLOUD_POINT_COUNT = 64

/**
 * A shorter path is a dot. It gets the points of a path of this length, so that the dot of "!"
 * affects the cost, and its orientation is scaled by its length, because it is mostly input noise.
 */
const DOT_LENGTH = 0.2

/** At this weight, 30 degrees of orientation cost as much as 0.17 of the box in position. */
const ORIENTATION_WEIGHT = 0.17

/** The arc length on each side of a point that gives its curvature. It exceeds input noise. */
const CURVATURE_SPAN = 0.2

/** Three 2-D features, none of which depends on the direction of the stroke. */
export type CloudPoint = {
  x: number
  y: number
  /** The tangent with its angle doubled, so that opposite directions are equal. */
  orientationX: number
  orientationY: number
  /** Points into a bend or back from a stroke's end, and is zero along a straight line. */
  curvatureX: number
  curvatureY: number
}

export function getEffectiveLength(path: Path): number {
  return Math.max(path.length, DOT_LENGTH)
}

/** Returns 64 points, shared among `paths` in proportion to their effective length. */
export function resamplePaths(paths: Path[]): CloudPoint[] {
  const pointCounts = allocatePoints(paths.map(getEffectiveLength))
  return paths.flatMap((path, index) => resamplePath(path, pointCounts[index]))
}

/** Apportions CLOUD_POINT_COUNT by the Sainte-Laguë (highest averages) method. */
function allocatePoints(lengths: number[]): number[] {
  const pointCounts = lengths.map(() => 0)
  const priorities = [...lengths]
  for (let total = 0; total < CLOUD_POINT_COUNT; total++) {
    let bestIndex = 0
    for (let index = 1; index < lengths.length; index++) {
      if (priorities[index] > priorities[bestIndex]) bestIndex = index
    }
    pointCounts[bestIndex]++
    priorities[bestIndex] = lengths[bestIndex] / (2 * pointCounts[bestIndex] + 1)
  }
  return pointCounts
}

/** Samples the middle of each of `pointCount` equal arcs, which is the same in both directions. */
function resamplePath(path: Path, pointCount: number): CloudPoint[] {
  const spacing = path.length / pointCount
  const weight = ORIENTATION_WEIGHT * Math.min(path.length / DOT_LENGTH, 1)
  const positions = samplePositions(path, spacing / 2, spacing, pointCount)
  const positionsBefore = samplePositions(path, spacing / 2 - CURVATURE_SPAN, spacing, pointCount)
  const positionsAfter = samplePositions(path, spacing / 2 + CURVATURE_SPAN, spacing, pointCount)
  const [pathStart, pathEnd] = samplePositions(path, 0, path.length, 2)

  return positions.map(({ x, y }, index) => {
    const isFirst = index === 0
    const isLast = index === pointCount - 1
    const previous = isFirst ? pathStart : positions[index - 1]
    const next = isLast ? pathEnd : positions[index + 1]
    const arcLength = spacing * ((isFirst ? 0.5 : 1) + (isLast ? 0.5 : 1))
    const dx = next.x - previous.x
    const dy = next.y - previous.y
    const chordLength = Math.sqrt(dx * dx + dy * dy)
    // The magnitude is weight * chordLength / arcLength, which shrinks at a sharp turn, where the
    // path has no single orientation. Squaring the chord as a complex number doubles its angle.
    const orientationScale = chordLength > 0 ? weight / (chordLength * arcLength) : 0
    const before = positionsBefore[index]
    const after = positionsAfter[index]
    return {
      x,
      y,
      orientationX: orientationScale * (dx * dx - dy * dy),
      orientationY: orientationScale * 2 * dx * dy,
      curvatureX: (before.x + after.x) / 2 - x,
      curvatureY: (before.y + after.y) / 2 - y,
    }
  })
}
