import { type ReactElement, type ReactNode, useId } from "react"
import { StyleSheet, View } from "react-native"
import Svg, { Defs, LinearGradient as SvgGradient, Mask, Rect, Stop } from "react-native-svg"

import type { Size } from "@core/wallpaper/geometry"
import type { Legibility } from "@core/wallpaper/legibility"
import { buildScrimGradient, type ScrimStop } from "@core/wallpaper/scrim"
import { buildSideScrims, type SideScrim } from "@core/wallpaper/sideScrims"
import { useServices } from "@/services/useServices"

/**
 * Android draws an Svg on the UI thread without the GPU, and a Mask adds four layers of that size.
 * A scrim has no detail, so it is drawn at this size and stretched by a transform.
 */
const SVG_SIZE = { width: 64, height: 64 }

type ScrimProps = { regions: Legibility[]; screen: Size }

/** Spans the width in portrait. In landscape that would cover most of the wallpaper. */
export function Scrim({ regions, screen }: ScrimProps): ReactNode {
  const { LinearGradient } = useServices()

  if (screen.width > screen.height) {
    return (
      <View style={styles.scrim}>
        {buildSideScrims(regions, screen).map((scrim) => (
          <MaskedScrim key={scrim.side} scrim={scrim} height={screen.height} />
        ))}
      </View>
    )
  }
  const gradient = buildScrimGradient(regions, screen.height)
  return (
    <View style={styles.scrim}>{gradient && <LinearGradient {...gradient} angle={180} />}</View>
  )
}

function MaskedScrim({ scrim, height }: { scrim: SideScrim; height: number }): ReactNode {
  const id = useId()
  const { side, width, verticalStops, maskStops } = scrim
  const transform = [{ scaleX: width / SVG_SIZE.width }, { scaleY: height / SVG_SIZE.height }]
  const maskDirection = side === "left" ? { x1: 0, x2: 1 } : { x1: 1, x2: 0 }
  return (
    <View style={[styles[side], { transform }]}>
      <Svg {...SVG_SIZE}>
        <Defs>
          <SvgGradient id={`${id}-vertical`} x1={0} y1={0} x2={0} y2={1}>
            {verticalStops.map(renderStop)}
          </SvgGradient>
          <SvgGradient id={`${id}-horizontal`} {...maskDirection} y1={0} y2={0}>
            {maskStops.map(renderStop)}
          </SvgGradient>
          <Mask id={`${id}-mask`} maskUnits="userSpaceOnUse">
            <Rect {...SVG_SIZE} fill={`url(#${id}-horizontal)`} />
          </Mask>
        </Defs>
        <Rect {...SVG_SIZE} fill={`url(#${id}-vertical)`} mask={`url(#${id}-mask)`} />
      </Svg>
    </View>
  )
}

/** On Android, react-native-svg ignores an alpha channel in stopColor. */
function renderStop({ location, isWhite, opacity }: ScrimStop, index: number): ReactElement {
  return (
    <Stop
      key={index}
      offset={location}
      stopColor={isWhite ? "white" : "black"}
      stopOpacity={opacity}
    />
  )
}

const styles = StyleSheet.create({
  scrim: { position: "absolute", inset: 0, overflow: "hidden", pointerEvents: "none" },
  left: { position: "absolute", left: 0, transformOrigin: "left top" },
  right: { position: "absolute", right: 0, transformOrigin: "right top" },
})
