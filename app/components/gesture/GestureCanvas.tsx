import { type ReactNode, useRef } from "react"
import { type LayoutChangeEvent, StyleSheet, View, type ViewStyle } from "react-native"
import { useTranslation } from "react-i18next"
import { GestureDetector, usePanGesture } from "react-native-gesture-handler"
import Animated, { type AnimatedStyle } from "react-native-reanimated"

import type { Drawing } from "@core/gesture/drawing"
import { useServices } from "@/services/useServices"

import type { DrawingBuffer } from "./DrawingBuffer"
import { Trail } from "./Trail"
import { useControlPress } from "./useControlPress"

export type CanvasInput = {
  buffer: DrawingBuffer
  onStrokeStart: () => void
  onStrokeEnd: (drawing: Drawing) => void
  /** The touch was cancelled, pressed a control or spanned a rotation. The buffer is cleared. */
  onCancel: (completedStrokes: Drawing) => void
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
  onCancel,
  testID,
  trailColor,
  trailWidth,
  trailStyle,
  children,
}: GestureCanvasProps): ReactNode {
  const { t } = useTranslation()
  const { clock } = useServices()
  const canvasWidth = useRef(0)
  const hasActivated = useRef(false)
  const { controlsProps, surfaceProps, isControlPress } = useControlPress()

  function cancelDrawing(): void {
    const completedStrokes = buffer.getCompletedStrokes()
    buffer.clearDrawing()
    onCancel(completedStrokes)
  }

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width !== canvasWidth.current && buffer.isStrokeActive) cancelDrawing()
    canvasWidth.current = layout.width
  }

  const panGesture = usePanGesture({
    testID,
    disableReanimated: true,
    minDistance: 0,
    // A pan reports the mean position of its pointers, so a second contact cancels the stroke.
    maxPointers: 1,
    // A finger that slips on a button above the canvas must still press it.
    cancelsJSResponder: false,
    onBegin: (event) => {
      hasActivated.current = false
      onStrokeStart()
      buffer.beginStroke(event, clock.getTime())
    },
    onActivate: (event) => {
      hasActivated.current = true
      buffer.addPoint(event, clock.getTime())
    },
    onUpdate: (event) => buffer.addPoint(event, clock.getTime()),
    onFinalize: ({ canceled }) => {
      if (!buffer.isStrokeActive) return
      // A dot never activates the pan and is reported as cancelled, but it is a valid stroke.
      if ((canceled && hasActivated.current) || isControlPress()) {
        cancelDrawing()
        return
      }
      buffer.endStroke()
      onStrokeEnd(buffer.getCompletedStrokes())
    },
  })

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
        >
          {trailColor !== null && (
            <Animated.View style={[StyleSheet.absoluteFill, trailStyle]}>
              <Trail buffer={buffer} color={trailColor} width={trailWidth} />
            </Animated.View>
          )}
        </View>
        <View {...controlsProps} style={styles.controls}>
          {children}
        </View>
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  controls: { position: "absolute", inset: 0, pointerEvents: "box-none" },
})
