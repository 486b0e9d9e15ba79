import { Dimensions } from "react-native"

import type { Size } from "@core/wallpaper/geometry"

export function getScreenPixelSize(): Size {
  const { width, height, scale } = Dimensions.get("screen")
  return { width: width * scale, height: height * scale }
}
