import { View } from "react-native"
import type { ReactNode } from "react"
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated"

import { createThemedStyles, durationsMs, radius } from "@/theme"

const TRACK_WIDTH = 48
const TRACK_PADDING = 3
const THUMB_SIZE = 22
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING

/** Only draws the switch. The row or card around it takes the press and has the "switch" role. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactNode {
  const styles = useStyles()
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: durationsMs.transition }) },
    ],
  }))
  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: radius.round,
    backgroundColor: colors.outline,
  },
  activeTrack: { backgroundColor: colors.primaryFill },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.round,
    backgroundColor: colors.onFill,
  },
}))
