import { findConflict, type GestureConflict } from "./conflicts"
import { type Drawing, type DrawingLimit, findExceededLimit, isDot, isTap } from "./drawing"
import {
  areSamplesConsistent,
  type DifferingSample,
  findDifferingSample,
  type GestureKind,
  getSampleCount,
  hasLongPause,
  SAMPLE_COUNT,
} from "./enrollment"
import type { EnrolledGesture } from "./gestureAttempt"
import { removeStrayDots } from "./strayDots"

/** Why the latest drawing was refused. */
export type RecorderError =
  { type: DrawingLimit | "tap" | "inconsistent" } | { type: "conflict"; conflict: GestureConflict }

/** Why the drawing on the canvas cannot become a sample. */
export type DrawingProblem = "multipleStrokes" | "longPause"

export type RecorderState = {
  kind: GestureKind
  samples: Drawing[]
  /** The drawing on the canvas, which is not yet a sample. */
  drawing: Drawing | null
  /** The sample of a signature that the next drawing replaces. */
  differingSample: DifferingSample | null
  error: RecorderError | null
}

export function createRecorderState(kind: GestureKind): RecorderState {
  return { kind, samples: [], drawing: null, differingSample: null, error: null }
}

export function isRecordingComplete({ kind, samples, differingSample }: RecorderState): boolean {
  return samples.length === getSampleCount(kind) && differingSample === null
}

export function findDrawingProblem({ kind, drawing }: RecorderState): DrawingProblem | null {
  if (drawing === null) return null
  if (kind === "single" && drawing.length > 1) return "multipleStrokes"
  return hasLongPause(drawing) ? "longPause" : null
}

export function clearDrawing(state: RecorderState, error?: RecorderError): RecorderState {
  return { ...state, drawing: null, error: error ?? null }
}

/** A one-stroke gesture has no dots, so a tap neither joins its stroke nor replaces it. */
export function setDrawing(state: RecorderState, strokes: Drawing): RecorderState {
  const exceededLimit = findExceededLimit(strokes)
  if (exceededLimit) return clearDrawing(state, { type: exceededLimit })
  if (isRecordingComplete(state)) return clearDrawing(state)
  if (state.kind !== "single") return { ...state, drawing: removeExpiredTap(strokes), error: null }
  const drawing = strokes.every(isDot) ? strokes.slice(-1) : removeStrayDots(strokes, 1)
  return { ...state, drawing, error: null }
}

/** Removes a tap that a long pause separates from the last stroke, because the lock ignores it. */
function removeExpiredTap(strokes: Drawing): Drawing {
  const earlierStrokes = strokes.slice(0, -1)
  const isExpiredTap =
    earlierStrokes.every(isDot) && isTap(earlierStrokes) && hasLongPause(strokes.slice(-2))
  return isExpiredTap ? strokes.slice(-1) : strokes
}

/** Keeps the drawing, and the samples that `kind` can use. */
export function changeKind(state: RecorderState, kind: GestureKind): RecorderState {
  if (kind === state.kind) return state
  const samples = state.samples
    .filter((sample) => kind !== "single" || sample.length === 1)
    .slice(0, getSampleCount(kind))
  const isFull = kind !== "signature" && samples.length === SAMPLE_COUNT
  if (isFull && !areSamplesConsistent(samples)) samples.pop()
  return { ...state, kind, samples, differingSample: null, error: null }
}

export function removeLastSample(state: RecorderState): RecorderState {
  return { ...state, samples: state.samples.slice(0, -1), differingSample: null, error: null }
}

/** Turns the drawing into a sample. `otherGestures` leaves out the one being re-recorded. */
export function addSample(state: RecorderState, otherGestures: EnrolledGesture[]): RecorderState {
  const { kind, drawing, differingSample } = state
  if (drawing === null || findDrawingProblem(state)) return state
  if (isTap(drawing)) return clearDrawing(state, { type: "tap" })
  const conflict = findConflict(drawing, otherGestures)
  if (conflict) return clearDrawing(state, { type: "conflict", conflict })

  const samples = [...state.samples]
  samples[differingSample?.index ?? samples.length] = drawing
  const nextState = clearDrawing({ ...state, samples })
  if (samples.length < getSampleCount(kind)) return nextState
  if (kind === "signature") return { ...nextState, differingSample: findDifferingSample(samples) }
  if (areSamplesConsistent(samples)) return nextState
  return { ...createRecorderState(kind), error: { type: "inconsistent" } }
}
