import { type Drawing, findExceededLimit, isTap, type StrokeMode } from "./drawing"
import { findBestMatch, type Template } from "./matcher"

/** A multi-stroke attempt ends after this long with no touch. */
export const STROKE_TIMEOUT_MS = 800

export type EnrolledGesture = { name: string; strokeMode: StrokeMode; template: Template }

export type GestureResult =
  { kind: "match"; gesture: EnrolledGesture } | { kind: "mismatch" } | { kind: "ignored" }

/** Evaluates the drawing when a finger lifts. Returns null while more strokes may follow. */
export function evaluateStrokeEnd(
  drawing: Drawing,
  gestures: EnrolledGesture[]
): GestureResult | null {
  if (findExceededLimit(drawing)) return { kind: "mismatch" }
  // Stray taps before it do not stop a stroke from being the first.
  if (!hasOnlyTaps(drawing.slice(0, -1))) return null
  const result = compareDrawing(drawing.slice(-1), filterGestures(gestures, "single"))
  const canContinue = filterGestures(gestures, "multi").length > 0
  return result.kind !== "match" && canContinue ? null : result
}

/** Evaluates the drawing once STROKE_TIMEOUT_MS has passed with no touch. */
export function evaluateTimeout(drawing: Drawing, gestures: EnrolledGesture[]): GestureResult {
  return compareDrawing(drawing, filterGestures(gestures, "multi"))
}

/**
 * A cancelled stroke is not a failure. An earlier stroke that single-stroke gestures have already
 * rejected is one: otherwise, cancelling the next stroke would allow unlimited guesses.
 */
export function evaluateCancellation(
  completedStrokes: Drawing,
  gestures: EnrolledGesture[]
): GestureResult {
  const wasFirstStrokeRejected =
    filterGestures(gestures, "single").length > 0 && !hasOnlyTaps(completedStrokes)
  return { kind: wasFirstStrokeRejected ? "mismatch" : "ignored" }
}

function hasOnlyTaps(strokes: Drawing): boolean {
  return strokes.every((stroke) => isTap([stroke]))
}

function filterGestures(gestures: EnrolledGesture[], strokeMode: StrokeMode): EnrolledGesture[] {
  return gestures.filter((gesture) => gesture.strokeMode === strokeMode)
}

function compareDrawing(drawing: Drawing, gestures: EnrolledGesture[]): GestureResult {
  if (isTap(drawing)) return { kind: "ignored" }
  const templates = gestures.map((gesture) => gesture.template)
  const match = findBestMatch(drawing, templates)
  if (!match) return { kind: "mismatch" }
  return { kind: "match", gesture: gestures[match.index] }
}
