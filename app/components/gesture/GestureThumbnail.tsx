import { memo } from "react"
import Svg, { Path } from "react-native-svg"

import { computeBounds, type Drawing } from "@core/gesture/drawing"
import { buildDrawingPath } from "@core/gesture/trailPath"
import { type ColorName, useColors } from "@/theme"

import { ROUND_STROKE } from "./trailStyle"

type GestureThumbnailProps = {
  drawing: Drawing
  size: number
  lineWidth: number
  color?: ColorName
  /** A part of `drawing` to show at the scale of the whole. */
  visibleStrokes?: Drawing
}

export const GestureThumbnail = memo(function GestureThumbnail({
  drawing,
  size,
  lineWidth,
  color = "primary",
  visibleStrokes = drawing,
}: GestureThumbnailProps) {
  const colors = useColors()
  const { left, top, width, height } = computeBounds(drawing)
  const scale = Math.max(width, height, 1) / (size - 2 * lineWidth)
  const side = size * scale
  const viewBox = `${left + (width - side) / 2} ${top + (height - side) / 2} ${side} ${side}`
  return (
    <Svg width={size} height={size} viewBox={viewBox}>
      <Path
        {...ROUND_STROKE}
        d={buildDrawingPath(visibleStrokes)}
        stroke={colors[color]}
        strokeWidth={lineWidth * scale}
      />
    </Svg>
  )
})
