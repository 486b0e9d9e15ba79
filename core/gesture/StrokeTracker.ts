import { computeSize, MAX_TAP_SIZE_DP, type Point, type Stroke } from "./drawing"

/** A pointer that is not drawing keeps only the points of this period, so slow drift is ignored. */
const IDLE_HISTORY_MS = 1_000

/** A pointer takes over from a moving one, such as a sliding palm, at this ratio of their sizes. */
const TAKEOVER_SIZE_RATIO = 2

export type StrokeEvent =
  | { type: "begin" | "move"; point: Point }
  /** "discard" means that the stroke belongs to a resting finger. */
  | { type: "end" | "discard" | "cancel" }

/** Turns the pointers on the screen into one stroke at a time, and ignores those that rest. */
export class StrokeTracker {
  private readonly pointsByPointerId = new Map<number, Stroke>()
  private activePointerId: number | null = null

  addPointer(pointerId: number, point: Point): StrokeEvent[] {
    this.pointsByPointerId.set(pointerId, [point])
    if (this.computeActiveSize() > MAX_TAP_SIZE_DP) return []
    return this.activatePointer(pointerId, [point])
  }

  movePointer(pointerId: number, point: Point): StrokeEvent[] {
    const points = this.pointsByPointerId.get(pointerId)
    if (!points) return []
    points.push(point)
    if (pointerId === this.activePointerId) return [{ type: "move", point }]
    while (points[0].t < point.t - IDLE_HISTORY_MS) points.shift()
    const size = computeSize([points])
    const isDrawing =
      size > MAX_TAP_SIZE_DP && size > TAKEOVER_SIZE_RATIO * this.computeActiveSize()
    return isDrawing ? this.activatePointer(pointerId, points) : []
  }

  removePointer(pointerId: number): StrokeEvent[] {
    this.pointsByPointerId.delete(pointerId)
    if (pointerId !== this.activePointerId) return []
    // Movement of other pointers during this stroke must not start the next one.
    for (const points of this.pointsByPointerId.values()) points.length = 0
    return this.finishStroke("end")
  }

  /** Discards the stroke if it still has the size of a tap. It begins again if its pointer moves. */
  discardRestingStroke(): StrokeEvent[] {
    return this.computeActiveSize() > MAX_TAP_SIZE_DP ? [] : this.finishStroke("discard")
  }

  /** Ignores the pointers that are on the screen until they lift. */
  cancelPointers(): StrokeEvent[] {
    this.pointsByPointerId.clear()
    return this.finishStroke("cancel")
  }

  private activatePointer(pointerId: number, points: Stroke): StrokeEvent[] {
    const discardEvents = this.finishStroke("discard")
    this.activePointerId = pointerId
    return [
      ...discardEvents,
      ...points.map((point, index): StrokeEvent => ({
        type: index === 0 ? "begin" : "move",
        point,
      })),
    ]
  }

  private finishStroke(type: "end" | "discard" | "cancel"): StrokeEvent[] {
    if (this.activePointerId === null) return []
    this.activePointerId = null
    return [{ type }]
  }

  private computeActiveSize(): number {
    const points = this.activePointerId !== null && this.pointsByPointerId.get(this.activePointerId)
    return points ? computeSize([points]) : 0
  }
}
