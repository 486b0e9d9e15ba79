import { StyleSheet, View } from "react-native"
import type { ReactNode } from "react"
import Svg, { Circle } from "react-native-svg"

import { useColors } from "@/theme"

const LINE_WIDTH = 5

type ProgressRingProps = {
  size: number
  /** From 0 to 1. */
  progress: number
  /** States the value as text, in the middle of the ring. */
  children: ReactNode
}

export function ProgressRing({ size, progress, children }: ProgressRingProps): ReactNode {
  const colors = useColors()
  const ringRadius = (size - LINE_WIDTH) / 2
  const circumference = 2 * Math.PI * ringRadius
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: ringRadius,
    fill: "none",
    strokeWidth: LINE_WIDTH,
  }
  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <View style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.track} />
          <Circle
            {...circle}
            stroke={colors.text}
            strokeLinecap="round"
            strokeDasharray={[circumference * progress, circumference]}
          />
        </Svg>
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { alignItems: "center", justifyContent: "center" },
  ring: { position: "absolute", transform: [{ rotate: "-90deg" }] },
})
