import { useRef, useState } from "react"

import {
  type EnrolledGesture,
  evaluateCancellation,
  evaluateStrokeEnd,
  evaluateTimeout,
  type GestureResult,
  STROKE_TIMEOUT_MS,
} from "@core/gesture/gestureAttempt"
import { useServices } from "@/services/useServices"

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
 * Splits canvas input into attempts, and calls `onResult` once for each. An attempt also ends
 * after the canvas unmounts or the screen turns off, so that neither avoids a failure.
 */
export function useGestureAttempt(
  gestures: EnrolledGesture[],
  onResult: (result: GestureResult) => void
): GestureAttempt {
  const { clock } = useServices()
  const [buffer] = useState(() => new DrawingBuffer())
  const [isMismatchShown, setIsMismatchShown] = useState(false)
  const startedStrokeCount = useRef(0)
  const isFinished = useRef(false)

  /** Runs `action` after `delayMs`, unless another stroke has started by then. */
  async function runWhenIdle(action: () => void, delayMs: number): Promise<void> {
    const strokeCount = startedStrokeCount.current
    await clock.waitFor(delayMs)
    if (strokeCount === startedStrokeCount.current) action()
  }

  function resetAttempt(): void {
    isFinished.current = false
    buffer.clearDrawing()
    setIsMismatchShown(false)
  }

  function finishAttempt(result: GestureResult): void {
    isFinished.current = true
    onResult(result)
    if (result.kind === "ignored") {
      resetAttempt()
      return
    }
    setIsMismatchShown(result.kind === "mismatch")
    void runWhenIdle(resetAttempt, RESULT_VISIBILITY_MS)
  }

  const canvasInput: CanvasInput = {
    buffer,
    onStrokeStart() {
      startedStrokeCount.current += 1
      if (isFinished.current) resetAttempt()
    },
    onStrokeEnd(drawing) {
      const result = evaluateStrokeEnd(drawing, gestures)
      if (result) {
        finishAttempt(result)
        return
      }
      void runWhenIdle(() => finishAttempt(evaluateTimeout(drawing, gestures)), STROKE_TIMEOUT_MS)
    },
    onCancel: (completedStrokes) => finishAttempt(evaluateCancellation(completedStrokes, gestures)),
  }

  return { canvasInput, isMismatchShown }
}
