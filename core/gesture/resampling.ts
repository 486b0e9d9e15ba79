import { getPosition, type Path } from "./path"
import { computeSum } from "./sum"

const CLOUD_POINT_COUNT = 64

/**
 * A shorter path is a dot. It gets the points of a path of this length, so that the dot of "!"
 * carries weight, and its orientation fades with its length, because it is mostly finger jitter.
 */
const DOT_LENGTH = 0.2

/** At this weight, 30 degrees of orientation cost as much as 0.17 of the box in position. */
const ORIENTATION_WEIGHT = 0.17

/** The arc length on each side of a point that gives its curvature: a corner, not a tremor. */
const CURVATURE_SPAN = 0.2

/** Priorities this close are a tie. It is far above the rounding error of a path's length. */
const TIE_TOLERANCE = 1e-9

/** Pairs of fractions of a path's length. The set is the same from either end of the path. */
const SORT_KEY_CHORDS = [
  [0, 0.3],
  [0.13, 0.43],
  [0.57, 0.87],
  [0.7, 1],
]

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

export function getInkLength(path: Path): number {
  return Math.max(path.length, DOT_LENGTH)
}

/** Returns 64 points, shared among `paths` in proportion to their ink length. */
export function resamplePaths(paths: Path[]): CloudPoint[] {
  const sortedPaths = sortByGeometry(paths)
  const pointCounts = allocatePoints(sortedPaths.map(getInkLength))
  return sortedPaths.flatMap((path, index) => resamplePath(path, pointCounts[index]))
}

/** Keeps stroke order from deciding which of two equally long paths gets a remaining point. */
function sortByGeometry(paths: Path[]): Path[] {
  return paths
    .map((path) => ({ path, key: computeSortKey(path) }))
    .sort((first, second) => first.key - second.key)
    .map(({ path }) => path)
}

/** Combines distances to a point with irrational coordinates, which is on no axis of symmetry. */
function computeSortKey(path: Path): number {
  return computeSum(SORT_KEY_CHORDS, (fractions) => {
    const [startDistance, endDistance] = fractions.map((fraction) => {
      const { x, y } = getPosition(path, fraction * path.length)
      return Math.hypot(x + Math.SQRT2, y + Math.PI)
    })
    return startDistance * endDistance
  })
}

/** Apportions CLOUD_POINT_COUNT by the Sainte-Laguë (highest averages) method. */
function allocatePoints(lengths: number[]): number[] {
  const pointCounts = lengths.map(() => 0)
  const priorities = [...lengths]
  for (let total = 0; total < CLOUD_POINT_COUNT; total++) {
    let bestIndex = 0
    for (let index = 1; index < lengths.length; index++) {
      if (priorities[index] > priorities[bestIndex] + TIE_TOLERANCE) bestIndex = index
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
  const sampleOffsets = Array.from({ length: pointCount }, (_, index) => (index + 0.5) * spacing)
  const offsets = [0, ...sampleOffsets, path.length]
  const positions = offsets.map((offset) => getPosition(path, offset))

  return sampleOffsets.map((offset, index) => {
    const { x, y } = positions[index + 1]
    const dx = positions[index + 2].x - positions[index].x
    const dy = positions[index + 2].y - positions[index].y
    const arcLength = offsets[index + 2] - offsets[index]
    // The chord shrinks at a sharp turn, where the path has no single orientation.
    const magnitude = arcLength > 0 ? (weight * Math.hypot(dx, dy)) / arcLength : 0
    const angle = 2 * Math.atan2(dy, dx)
    const before = getPosition(path, offset - CURVATURE_SPAN)
    const after = getPosition(path, offset + CURVATURE_SPAN)
    return {
      x,
      y,
      orientationX: magnitude * Math.cos(angle),
      orientationY: magnitude * Math.sin(angle),
      curvatureX: (before.x + after.x) / 2 - x,
      curvatureY: (before.y + after.y) / 2 - y,
    }
  })
}
