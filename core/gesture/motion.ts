import type { Drawing, Point, Stroke } from "./drawing"
import { computeMean } from "./math"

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
  const positions = resampleByTime(joinStrokes(drawing))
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

/** Returns one stroke whose timestamps start at 0 and never decrease. */
function joinStrokes(drawing: Drawing): Stroke {
  const points: Point[] = []
  let time = 0
  for (const stroke of drawing) {
    const startTime = points.length === 0 ? 0 : time + LIFT_DURATION_MS
    for (const { x, y, t } of stroke) {
      time = Math.max(time, startTime + t - stroke[0].t)
      points.push({ x, y, t: time })
    }
  }
  return points
}

function resampleByTime(stroke: Stroke): Point[] {
  const durationMs = stroke[stroke.length - 1].t
  let endIndex = 0
  return Array.from({ length: MOTION_POINT_COUNT }, (_, index) => {
    const t = durationMs * (index / (MOTION_POINT_COUNT - 1))
    while (stroke[endIndex].t < t) endIndex++
    if (endIndex === 0) return stroke[0]
    const start = stroke[endIndex - 1]
    const end = stroke[endIndex]
    const fraction = (t - start.t) / (end.t - start.t)
    return {
      x: start.x + fraction * (end.x - start.x),
      y: start.y + fraction * (end.y - start.y),
      t,
    }
  })
}
