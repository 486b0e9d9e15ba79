import { computeSum } from "../math/math"
import type { Drawing } from "./drawing"
import { createPaths, type Path, samplePositions } from "./path"

/** Turning is measured between chords of this length, which is long enough to ignore input noise. */
const CHORD_LENGTH = 0.1

/** Bounds the work on a dense scribble. A path that needs more chords is complex by length. */
const MAX_CHORD_COUNT = 100

/** Counts 1 for each unit of path length, for each half turn and for each stroke after the first. */
export function computeComplexity(drawing: Drawing): number {
  const paths = createPaths(drawing)
  return (
    computeSum(paths, (path) => path.length + computeTurning(path) / Math.PI) + paths.length - 1
  )
}

/** Returns the total absolute change of direction in radians. */
function computeTurning(path: Path): number {
  const chordCount = Math.min(Math.round(path.length / CHORD_LENGTH), MAX_CHORD_COUNT)
  const positions = samplePositions(path, 0, path.length / chordCount, chordCount + 1)
  const angles = positions.slice(1).map((end, startIndex) => {
    const start = positions[startIndex]
    return Math.atan2(end.y - start.y, end.x - start.x)
  })
  return computeSum(angles.slice(1), (angle, previousIndex) => {
    const difference = Math.abs(angle - angles[previousIndex])
    return Math.min(difference, 2 * Math.PI - difference)
  })
}
