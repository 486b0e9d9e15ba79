import { type Drawing, findExceededLimit, isDot, isTap, type StrokeMode } from "./drawing"
import { compareAttempt, type Profile } from "./profile"
import { createVariants, type ShapeVariant } from "./shapeSearch"
import { removeStrayDots } from "./strayDots"

/** A multi-stroke attempt ends after this long with no touch. */
export const STROKE_TIMEOUT_MS = 800

/** Two, so that the correct gesture unlocks after one accidental stroke. */
const COMPARED_STROKE_COUNT = 2

/** An attempt may have this multiple of a gesture's strokes, because a lift can split one. */
const MAX_STROKE_COUNT_RATIO = 1.5

export type EnrolledGesture = { name: string; strokeMode: StrokeMode; profile: Profile }

/** `strokes` is the part of the drawing that matched. */
export type GestureMatch = { kind: "match"; gesture: EnrolledGesture; strokes: Drawing }

/** `failedSignature` matched in shape but not in motion. The lock screen must not reveal it. */
type GestureMismatch = { kind: "mismatch"; failedSignature?: EnrolledGesture }

export type GestureResult = GestureMatch | GestureMismatch | { kind: "ignored" }

/** More strokes may follow. `isCompared` says whether a gesture has already rejected a stroke. */
type PendingResult = { kind: "pending"; isCompared: boolean; failedSignature?: EnrolledGesture }

/** Evaluates the drawing when a finger lifts. */
export function evaluateStrokeEnd(
  drawing: Drawing,
  gestures: EnrolledGesture[]
): GestureResult | PendingResult {
  if (findExceededLimit(drawing)) return { kind: "mismatch" }
  const singleStrokeGestures = filterGestures(gestures, "single")
  const multiStrokeGestures = filterGestures(gestures, "multi")
  const comparedStrokes = selectComparedStrokes(drawing)
  const isLastStrokeCompared =
    comparedStrokes.length > selectComparedStrokes(drawing.slice(0, -1)).length
  const result: GestureResult = isLastStrokeCompared
    ? compareDrawing(drawing.slice(-1), singleStrokeGestures)
    : { kind: "ignored" }
  if (result.kind === "match" || multiStrokeGestures.length === 0) return result
  if (hasTooManyStrokes(drawing, multiStrokeGestures)) return { kind: "mismatch" }
  const isCompared = singleStrokeGestures.length > 0 && comparedStrokes.length > 0
  return { ...result, kind: "pending", isCompared }
}

/** Evaluates the drawing once STROKE_TIMEOUT_MS has passed with no touch. */
export function evaluateTimeout(drawing: Drawing, gestures: EnrolledGesture[]): GestureResult {
  if (isTap(drawing)) return { kind: "ignored" }
  return compareDrawing(drawing, filterGestures(gestures, "multi"))
}

/** Returns the strokes of an attempt that are each compared with the single-stroke gestures. */
export function selectComparedStrokes(drawing: Drawing): Drawing {
  return drawing.filter((stroke) => !isTap([stroke])).slice(0, COMPARED_STROKE_COUNT)
}

function filterGestures(gestures: EnrolledGesture[], strokeMode: StrokeMode): EnrolledGesture[] {
  return gestures.filter((gesture) => gesture.strokeMode === strokeMode)
}

function hasTooManyStrokes(drawing: Drawing, gestures: EnrolledGesture[]): boolean {
  if (isTap(drawing)) return false
  const strokeCount = drawing.filter((stroke) => !isDot(stroke)).length
  return gestures.every(
    ({ profile }) => strokeCount > Math.ceil(MAX_STROKE_COUNT_RATIO * profile.maxStrokeCount)
  )
}

/** Compares each gesture once, and returns the nearest one that accepts the drawing. */
function compareDrawing(drawing: Drawing, gestures: EnrolledGesture[]): GestureResult {
  const variantsByStrokeCount: Partial<Record<number, ShapeVariant[]>> = {}
  let result: GestureResult = { kind: "mismatch" }
  let minDistance = Infinity
  for (const gesture of gestures) {
    const strokes = removeStrayDots(drawing, gesture.profile.maxStrokeCount)
    const variants = (variantsByStrokeCount[strokes.length] ??= createVariants(strokes))
    const comparison = compareAttempt(variants, gesture.profile)
    if (comparison.isAccepted) {
      if (comparison.shapeDistance >= minDistance) continue
      minDistance = comparison.shapeDistance
      result = { kind: "match", gesture, strokes }
    } else if (comparison.failedCheck === "motion" && result.kind !== "match") {
      result = { kind: "mismatch", failedSignature: gesture }
    }
  }
  return result
}
