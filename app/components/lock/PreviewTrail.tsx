import { type ReactNode, useMemo, useState } from "react"
import { type LayoutChangeEvent, StyleSheet } from "react-native"
import { observer } from "mobx-react-lite"
import Svg from "react-native-svg"

import { useRootStore } from "@/models/useRootStore"

import { buildFlourishTrail } from "../gesture/flourishPath"
import { TrailGlow } from "../gesture/TrailGlow"
import { TrailHalo } from "../gesture/TrailHalo"
import { TrailSegmentPaths } from "../gesture/TrailSegmentPaths"
import { HALO_EXTRA_WIDTH } from "../gesture/trailStyle"
import { useTrailColor } from "./useTrailColor"

/** In dp. The flourish is smaller only where its parent is. */
export const FLOURISH_SIZE = 240

/** Fills its parent, and draws the flourish there as the lock screen would draw a gesture. */
export const PreviewTrail = observer(function PreviewTrail() {
  const { trailWidth } = useRootStore().appearance.appearanceSettings.value
  const color = useTrailColor()
  const [size, setSize] = useState(FLOURISH_SIZE)
  const segments = useMemo(() => buildFlourishTrail(size), [size])
  if (color === null) return null

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setSize(Math.min(layout.width, layout.height, FLOURISH_SIZE))
  }

  const renderFlourish = (width: number, testID?: string): ReactNode => (
    <Svg testID={testID} width={size} height={size}>
      {segments.map((segment, index) => (
        <TrailSegmentPaths key={index} segment={segment} color={color} width={width} />
      ))}
    </Svg>
  )

  return (
    <>
      <TrailHalo style={styles.trail}>{renderFlourish(trailWidth + HALO_EXTRA_WIDTH)}</TrailHalo>
      <TrailGlow color={color} onLayout={handleLayout} style={styles.trail}>
        {renderFlourish(trailWidth, "preview-trail")}
      </TrailGlow>
    </>
  )
})

const styles = StyleSheet.create({
  trail: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
  },
})
