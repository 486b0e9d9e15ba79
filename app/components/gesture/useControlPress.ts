import { useRef } from "react"
import type { NativeTouchEvent, ViewProps } from "react-native"

/** A finger that travels further from where it touched a control is drawing. */
export const MAX_PRESS_DISTANCE = 20

type ControlPress = {
  /** For the parent of the controls on a canvas. */
  controlsProps: ViewProps
  /** For the view under the controls. */
  surfaceProps: ViewProps
  /** Whether the latest touch presses a control, and so is not a stroke. */
  isControlPress: () => boolean
}

/**
 * Tells a press on a control from a stroke that starts on it. For a stroke the parent takes over as
 * touch responder, as a ScrollView does, so the control is not pressed even if the stroke ends on it.
 */
export function useControlPress(): ControlPress {
  const pressStart = useRef<NativeTouchEvent | null>(null)

  return {
    controlsProps: {
      onStartShouldSetResponderCapture({ nativeEvent }) {
        pressStart.current = nativeEvent
        return false
      },
      onMoveShouldSetResponder({ nativeEvent: { pageX, pageY } }) {
        const start = pressStart.current
        if (!start) return false
        const isStroke = Math.hypot(pageX - start.pageX, pageY - start.pageY) > MAX_PRESS_DISTANCE
        if (isStroke) pressStart.current = null
        return isStroke
      },
    },
    surfaceProps: {
      onStartShouldSetResponderCapture() {
        pressStart.current = null
        return false
      },
    },
    isControlPress: () => pressStart.current !== null,
  }
}
