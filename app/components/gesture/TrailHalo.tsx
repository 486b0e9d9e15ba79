import { type ReactNode, use } from "react"
import { StyleSheet, View, type ViewProps } from "react-native"

import { useServices } from "@/services/useServices"

import { LegibilityContext } from "../wallpaper/LegibilityContext"
import { HALO_OPACITY } from "./trailStyle"

/** Android 12, the first version that draws the filter of TrailGlow. */
const MIN_GLOW_API_LEVEL = 31

/** Replaces TrailGlow below MIN_GLOW_API_LEVEL. `children` is a wider copy of the trail. */
export function TrailHalo({ style, children }: Pick<ViewProps, "style" | "children">): ReactNode {
  const { phoneInfo } = useServices()
  const { isDrawingAreaDark } = use(LegibilityContext)
  if (!isDrawingAreaDark || phoneInfo.apiLevel >= MIN_GLOW_API_LEVEL) return null
  return (
    // The halo is translucent as a whole, so its segments do not brighten where they overlap.
    <View testID="trail-halo" needsOffscreenAlphaCompositing style={[style, styles.halo]}>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  halo: { opacity: HALO_OPACITY },
})
