import { type ReactNode, use } from "react"
import { View, type ViewProps } from "react-native"

import { LegibilityContext } from "../wallpaper/LegibilityContext"

/** How far the glow reaches beyond the trail, in dp. */
export const GLOW_EXTENT = 16

const BLUR_RADIUS = 5

/**
 * Makes `children` glow on a dark wallpaper. The GPU draws it, so a touch move paints the trail's
 * bitmap once. Android 10 and 11 ignore the filter, and show TrailHalo instead.
 */
export function TrailGlow({
  color,
  style,
  ...viewProps
}: ViewProps & { color: string }): ReactNode {
  const { isDrawingAreaDark } = use(LegibilityContext)
  const glowStyle = { filter: `drop-shadow(0px 0px ${BLUR_RADIUS}px ${color})` }
  return <View {...viewProps} style={[style, isDrawingAreaDark && glowStyle]} />
}
