import { memo } from "react"
import { Path } from "react-native-svg"

import { buildTaperPath, type TrailSegment } from "@core/gesture/strokeTrail"

import { ROUND_STROKE } from "./trailStyle"

export type StrokeStyle = { color: string; width: number }

export const TrailSegmentPaths = memo(function TrailSegmentPaths({
  segment: { bodyPath, tapers },
  color,
  width,
}: StrokeStyle & { segment: TrailSegment }) {
  return (
    <>
      {tapers.length > 0 && (
        <Path d={tapers.map((taper) => buildTaperPath(taper, width)).join("")} fill={color} />
      )}
      <Path {...ROUND_STROKE} d={bodyPath} stroke={color} strokeWidth={width} />
    </>
  )
})
