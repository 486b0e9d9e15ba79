import { useEffect, useState } from "react"
import { reaction } from "mobx"

import { DrawingBuffer } from "@/components/gesture/DrawingBuffer"
import type { CanvasInput } from "@/components/gesture/GestureCanvas"
import { useRootStore } from "@/models/useRootStore"
import { durationsMs } from "@/theme"

/** Sends the canvas's strokes to the unlock machine, and clears the trail of a finished attempt. */
export function useLockCanvas(): CanvasInput {
  const { unlockStore } = useRootStore().lock
  const [buffer] = useState(() => new DrawingBuffer())

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined
    const dispose = reaction(
      () => unlockStore.state,
      ({ attempt, phase, rejection }) => {
        clearTimeout(timer)
        if (attempt || phase !== "input") return
        if (rejection) timer = setTimeout(() => buffer.clearDrawing(), durationsMs.gestureResult)
        else buffer.clearDrawing()
      }
    )
    return () => {
      dispose()
      clearTimeout(timer)
    }
  }, [buffer, unlockStore])

  return {
    buffer,
    onStrokeStart() {
      if (!unlockStore.hasAttempt) buffer.clearDrawing()
      unlockStore.sendEvent({ type: "strokeStarted" })
    },
    onStrokeEnd: (drawing) =>
      unlockStore.sendEvent({ type: "strokeEnded", stroke: drawing[drawing.length - 1] }),
    onStrokeDiscard: () => unlockStore.sendEvent({ type: "strokeDiscarded" }),
    onCancel: () => unlockStore.sendEvent({ type: "strokeCancelled" }),
  }
}
