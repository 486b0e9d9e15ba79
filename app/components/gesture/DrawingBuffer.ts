import { computed, observable, runInAction } from "mobx"

import {
  type Drawing,
  isDot,
  MAX_POINT_COUNT,
  type Point,
  type Stroke,
} from "@core/gesture/drawing"
import { StrokeTrail, type TrailSegment } from "@core/gesture/strokeTrail"

type Position = Pick<Point, "x" | "y">

/** Collects touches as a drawing, and as the segments of its trail. */
export class DrawingBuffer {
  readonly completedSegments = observable.array<TrailSegment>([], { deep: false })
  readonly activeSegment = observable.box<TrailSegment | null>(null, {
    deep: false,
  })
  readonly isEmpty = computed(
    () => this.completedSegments.length === 0 && !this.activeSegment.get()
  )

  private completedStrokes: Drawing = []
  private activeStroke: Stroke | null = null
  private activeTrail: StrokeTrail | null = null
  private firstActiveSegmentIndex = 0
  private pointCount = 0
  private startTime = 0

  get isStrokeActive(): boolean {
    return this.activeStroke !== null
  }

  get isActiveStrokeDot(): boolean {
    return this.activeStroke !== null && isDot(this.activeStroke)
  }

  getCompletedStrokes(): Drawing {
    return this.completedStrokes
  }

  beginStroke(position: Position, time: number): void {
    if (this.pointCount === 0) this.startTime = time
    this.activeStroke = [this.createPoint(position, time)]
    this.firstActiveSegmentIndex = this.completedSegments.length
    this.pointCount += 1
    const trail = new StrokeTrail(position)
    this.activeTrail = trail
    runInAction(() => this.activeSegment.set(trail.buildActiveSegment()))
  }

  /** Keeps one point past MAX_POINT_COUNT, which marks the drawing as too long, and no more. */
  addPoint(position: Position, time: number): void {
    const stroke = this.activeStroke
    if (!stroke || this.pointCount > MAX_POINT_COUNT) return
    const point = this.createPoint(position, time)
    const lastPoint = stroke[stroke.length - 1]
    if (point.x === lastPoint.x && point.y === lastPoint.y) return
    stroke.push(point)
    this.pointCount += 1
    if (this.activeTrail) this.extendTrail(this.activeTrail, point)
  }

  endStroke(): void {
    const segment = this.activeSegment.get()
    if (!this.activeStroke || !segment) return
    this.completedStrokes = [...this.completedStrokes, this.activeStroke]
    this.activeStroke = null
    runInAction(() => {
      this.completedSegments.push(segment)
      this.activeSegment.set(null)
    })
  }

  /** Removes the active stroke, and keeps the completed ones. */
  discardStroke(): void {
    if (!this.activeStroke) return
    this.pointCount -= this.activeStroke.length
    this.activeStroke = null
    runInAction(() => {
      this.completedSegments.splice(this.firstActiveSegmentIndex)
      this.activeSegment.set(null)
    })
  }

  /** `drawing` must derive from the completed strokes, because its timestamps are kept. */
  replaceDrawing(drawing: Drawing): void {
    const { startTime } = this
    runInAction(() => {
      this.clearDrawing()
      for (const [firstPoint, ...laterPoints] of drawing) {
        this.beginStroke(firstPoint, startTime + firstPoint.t)
        for (const point of laterPoints) this.addPoint(point, startTime + point.t)
        this.endStroke()
      }
    })
  }

  clearDrawing(): void {
    this.completedStrokes = []
    this.activeStroke = null
    this.pointCount = 0
    runInAction(() => {
      this.completedSegments.clear()
      this.activeSegment.set(null)
    })
  }

  /** Rounds to 0.1 dp and 1 ms, which keeps five samples of 4,000 points under 1 MB of JSON. */
  private createPoint({ x, y }: Position, time: number): Point {
    const t = Math.round(time - this.startTime)
    return { x: Math.round(x * 10) / 10, y: Math.round(y * 10) / 10, t }
  }

  private extendTrail(trail: StrokeTrail, point: Point): void {
    const completedSegment = trail.addTouch(point)
    runInAction(() => {
      if (completedSegment) this.completedSegments.push(completedSegment)
      this.activeSegment.set(trail.buildActiveSegment())
    })
  }
}
