import { useRef, useState } from "react"

import {
  type EnrolledGesture,
  evaluateStrokeEnd,
  evaluateTimeout,
  type GestureResult,
  STROKE_TIMEOUT_MS,
} from "@core/gesture/gestureAttempt"
import { DrawingBuffer } from "@/components/gesture/DrawingBuffer"
import type { CanvasInput } from "@/components/gesture/GestureCanvas"
import { useServices } from "@/services/useServices"
import { durationsMs } from "@/theme"

type GestureTest = {
  canvasInput: CanvasInput
  /** Whether the trail on screen belongs to an attempt that did not match. */
  isMismatchShown: boolean
}

/** Evaluates drawings as the lock does, but counts nothing. Calls `onResult` once for each. */
export function useGestureTest(
  gestures: EnrolledGesture[],
  onResult: (result: GestureResult) => void
): GestureTest {
  const { clock } = useServices()
  const [buffer] = useState(() => new DrawingBuffer())
  const [isMismatchShown, setIsMismatchShown] = useState(false)
  const startedStrokeCount = useRef(0)
  const isFinished = useRef(false)
  // A one-stroke signature is compared before the attempt ends.
  const failedSignature = useRef<EnrolledGesture>(undefined)

  /** Runs `action` after `delayMs`, unless another stroke has started by then. */
  async function runWhenIdle(action: () => void, delayMs: number): Promise<void> {
    const strokeCount = startedStrokeCount.current
    await clock.waitFor(delayMs)
    if (strokeCount === startedStrokeCount.current) action()
  }

  function resetAttempt(): void {
    isFinished.current = false
    failedSignature.current = undefined
    buffer.clearDrawing()
    setIsMismatchShown(false)
  }

  function finishAttempt(result: GestureResult): void {
    isFinished.current = true
    const isMismatch = result.kind === "mismatch"
    onResult(isMismatch ? { failedSignature: failedSignature.current, ...result } : result)
    if (result.kind === "ignored") {
      resetAttempt()
      return
    }
    setIsMismatchShown(isMismatch)
    void runWhenIdle(resetAttempt, durationsMs.gestureResult)
  }

  function startStrokeTimer(): void {
    const drawing = buffer.getCompletedStrokes()
    void runWhenIdle(() => finishAttempt(evaluateTimeout(drawing, gestures)), STROKE_TIMEOUT_MS)
  }

  const canvasInput: CanvasInput = {
    buffer,
    onStrokeStart() {
      startedStrokeCount.current += 1
      if (isFinished.current) resetAttempt()
    },
    onStrokeEnd(drawing) {
      const result = evaluateStrokeEnd(drawing, gestures)
      if (result.kind !== "pending") {
        finishAttempt(result)
        return
      }
      failedSignature.current ??= result.failedSignature
      startStrokeTimer()
    },
    onStrokeDiscard: startStrokeTimer,
    onCancel: () => finishAttempt({ kind: "ignored" }),
  }

  return { canvasInput, isMismatchShown }
}
