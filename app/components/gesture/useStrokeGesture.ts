import { useCallback, useEffect, useLayoutEffect, useRef, useState } from "react"
import { type PanGesture, type TouchData, usePanGesture } from "react-native-gesture-handler"
import { scheduleOnRN } from "react-native-worklets"

import { STROKE_TIMEOUT_MS } from "@core/gesture/gestureAttempt"
import { type StrokeEvent, StrokeTracker } from "@core/gesture/StrokeTracker"

type TouchType = "down" | "move" | "up" | "cancel"
type StrokeGesture = { panGesture: PanGesture; cancelStroke: () => void }

/**
 * Reports the strokes that are drawn on a GestureDetector. It reads each pointer's own events,
 * because a pan's position is the mean of all pointers, a resting finger included.
 */
export function useStrokeGesture(
  testID: string,
  onEvent: (event: StrokeEvent) => void
): StrokeGesture {
  const [tracker] = useState(() => new StrokeTracker())
  const restTimer = useRef<ReturnType<typeof setTimeout>>(undefined)
  const latestOnEvent = useRef(onEvent)
  useLayoutEffect(() => {
    latestOnEvent.current = onEvent
  })
  useEffect(() => () => clearTimeout(restTimer.current), [])

  // A new function would register the worklets again, and touches in between would be lost.
  const handleTouches = useCallback(
    (type: TouchType, touches: TouchData[], t: number): void => {
      const emitEvents = (events: StrokeEvent[]): void =>
        events.forEach((event) => latestOnEvent.current(event))
      for (const { id, x, y } of touches) {
        if (type === "down") emitEvents(tracker.addPointer(id, { x, y, t }))
        else if (type === "move") emitEvents(tracker.movePointer(id, { x, y, t }))
        else if (type === "up") emitEvents(tracker.removePointer(id))
        else emitEvents(tracker.cancelPointers())
      }
      if (type !== "down") return
      clearTimeout(restTimer.current)
      restTimer.current = setTimeout(
        () => emitEvents(tracker.discardRestingStroke()),
        STROKE_TIMEOUT_MS
      )
    },
    [tracker]
  )

  // Events have no timestamp and reach a busy JavaScript thread in bursts, so these worklets read
  // the monotonic clock on the UI thread.
  const panGesture = usePanGesture({
    testID,
    minDistance: 0,
    // A finger that moves slightly on a button above the canvas must still press it.
    cancelsJSResponder: false,
    onTouchesDown: ({ changedTouches }) => {
      "worklet"
      scheduleOnRN(handleTouches, "down", changedTouches, performance.now())
    },
    onTouchesMove: ({ changedTouches }) => {
      "worklet"
      scheduleOnRN(handleTouches, "move", changedTouches, performance.now())
    },
    onTouchesUp: ({ changedTouches }) => {
      "worklet"
      scheduleOnRN(handleTouches, "up", changedTouches, performance.now())
    },
    onTouchesCancel: ({ changedTouches }) => {
      "worklet"
      scheduleOnRN(handleTouches, "cancel", changedTouches, performance.now())
    },
  })

  return { panGesture, cancelStroke: () => tracker.cancelPointers().forEach(onEvent) }
}
