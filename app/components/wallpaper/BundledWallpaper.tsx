import { memo } from "react"
import { StyleSheet } from "react-native"
import Svg from "react-native-svg"

import type { Size } from "@core/wallpaper/geometry"
import type { BundledWallpaperName } from "@/config/appearance"

import { SCENES } from "./scenes"
import { getOrientation, SCENE_SIZES } from "./scenes/Scene"

type BundledWallpaperProps = {
  name: BundledWallpaperName
  /** The proportions of the parent, which select the composition. */
  size?: Size
}

/** Fills its parent. */
export const BundledWallpaper = memo(function BundledWallpaper({
  name,
  size = SCENE_SIZES.portrait,
}: BundledWallpaperProps) {
  const { Shapes } = SCENES[name]
  const orientation = getOrientation(size)
  const { width, height } = SCENE_SIZES[orientation]
  return (
    <Svg
      testID={`wallpaper-${name}`}
      width="100%"
      height="100%"
      viewBox={`0 0 ${width} ${height}`}
      preserveAspectRatio="none"
      style={StyleSheet.absoluteFill}
    >
      <Shapes
        orientation={orientation}
        radiusScaleX={(width * size.height) / (height * size.width)}
      />
    </Svg>
  )
})
