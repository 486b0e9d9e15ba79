import type { CloudPoint } from "./resampling"

const GRID_SIZE = 3
/** The distance between grid nodes in the unit box. The middle node is on the centroid. */
const GRID_SPACING = 0.35
const VALUES_PER_NODE = 3
const ORIENTATION_WEIGHT = 3

/** A cloud's share of points and their orientation at each node of a 3 × 3 grid. */
export type Histogram = number[]

/** Divides each point among its four surrounding nodes by bilinear interpolation. */
export function createHistogram(points: CloudPoint[]): Histogram {
  const histogram: Histogram = Array(GRID_SIZE * GRID_SIZE * VALUES_PER_NODE).fill(0)
  const share = 1 / points.length
  for (const { x, y, orientationX, orientationY } of points) {
    const gridX = convertToGrid(x)
    const gridY = convertToGrid(y)
    const firstColumn = gridX < 1 ? 0 : 1
    const firstRow = gridY < 1 ? 0 : 1
    const rightWeight = gridX - firstColumn
    const lowerWeight = share * (gridY - firstRow)
    const weightedX = ORIENTATION_WEIGHT * orientationX
    const weightedY = ORIENTATION_WEIGHT * orientationY
    for (let row = firstRow; row <= firstRow + 1; row++) {
      const rowWeight = row === firstRow ? share - lowerWeight : lowerWeight
      const right = rowWeight * rightWeight
      const left = rowWeight - right
      const index = (row * GRID_SIZE + firstColumn) * VALUES_PER_NODE
      histogram[index] += left
      histogram[index + 1] += left * weightedX
      histogram[index + 2] += left * weightedY
      histogram[index + 3] += right
      histogram[index + 4] += right * weightedX
      histogram[index + 5] += right * weightedY
    }
  }
  return histogram
}

function convertToGrid(coordinate: number): number {
  if (coordinate <= -GRID_SPACING) return 0
  return coordinate >= GRID_SPACING ? GRID_SIZE - 1 : coordinate / GRID_SPACING + 1
}

/** Returns the Euclidean distance, or Infinity as soon as it is known to reach `maxDistance`. */
export function computeHistogramDistance(
  first: Histogram,
  second: Histogram,
  maxDistance: number
): number {
  const maxCost = maxDistance * maxDistance
  let cost = 0
  for (let index = 0; index < first.length; index++) {
    const difference = first[index] - second[index]
    cost += difference * difference
    if (cost >= maxCost) return Infinity
  }
  return Math.sqrt(cost)
}
