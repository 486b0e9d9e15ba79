import { useState } from "react"

import {
  type Drawing,
  type DrawingLimit,
  findExceededLimit,
  isTap,
  type StrokeMode,
} from "@core/gesture/drawing"
import { areSamplesConsistent, SAMPLE_COUNT } from "@core/gesture/enrollment"
import { DrawingBuffer } from "@/components/gesture/DrawingBuffer"
import type { CanvasInput } from "@/components/gesture/GestureCanvas"

type RecorderError = DrawingLimit | "tap" | "inconsistent"

export type Recorder = {
  strokeMode: StrokeMode
  samples: Drawing[]
  /** The drawing on the canvas, which is not yet a sample. */
  drawing: Drawing | null
  error: RecorderError | null
  /** Whether `samples` holds three drawings that match each other. */
  isComplete: boolean
  canvasInput: CanvasInput
  selectStrokeMode: (strokeMode: StrokeMode) => void
  clearCanvas: () => void
  removeLastSample: () => void
  /** Adds `drawing` to the samples. Returns them if that completes the recording, or null. */
  addSample: () => Drawing[] | null
}

export function useRecorder(initialStrokeMode: StrokeMode): Recorder {
  const [buffer] = useState(() => new DrawingBuffer())
  const [strokeMode, setStrokeMode] = useState(initialStrokeMode)
  const [samples, setSamples] = useState<Drawing[]>([])
  const [drawing, setDrawing] = useState<Drawing | null>(null)
  const [error, setError] = useState<RecorderError | null>(null)
  const isComplete = samples.length === SAMPLE_COUNT

  function resetCanvas(nextError: RecorderError | null): void {
    buffer.clearDrawing()
    setDrawing(null)
    setError(nextError)
  }

  function selectStrokeMode(nextMode: StrokeMode): void {
    if (nextMode === strokeMode) return
    setStrokeMode(nextMode)
    if (nextMode === "single") setSamples(samples.filter((sample) => sample.length === 1))
    resetCanvas(null)
  }

  function addSample(): Drawing[] | null {
    // On a double tap the buffer is already empty, while `drawing` has not been updated yet.
    if (drawing === null || buffer.isEmpty.get()) return null
    if (isTap(drawing)) {
      resetCanvas("tap")
      return null
    }
    const nextSamples = [...samples, drawing]
    const isLastSample = nextSamples.length === SAMPLE_COUNT
    const hasValidationErrors = isLastSample && !areSamplesConsistent(nextSamples)
    setSamples(hasValidationErrors ? [] : nextSamples)
    resetCanvas(hasValidationErrors ? "inconsistent" : null)
    return isLastSample && !hasValidationErrors ? nextSamples : null
  }

  const canvasInput: CanvasInput = {
    buffer,
    onStrokeStart() {
      if (strokeMode === "single") resetCanvas(null)
      else setError(null)
    },
    onStrokeEnd(strokes) {
      const exceededLimit = findExceededLimit(strokes)
      if (exceededLimit || isComplete) resetCanvas(exceededLimit)
      else setDrawing(strokes)
    },
  }

  return {
    strokeMode,
    samples,
    drawing,
    error,
    isComplete,
    canvasInput,
    selectStrokeMode,
    clearCanvas: () => resetCanvas(null),
    removeLastSample: () => setSamples(samples.slice(0, -1)),
    addSample,
  }
}
