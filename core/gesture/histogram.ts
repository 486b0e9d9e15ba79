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
  for (const { x, y, orientationX, orientationY } of points) {
    const gridX = convertToGrid(x)
    const gridY = convertToGrid(y)
    const firstColumn = gridX < 1 ? 0 : 1
    const firstRow = gridY < 1 ? 0 : 1
    for (let row = firstRow; row <= firstRow + 1; row++) {
      const rowWeight = (1 - Math.abs(gridY - row)) / points.length
      for (let column = firstColumn; column <= firstColumn + 1; column++) {
        const weight = rowWeight * (1 - Math.abs(gridX - column))
        const index = (row * GRID_SIZE + column) * VALUES_PER_NODE
        histogram[index] += weight
        histogram[index + 1] += weight * ORIENTATION_WEIGHT * orientationX
        histogram[index + 2] += weight * ORIENTATION_WEIGHT * orientationY
      }
    }
  }
  return histogram
}

function convertToGrid(coordinate: number): number {
  return Math.min(Math.max(coordinate / GRID_SPACING + 1, 0), GRID_SIZE - 1)
}

/** Returns the Euclidean distance, which takes about 1% of the time of a cloud comparison. */
export function computeHistogramDistance(first: Histogram, second: Histogram): number {
  let cost = 0
  for (let index = 0; index < first.length; index++) {
    const difference = first[index] - second[index]
    cost += difference * difference
  }
  return Math.sqrt(cost)
}
