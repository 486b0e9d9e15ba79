import { type Bounds, computeBounds, type Point } from "./drawing"

type Position = Pick<Point, "x" | "y">

/** A position on the smoothed stroke, `distance` dp from its start. `text` is its SVG form. */
type Sample = Position & { distance: number; text: string }

/** The centre line of a tapered end, from its tip to where it has the trail's full width. */
export type Taper = Sample[]

export type TrailSegment = {
  /** SVG path data of the part that has the full width. */
  bodyPath: string
  tapers: Taper[]
  bounds: Bounds
}

const SAMPLE_SPACING = 4
const TAPER_LENGTH = 56
/** The width of a tip, as a share of the trail's width. */
const TIP_WIDTH_RATIO = 0.2

/** A touch move rebuilds about this many samples at most, however long the stroke is. */
const SEGMENT_SAMPLE_COUNT = 128

/**
 * Smooths one stroke with quadratic curves through the midpoints of its touches, and splits it into
 * segments. Only the active segment changes as the stroke grows.
 */
export class StrokeTrail {
  private samples: Sample[]
  private curveEnd: Position
  private lastTouch: Position

  constructor(firstTouch: Position) {
    this.samples = [createSample(firstTouch, 0)]
    this.curveEnd = firstTouch
    this.lastTouch = firstTouch
  }

  /** Returns the segment that `touch` completes, if any. */
  addTouch(touch: Position): TrailSegment | null {
    const midpoint = { x: (this.lastTouch.x + touch.x) / 2, y: (this.lastTouch.y + touch.y) / 2 }
    appendCurve(this.samples, this.curveEnd, this.lastTouch, midpoint)
    this.curveEnd = midpoint
    this.lastTouch = touch
    if (this.samples.length < SEGMENT_SAMPLE_COUNT) return null

    // The samples of the end taper stay active.
    const splitIndex = findEndTaperIndex(this.samples, TAPER_LENGTH)
    const segment = buildSegment(this.samples.slice(0, splitIndex + 1), TAPER_LENGTH, 0)
    this.samples = this.samples.slice(splitIndex)
    return segment
  }

  buildActiveSegment(): TrailSegment {
    const samples = this.samples.slice()
    appendCurve(samples, this.curveEnd, this.curveEnd, this.lastTouch)
    const taperLength = Math.min(TAPER_LENGTH, samples[samples.length - 1].distance / 3)
    return buildSegment(samples, taperLength, taperLength)
  }
}

/** Returns SVG path data of the filled outline of `taper`, for a trail of `width`. */
export function buildTaperPath(taper: Taper, width: number): string {
  const lastIndex = taper.length - 1
  const length = taper[lastIndex].distance - taper[0].distance
  let leftEdge = ""
  let rightEdge = ""
  taper.forEach(({ x, y, distance }, index) => {
    const previous = taper[Math.max(index - 1, 0)]
    const next = taper[Math.min(index + 1, lastIndex)]
    const angle = Math.atan2(next.y - previous.y, next.x - previous.x)
    const growth = Math.sin((((distance - taper[0].distance) / length) * Math.PI) / 2)
    const radius = (width / 2) * (TIP_WIDTH_RATIO + (1 - TIP_WIDTH_RATIO) * growth)
    const offsetX = -Math.sin(angle) * radius
    const offsetY = Math.cos(angle) * radius
    leftEdge = `${leftEdge} ${formatPosition(x + offsetX, y + offsetY)}`
    rightEdge = ` ${formatPosition(x - offsetX, y - offsetY)}${rightEdge}`
  })
  return `M${leftEdge}${rightEdge}Z`
}

function buildSegment(
  samples: Sample[],
  startTaperLength: number,
  endTaperLength: number
): TrailSegment {
  const bodyEndIndex = findEndTaperIndex(samples, endTaperLength)
  const bodyStartIndex = Math.min(
    samples.findIndex((sample) => sample.distance >= startTaperLength),
    bodyEndIndex
  )
  const body = samples.slice(bodyStartIndex, bodyEndIndex + 1).map((sample) => sample.text)
  const tapers = [samples.slice(0, bodyStartIndex + 1), samples.slice(bodyEndIndex).reverse()]
  return {
    // The first position is repeated, so that a body of one sample is drawn as a dot.
    bodyPath: `M${body[0]}L${body.join(" ")}`,
    tapers: tapers.filter((taper) => taper.length > 1),
    bounds: computeBounds([samples]),
  }
}

function findEndTaperIndex(samples: Sample[], taperLength: number): number {
  let index = samples.length - 1
  const taperStart = samples[index].distance - taperLength
  while (index > 0 && samples[index].distance > taperStart) index--
  return index
}

/** Samples a quadratic curve, and skips a position that is too near the previous one to show. */
function appendCurve(samples: Sample[], start: Position, control: Position, end: Position): void {
  const length = computeDistance(start, control) + computeDistance(control, end)
  const stepCount = Math.ceil(length / SAMPLE_SPACING)
  for (let step = 1; step <= stepCount; step++) {
    const progress = step / stepCount
    const position = {
      x: interpolateQuadratic(start.x, control.x, end.x, progress),
      y: interpolateQuadratic(start.y, control.y, end.y, progress),
    }
    const previous = samples[samples.length - 1]
    const gap = computeDistance(previous, position)
    if (gap >= SAMPLE_SPACING / 2) samples.push(createSample(position, previous.distance + gap))
  }
}

function interpolateQuadratic(start: number, control: number, end: number, t: number): number {
  return (1 - t) * (1 - t) * start + 2 * (1 - t) * t * control + t * t * end
}

function computeDistance(first: Position, second: Position): number {
  return Math.hypot(second.x - first.x, second.y - first.y)
}

function createSample({ x, y }: Position, distance: number): Sample {
  return { x, y, distance, text: formatPosition(x, y) }
}

function formatPosition(x: number, y: number): string {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`
}
