import { useEffect, useState } from "react"

import type { Drawing } from "@core/gesture/drawing"
import { computeReplayDurationMs } from "@core/intruder/wrongDrawings"

/** How long a finished drawing stays before the next one starts. */
const PAUSE_MS = 700

type ReplayFrame = { index: number; progress: number }

/** Plays `drawings` once, in order. The last one stays complete. */
export function useReplay(drawings: Drawing[]): ReplayFrame {
  const [frame, setFrame] = useState<ReplayFrame>({ index: 0, progress: 0 })
  const { index } = frame
  const durationMs = computeReplayDurationMs(drawings[index])
  const isLast = index === drawings.length - 1

  useEffect(() => {
    let startMs: number | undefined
    let requestId = requestAnimationFrame(function advanceFrame(timeMs) {
      startMs ??= timeMs
      const elapsedMs = timeMs - startMs
      const isFinished = elapsedMs >= durationMs + PAUSE_MS
      if (isFinished && !isLast) setFrame({ index: index + 1, progress: 0 })
      else setFrame({ index, progress: Math.min(elapsedMs / durationMs, 1) })
      if (!isFinished) requestId = requestAnimationFrame(advanceFrame)
    })
    return () => cancelAnimationFrame(requestId)
  }, [durationMs, index, isLast])

  return frame
}
