import { type ReactNode, useEffect } from "react"
import Animated, { useAnimatedProps, useSharedValue, withTiming } from "react-native-reanimated"
import Svg, { Path } from "react-native-svg"

import { durationsMs } from "@/theme"

import { FLOURISH_PATH } from "./flourishPath"
import { HALO_EXTRA_WIDTH, HALO_OPACITY, ROUND_STROKE } from "./trailStyle"

/** The length of FLOURISH_PATH, rounded up. */
const PATH_LENGTH = 260
const VIEW_BOX_SIZE = 110

const AnimatedPath = Animated.createAnimatedComponent(Path)

type FlourishProps = {
  size: number
  color: string
  lineWidth: number
  hasHalo?: boolean
  isAnimated?: boolean
}

/** Paraph's logo. Previews draw it instead of a gesture, because gestures are passwords. */
export function Flourish({
  size,
  color,
  lineWidth,
  hasHalo,
  isAnimated,
}: FlourishProps): ReactNode {
  const scale = VIEW_BOX_SIZE / size
  const haloWidth = (lineWidth + HALO_EXTRA_WIDTH) * scale
  return (
    <Svg width={size} height={size} viewBox={`-4 -9 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}>
      {hasHalo && (
        <Line color={color} width={haloWidth} opacity={HALO_OPACITY} isAnimated={isAnimated} />
      )}
      <Line color={color} width={lineWidth * scale} opacity={1} isAnimated={isAnimated} />
    </Svg>
  )
}

type LineProps = { color: string; width: number; opacity: number; isAnimated?: boolean }

function Line({ color, width, opacity, isAnimated }: LineProps): ReactNode {
  const dashOffset = useSharedValue(isAnimated ? PATH_LENGTH : 0)
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: dashOffset.get() }))

  useEffect(() => dashOffset.set(withTiming(0, { duration: durationsMs.flourish })), [dashOffset])

  return (
    <AnimatedPath
      {...ROUND_STROKE}
      d={FLOURISH_PATH}
      stroke={color}
      strokeWidth={width}
      strokeOpacity={opacity}
      strokeDasharray={[PATH_LENGTH, PATH_LENGTH]}
      animatedProps={animatedProps}
    />
  )
}
