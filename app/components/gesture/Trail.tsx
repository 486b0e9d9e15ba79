import { memo, type ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { observer } from "mobx-react-lite"
import Svg, { Path } from "react-native-svg"

import type { DrawingBuffer } from "./DrawingBuffer"
import { HALO_EXTRA_WIDTH, HALO_OPACITY, ROUND_STROKE } from "./trailStyle"

type StrokeStyle = { color: string; width: number }
type TrailProps = StrokeStyle & { buffer: DrawingBuffer }

/** The active segment's view snaps to this grid, so that most moves leave its layout unchanged. */
const GRID_SIZE = 32

export function Trail({ buffer, color, width }: TrailProps): ReactNode {
  return (
    <View testID="trail" style={styles.trail}>
      {/* The halo is translucent as a whole, so its segments do not darken where they overlap. */}
      <View needsOffscreenAlphaCompositing style={styles.halo}>
        <CompletedSegments buffer={buffer} color={color} width={width + HALO_EXTRA_WIDTH} />
        <ActiveSegment buffer={buffer} color={color} width={width + HALO_EXTRA_WIDTH} />
      </View>
      <CompletedSegments buffer={buffer} color={color} width={width} />
      <ActiveSegment buffer={buffer} color={color} width={width} />
    </View>
  )
}

const CompletedSegments = observer(function CompletedSegments({ buffer, ...style }: TrailProps) {
  return (
    <Svg width="100%" height="100%" style={styles.completedSegments}>
      {buffer.completedPaths.map((path, index) => (
        <Segment key={index} path={path} {...style} />
      ))}
    </Svg>
  )
})

/** Android redraws an Svg's whole bitmap on any change, so this one covers only its segment. */
const ActiveSegment = observer(function ActiveSegment({ buffer, ...style }: TrailProps) {
  const segment = buffer.activeSegment.get()
  if (!segment) return null
  const { bounds } = segment
  const left = floorToGrid(bounds.left - style.width)
  const top = floorToGrid(bounds.top - style.width)
  const width = floorToGrid(bounds.left + bounds.width + style.width) + GRID_SIZE - left
  const height = floorToGrid(bounds.top + bounds.height + style.width) + GRID_SIZE - top
  return (
    <Svg
      width={width}
      height={height}
      viewBox={`${left} ${top} ${width} ${height}`}
      style={[styles.activeSegment, { left, top }]}
    >
      <Segment path={segment.path} {...style} />
    </Svg>
  )
})

const Segment = memo(function Segment({ path, color, width }: StrokeStyle & { path: string }) {
  return <Path {...ROUND_STROKE} d={path} stroke={color} strokeWidth={width} />
})

function floorToGrid(coordinate: number): number {
  return Math.floor(coordinate / GRID_SIZE) * GRID_SIZE
}

const styles = StyleSheet.create({
  trail: { position: "absolute", inset: 0, overflow: "hidden", pointerEvents: "none" },
  halo: { position: "absolute", inset: 0, opacity: HALO_OPACITY },
  completedSegments: { position: "absolute" },
  activeSegment: { position: "absolute" },
})
