import { AccessibilityInfo, type ViewStyle } from "react-native"
import {
  type AnimatedStyle,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated"

import { useRootStore } from "@/models/useRootStore"
import { durationsMs } from "@/theme"

const SHAKE_OFFSETS = [-12, 12, -8, 8, 0]

export type FailureFeedback = {
  shakeStyle: AnimatedStyle<ViewStyle>
  /** Shakes the views that use `shakeStyle`, vibrates, and has TalkBack speak `message`. */
  signalFailure: (message: string) => void
}

export function useFailureFeedback(): FailureFeedback {
  const { playHaptic } = useRootStore().widgets
  const offset = useSharedValue(0)
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }))

  function signalFailure(message: string): void {
    const duration = durationsMs.shake / SHAKE_OFFSETS.length
    offset.set(withSequence(...SHAKE_OFFSETS.map((target) => withTiming(target, { duration }))))
    playHaptic("failure")
    AccessibilityInfo.announceForAccessibility(message)
  }

  return { shakeStyle, signalFailure }
}
