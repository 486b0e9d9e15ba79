import { computeMean } from "../math/math"
import type { Drawing, Point } from "./drawing"

const MOTION_POINT_COUNT = 96

/** Replaces the time between strokes, which varies more than the time within them. */
const LIFT_DURATION_MS = 30

export type MotionPoint = {
  /** The position relative to the centroid, over twice the RMS radius. */
  x: number
  y: number
  /** The velocity over the mean speed. */
  velocityX: number
  velocityY: number
}

/** How a drawing was made: its stroke order, direction and rhythm, without position and size. */
export type Motion = {
  /** At equal intervals of time. */
  points: MotionPoint[]
  durationMs: number
  /** The path length over the RMS radius, up to a constant factor. */
  relativeLength: number
}

/** `drawing` must contain at least one point. */
export function createMotion(drawing: Drawing): Motion {
  const positions = resampleByTime(drawing)
  const centroidX = computeMean(positions, ({ x }) => x)
  const centroidY = computeMean(positions, ({ y }) => y)
  const variance = computeMean(positions, ({ x, y }) => (x - centroidX) ** 2 + (y - centroidY) ** 2)
  const diameter = 2 * Math.sqrt(variance)
  const velocities = positions.map((position, index) => {
    const previous = positions[index - 1] ?? position
    const next = positions[index + 1] ?? position
    return { x: next.x - previous.x, y: next.y - previous.y }
  })
  const meanSpeed = computeMean(velocities, ({ x, y }) => Math.hypot(x, y))
  return {
    points: positions.map(({ x, y }, index) => ({
      x: (x - centroidX) / diameter,
      y: (y - centroidY) / diameter,
      velocityX: velocities[index].x / meanSpeed,
      velocityY: velocities[index].y / meanSpeed,
    })),
    durationMs: positions[MOTION_POINT_COUNT - 1].t,
    relativeLength: meanSpeed / diameter,
  }
}

/** Returns a time for each point of the joined strokes. They start at 0 and never decrease. */
function computeJoinedTimes(drawing: Drawing): number[] {
  const times: number[] = []
  let time = 0
  for (const stroke of drawing.filter((each) => each.length > 0)) {
    const shift = (times.length === 0 ? 0 : time + LIFT_DURATION_MS) - stroke[0].t
    for (let index = 0; index < stroke.length; index++) {
      const shiftedTime = stroke[index].t + shift
      if (shiftedTime > time) time = shiftedTime
      times.push(time)
    }
  }
  return times
}

function resampleByTime(drawing: Drawing): Point[] {
  const points = drawing.flat()
  const times = computeJoinedTimes(drawing)
  const durationMs = times[times.length - 1]
  let endIndex = 0
  return Array.from({ length: MOTION_POINT_COUNT }, (_, index) => {
    const t = durationMs * (index / (MOTION_POINT_COUNT - 1))
    while (times[endIndex] < t) endIndex++
    const end = points[endIndex]
    if (endIndex === 0) return { x: end.x, y: end.y, t }
    const start = points[endIndex - 1]
    const fraction = (t - times[endIndex - 1]) / (times[endIndex] - times[endIndex - 1])
    return {
      x: start.x + fraction * (end.x - start.x),
      y: start.y + fraction * (end.y - start.y),
      t,
    }
  })
}
