import { useRef, useState } from "react"

import {
  type AttemptResult,
  type EnrolledGesture,
  evaluateCancellation,
  evaluateStrokeEnd,
  evaluateTimeout,
  STROKE_TIMEOUT_MS,
} from "@core/gesture/attempt"

import { DrawingBuffer } from "./DrawingBuffer"
import type { CanvasInput } from "./GestureCanvas"

/** How long the trail of a finished attempt stays on screen. */
const RESULT_VISIBILITY_MS = 700

type GestureAttempt = {
  canvasInput: CanvasInput
  /** Whether the trail on screen belongs to an attempt that did not match. */
  isMismatchShown: boolean
}

/**
 * Splits canvas input into attempts, and calls `onResult` once for each. The timer outlives the
 * component, so that leaving the canvas within STROKE_TIMEOUT_MS does not avoid a failure.
 */
export function useGestureAttempt(
  gestures: EnrolledGesture[],
  onResult: (result: AttemptResult) => void
): GestureAttempt {
  const [buffer] = useState(() => new DrawingBuffer())
  const [isMismatchShown, setIsMismatchShown] = useState(false)
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined)
  const isFinished = useRef(false)

  function resetAttempt(): void {
    isFinished.current = false
    buffer.clearDrawing()
    setIsMismatchShown(false)
  }

  function finishAttempt(result: AttemptResult): void {
    isFinished.current = true
    onResult(result)
    if (result.kind === "ignored") {
      resetAttempt()
      return
    }
    setIsMismatchShown(result.kind === "mismatch")
    timer.current = setTimeout(resetAttempt, RESULT_VISIBILITY_MS)
  }

  const canvasInput: CanvasInput = {
    buffer,
    onStrokeStart() {
      clearTimeout(timer.current)
      if (isFinished.current) resetAttempt()
    },
    onStrokeEnd(drawing) {
      const result = evaluateStrokeEnd(drawing, gestures)
      if (result) {
        finishAttempt(result)
        return
      }
      timer.current = setTimeout(
        () => finishAttempt(evaluateTimeout(drawing, gestures)),
        STROKE_TIMEOUT_MS
      )
    },
    onCancel: (completedStrokes) => finishAttempt(evaluateCancellation(completedStrokes, gestures)),
  }

  return { canvasInput, isMismatchShown }
}
