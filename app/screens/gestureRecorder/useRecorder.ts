import { useRef, useState } from "react"

import type { GestureKind } from "@core/gesture/enrollment"
import { createRecorderState, type RecorderState, setDrawing } from "@core/gesture/recorder"
import { fitDrawing, roundDrawing } from "@core/gesture/transforms"
import { DrawingBuffer } from "@/components/gesture/DrawingBuffer"
import type { CanvasInput } from "@/components/gesture/GestureCanvas"

export type Recorder = {
  state: RecorderState
  canvasInput: CanvasInput
  /** Applies a rule of core/gesture/recorder, shows its drawing, and returns the new state. */
  updateState: (getNextState: (state: RecorderState) => RecorderState) => RecorderState
}

export function useRecorder(initialKind: GestureKind): Recorder {
  const [buffer] = useState(() => new DrawingBuffer())
  const [state, setState] = useState(() => createRecorderState(initialKind))
  // The second press of a double tap arrives before React has rendered the first.
  const latestState = useRef(state)

  const updateState: Recorder["updateState"] = (getNextState) => {
    const nextState = getNextState(latestState.current)
    if (nextState.drawing !== buffer.getCompletedStrokes()) {
      buffer.replaceDrawing(nextState.drawing ?? [])
    }
    latestState.current = nextState
    setState(nextState)
    return nextState
  }

  const canvasInput: CanvasInput = {
    buffer,
    onStrokeEnd: (strokes) => updateState((current) => setDrawing(current, strokes)),
    // After a rotation the drawing could lie outside the canvas.
    onWidthChange: (size) =>
      updateState((current) =>
        current.drawing
          ? { ...current, drawing: roundDrawing(fitDrawing(current.drawing, size)) }
          : current
      ),
  }

  return { state, canvasInput, updateState }
}
