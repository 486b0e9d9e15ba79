import { type Drawing, findExceededLimit, isTap, type StrokeMode } from "./drawing"
import { findBestMatch, type Template } from "./matcher"

/** A multi-stroke attempt ends after this long with no touch. */
export const STROKE_TIMEOUT_MS = 800

export type EnrolledGesture = { name: string; strokeMode: StrokeMode; template: Template }

/** `strokes` is the part of the drawing that matched. */
export type GestureMatch = { kind: "match"; gesture: EnrolledGesture; strokes: Drawing }
export type GestureResult = GestureMatch | { kind: "mismatch" } | { kind: "ignored" }

/** More strokes may follow. `isCompared` says whether a gesture has already rejected a stroke. */
type PendingResult = { kind: "pending"; isCompared: boolean }

/** Evaluates the drawing when a finger lifts. */
export function evaluateStrokeEnd(
  drawing: Drawing,
  gestures: EnrolledGesture[]
): GestureResult | PendingResult {
  if (findExceededLimit(drawing)) return { kind: "mismatch" }
  const singleStrokeGestures = filterGestures(gestures, "single")
  const isCompared = singleStrokeGestures.length > 0 && !hasOnlyTaps(drawing)
  // Stray taps before it do not stop a stroke from being the first.
  if (!hasOnlyTaps(drawing.slice(0, -1))) return { kind: "pending", isCompared }
  const result = compareDrawing(drawing.slice(-1), singleStrokeGestures)
  const canContinue = filterGestures(gestures, "multi").length > 0
  return result.kind !== "match" && canContinue ? { kind: "pending", isCompared } : result
}

/** Evaluates the drawing once STROKE_TIMEOUT_MS has passed with no touch. */
export function evaluateTimeout(drawing: Drawing, gestures: EnrolledGesture[]): GestureResult {
  return compareDrawing(drawing, filterGestures(gestures, "multi"))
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
  return { kind: "match", gesture: gestures[match.index], strokes: drawing }
}
