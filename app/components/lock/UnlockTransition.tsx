import { type ReactNode, useEffect, useEffectEvent } from "react"
import { StyleSheet } from "react-native"
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from "react-native-reanimated"
import { useSafeAreaFrame } from "react-native-safe-area-context"

import type { UnlockAnimation } from "@/config/appearance"
import { durationsMs } from "@/theme"

const ZOOM_GROWTH = 0.35

type UnlockTransitionProps = {
  animation: UnlockAnimation
  isExiting: boolean
  onExited: () => void
  testID?: string
  children: ReactNode
}

export function UnlockTransition({
  animation,
  isExiting,
  onExited,
  testID,
  children,
}: UnlockTransitionProps): ReactNode {
  const { height } = useSafeAreaFrame()
  const isMotionReduced = useReducedMotion()
  const duration = animation === "none" || isMotionReduced ? 0 : durationsMs.unlock
  const progress = useSharedValue(0)
  const handleExited = useEffectEvent(onExited)

  useEffect(() => {
    if (!isExiting) return undefined
    progress.set(withTiming(1, { duration }))
    const timer = setTimeout(() => handleExited(), duration)
    return () => {
      clearTimeout(timer)
      progress.set(0)
    }
  }, [isExiting, duration, progress])

  const exitStyle = useAnimatedStyle(() => ({
    opacity: animation === "fade" || animation === "zoom" ? 1 - progress.get() : 1,
    transform: [
      { translateY: animation === "slide" ? -height * progress.get() : 0 },
      { scale: animation === "zoom" ? 1 + ZOOM_GROWTH * progress.get() : 1 },
    ],
  }))

  return (
    <Animated.View
      testID={testID}
      // Android otherwise fades each child on its own, and the backdrop shows through the picture.
      needsOffscreenAlphaCompositing
      style={[StyleSheet.absoluteFill, exitStyle]}
    >
      {children}
    </Animated.View>
  )
}
