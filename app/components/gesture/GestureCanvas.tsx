import { type ReactNode, useRef } from "react"
import { type LayoutChangeEvent, StyleSheet, View, type ViewStyle } from "react-native"
import { useTranslation } from "react-i18next"
import { GestureDetector } from "react-native-gesture-handler"
import Animated, { type AnimatedStyle } from "react-native-reanimated"

import type { Drawing, Size } from "@core/gesture/drawing"

import type { DrawingBuffer } from "./DrawingBuffer"
import { Trail } from "./Trail"
import { useControlPress } from "./useControlPress"
import { useStrokeGesture } from "./useStrokeGesture"

export type CanvasInput = {
  buffer: DrawingBuffer
  onStrokeStart?: () => void
  onStrokeEnd: (drawing: Drawing) => void
  /** The stroke was a resting finger, and has been removed from the buffer. */
  onStrokeDiscard?: () => void
  /** The stroke was cancelled, pressed a control or spanned a rotation, and has been removed. */
  onCancel?: () => void
  onWidthChange?: (size: Size) => void
}

type GestureCanvasProps = CanvasInput & {
  testID: string
  /** null hides the trail. */
  trailColor: string | null
  trailWidth: number
  /** Animates the trail alone. Moving the canvas would shift the touches too. */
  trailStyle?: AnimatedStyle<ViewStyle>
  /** Controls on the canvas. A stroke can start on one. */
  children?: ReactNode
}

/** Fills its parent and writes touches to `buffer`. A touch move re-renders only the trail. */
export function GestureCanvas({
  buffer,
  onStrokeStart,
  onStrokeEnd,
  onStrokeDiscard,
  onCancel,
  onWidthChange,
  testID,
  trailColor,
  trailWidth,
  trailStyle,
  children,
}: GestureCanvasProps): ReactNode {
  const { t } = useTranslation()
  const canvasWidth = useRef(0)
  const { controlsProps, surfaceProps, isControlPress } = useControlPress()

  function finishStroke(type: "end" | "discard" | "cancel"): void {
    if (type === "end" && !(buffer.isActiveStrokeDot && isControlPress())) {
      buffer.endStroke()
      onStrokeEnd(buffer.getCompletedStrokes())
      return
    }
    buffer.discardStroke()
    if (type === "discard") onStrokeDiscard?.()
    else onCancel?.()
  }

  const { panGesture, cancelStroke } = useStrokeGesture(testID, (event) => {
    if (event.type === "begin") {
      onStrokeStart?.()
      buffer.beginStroke(event.point, event.point.t)
    } else if (event.type === "move") {
      buffer.addPoint(event.point, event.point.t)
    } else if (buffer.isStrokeActive) {
      finishStroke(event.type)
    }
  })

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden canvas has the width 0.
    if (layout.width === 0 || layout.width === canvasWidth.current) return
    canvasWidth.current = layout.width
    cancelStroke()
    onWidthChange?.(layout)
  }

  return (
    <GestureDetector gesture={panGesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <View
          {...surfaceProps}
          accessible
          role="img"
          aria-label={t("gestures.canvas")}
          testID={testID}
          onLayout={handleLayout}
          style={StyleSheet.absoluteFill}
        />
        <View {...controlsProps} style={styles.controls}>
          {children}
        </View>
        {trailColor !== null && (
          <Animated.View style={[styles.trail, trailStyle]}>
            <Trail buffer={buffer} color={trailColor} width={trailWidth} />
          </Animated.View>
        )}
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  controls: { position: "absolute", inset: 0, pointerEvents: "box-none" },
  trail: { position: "absolute", inset: 0, pointerEvents: "none" },
})
