import { memo, useId } from "react"
import { StyleSheet } from "react-native"
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from "react-native-svg"

import type { BundledWallpaperName } from "@/config/appearance"
import { BUNDLED_WALLPAPERS } from "@/theme/wallpapers"

const SKY_OFFSETS = [0, 0.4, 0.72]

/** Far to near, in a 360 by 780 box. */
const DUNE_PATHS = [
  "M0 540C50 506 100 504 152 528C215 558 280 560 360 495V780H0Z",
  "M0 575C45 595 95 602 150 580C215 552 275 545 360 590V780H0Z",
  "M0 650C55 618 115 618 180 642C245 664 300 660 360 628V780H0Z",
  "M0 702C60 720 125 712 190 688C250 666 305 670 360 698V780H0Z",
]

/** A bundled wallpaper, stretched over its parent. */
export const Dunes = memo(function Dunes({ name }: { name: BundledWallpaperName }) {
  const skyId = useId()
  const { sky, dunes } = BUNDLED_WALLPAPERS[name]
  return (
    <Svg
      testID={`wallpaper-${name}`}
      width="100%"
      height="100%"
      viewBox="0 0 360 780"
      preserveAspectRatio="none"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <LinearGradient id={skyId} x1="0" y1="0" x2="0" y2="1">
          {sky.map((color, index) => (
            <Stop key={color} offset={SKY_OFFSETS[index]} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width={360} height={780} fill={`url(#${skyId})`} />
      {dunes.map((color, index) => (
        <Path key={color} d={DUNE_PATHS[index]} fill={color} />
      ))}
    </Svg>
  )
})
