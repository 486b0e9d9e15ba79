import { z } from "zod"

import { countPoints, type Drawing, MAX_STROKE_COUNT } from "../gesture/drawing"
import { DrawingSchema } from "../gesture/drawingSchema"
import { downsampleDrawing } from "../gesture/transforms"
import { clampValue } from "../math/math"

export const MAX_WRONG_DRAWING_COUNT = 10
/** Enough for a replay. Ten drawings of 4,000 points would exceed the 1 MB limit of a value. */
const TARGET_POINT_COUNT = 128
const MIN_REPLAY_MS = 600
const MAX_REPLAY_MS = 3_000

/** Oldest first. */
export const WrongDrawingsSchema = z.array(DrawingSchema)

/** Downsamples and rounds `drawing` for storage. The first and last point of each stroke remain. */
export function compactDrawing(drawing: Drawing): Drawing {
  const strokes = drawing.filter((stroke) => stroke.length > 0).slice(0, MAX_STROKE_COUNT)
  return downsampleDrawing(strokes, TARGET_POINT_COUNT).map((stroke) =>
    stroke.map(({ x, y, t }) => ({ x: Math.round(x), y: Math.round(y), t: Math.round(t) }))
  )
}

/** Returns the time that `drawing` took, clamped to a duration that is comfortable to watch. */
export function computeReplayDurationMs(drawing: Drawing): number {
  const points = drawing.flat()
  const durationMs = points[points.length - 1].t - points[0].t
  return clampValue(durationMs, MIN_REPLAY_MS, MAX_REPLAY_MS)
}

/** Returns the part of `drawing` that a replay shows at `progress`, from 0 to 1. */
export function sliceDrawing(drawing: Drawing, progress: number): Drawing {
  const strokes: Drawing = []
  let remainingCount = Math.ceil(countPoints(drawing) * progress)
  for (const stroke of drawing) {
    if (remainingCount <= 0) break
    strokes.push(stroke.slice(0, remainingCount))
    remainingCount -= stroke.length
  }
  return strokes
}
