import { type ImageStyle, StyleSheet, View } from "react-native"
import type { ReactNode } from "react"

import { computePictureRect } from "@core/wallpaper/framing"
import { normalizeRect, type Size } from "@core/wallpaper/geometry"
import type { Photo } from "@core/wallpaper/photo"
import type { WallpaperSource } from "@/config/appearance"

import { BlackOverlay } from "./BlackOverlay"
import { BundledWallpaper } from "./BundledWallpaper"
import { GradientFill } from "./GradientFill"
import { PhotoImage } from "./PhotoImage"

type WallpaperProps = {
  source: WallpaperSource
  /** The proportions of the parent. */
  size: Size
}

/** Fills its parent, with no scrim. */
export function Wallpaper({ source, size }: WallpaperProps): ReactNode {
  return (
    <View aria-hidden style={styles.wallpaper}>
      {source.kind === "bundled" && <BundledWallpaper name={source.name} size={size} />}
      {source.kind === "gradient" && <GradientFill gradient={source.gradient} />}
      {source.kind === "image" && (
        <>
          <PhotoImage photo={source.photo} style={computePhotoStyle(source.photo, size)} />
          <BlackOverlay opacity={source.photo.framing.dim} />
        </>
      )}
    </View>
  )
}

function computePhotoStyle({ measurement, framing }: Photo, size: Size): ImageStyle {
  if (!measurement) return {}
  const pictureRect = computePictureRect(measurement.size, framing, size)
  const { left, top, width, height } = normalizeRect(pictureRect, { ...size, left: 0, top: 0 })
  return {
    left: `${left * 100}%`,
    top: `${top * 100}%`,
    width: `${width * 100}%`,
    height: `${height * 100}%`,
  }
}

const styles = StyleSheet.create({
  wallpaper: { position: "absolute", inset: 0, overflow: "hidden" },
})
