import { computed, observable, runInAction } from "mobx"

import {
  type Bounds,
  computeBounds,
  type Drawing,
  MAX_POINT_COUNT,
  type Point,
  type Stroke,
} from "@core/gesture/drawing"
import { buildSegmentPath } from "@core/gesture/trailPath"

type Position = Pick<Point, "x" | "y">
type TrailSegment = { path: string; bounds: Bounds }

/** A touch move rebuilds the path of at most this many points, however long the drawing is. */
const SEGMENT_POINT_COUNT = 48

/** Collects touches as a drawing, and as the SVG paths of its trail. */
export class DrawingBuffer {
  readonly completedPaths = observable.array<string>()
  readonly activeSegment = observable.box<TrailSegment | null>(null, {
    deep: false,
  })
  readonly isEmpty = computed(() => this.completedPaths.length === 0 && !this.activeSegment.get())

  private completedStrokes: Drawing = []
  private activeStroke: Stroke | null = null
  private segmentStartIndex = 0
  private pointCount = 0
  private startTime = 0

  get isStrokeActive(): boolean {
    return this.activeStroke !== null
  }

  getCompletedStrokes(): Drawing {
    return this.completedStrokes
  }

  beginStroke(position: Position, time: number): void {
    if (this.pointCount === 0) this.startTime = time
    this.activeStroke = [this.createPoint(position, time)]
    this.segmentStartIndex = 0
    this.pointCount += 1
    this.updateTrail(this.activeStroke)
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
    this.updateTrail(stroke)
  }

  endStroke(): void {
    const segment = this.activeSegment.get()
    if (!this.activeStroke || !segment) return
    this.completedStrokes = [...this.completedStrokes, this.activeStroke]
    this.activeStroke = null
    runInAction(() => {
      this.completedPaths.push(segment.path)
      this.activeSegment.set(null)
    })
  }

  clearDrawing(): void {
    this.completedStrokes = []
    this.activeStroke = null
    this.pointCount = 0
    runInAction(() => {
      this.completedPaths.clear()
      this.activeSegment.set(null)
    })
  }

  /** Rounds to 0.1 dp, which keeps three samples of 4,000 points well under 1 MB of JSON. */
  private createPoint({ x, y }: Position, time: number): Point {
    return { x: Math.round(x * 10) / 10, y: Math.round(y * 10) / 10, t: time - this.startTime }
  }

  private updateTrail(stroke: Stroke): void {
    runInAction(() => {
      if (stroke.length - this.segmentStartIndex >= SEGMENT_POINT_COUNT) {
        this.completedPaths.push(this.buildSegment(stroke, false).path)
        this.segmentStartIndex = stroke.length - 2
      }
      this.activeSegment.set(this.buildSegment(stroke, true))
    })
  }

  private buildSegment(stroke: Stroke, isStrokeEnd: boolean): TrailSegment {
    const points = stroke.slice(this.segmentStartIndex)
    const isStrokeStart = this.segmentStartIndex === 0
    return {
      path: buildSegmentPath(points, { isStrokeStart, isStrokeEnd }),
      bounds: computeBounds([points]),
    }
  }
}
