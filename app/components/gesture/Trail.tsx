import { StyleSheet, View } from "react-native"
import { observer } from "mobx-react-lite"
import type { ReactNode } from "react"
import Svg from "react-native-svg"

import type { DrawingBuffer } from "./DrawingBuffer"
import { GLOW_EXTENT, TrailGlow } from "./TrailGlow"
import { TrailHalo } from "./TrailHalo"
import { type StrokeStyle, TrailSegmentPaths } from "./TrailSegmentPaths"
import { HALO_EXTRA_WIDTH } from "./trailStyle"

type TrailProps = StrokeStyle & { buffer: DrawingBuffer }

/** The active segment's view snaps to this grid, so that most moves leave its layout unchanged. */
const GRID_SIZE = 32

export function Trail(props: TrailProps): ReactNode {
  const haloWidth = props.width + HALO_EXTRA_WIDTH
  return (
    <View testID="trail" style={styles.trail}>
      <TrailHalo style={StyleSheet.absoluteFill}>
        <CompletedSegments {...props} width={haloWidth} />
        <ActiveSegment {...props} width={haloWidth} />
      </TrailHalo>
      <CompletedSegments {...props} />
      <ActiveSegment {...props} />
    </View>
  )
}

const CompletedSegments = observer(function CompletedSegments({ buffer, ...style }: TrailProps) {
  return (
    <TrailGlow color={style.color} style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        {buffer.completedSegments.map((segment, index) => (
          <TrailSegmentPaths key={index} segment={segment} {...style} />
        ))}
      </Svg>
    </TrailGlow>
  )
})

/** Android redraws an Svg's whole bitmap on any change, so this one covers only its segment. */
const ActiveSegment = observer(function ActiveSegment({ buffer, ...style }: TrailProps) {
  const segment = buffer.activeSegment.get()
  if (!segment) return null
  const { bounds } = segment
  const margin = style.width / 2 + GLOW_EXTENT
  const left = floorToGrid(bounds.left - margin)
  const top = floorToGrid(bounds.top - margin)
  const width = floorToGrid(bounds.left + bounds.width + margin) + GRID_SIZE - left
  const height = floorToGrid(bounds.top + bounds.height + margin) + GRID_SIZE - top
  return (
    <TrailGlow color={style.color} style={[styles.activeSegment, { left, top }]}>
      <Svg width={width} height={height} viewBox={`${left} ${top} ${width} ${height}`}>
        <TrailSegmentPaths segment={segment} {...style} />
      </Svg>
    </TrailGlow>
  )
})

function floorToGrid(coordinate: number): number {
  return Math.floor(coordinate / GRID_SIZE) * GRID_SIZE
}

const styles = StyleSheet.create({
  trail: { position: "absolute", inset: 0, overflow: "hidden", pointerEvents: "none" },
  activeSegment: { position: "absolute" },
})
