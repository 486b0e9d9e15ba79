import { useState } from "react"
import type { LayoutChangeEvent } from "react-native"

import type { Size } from "@core/wallpaper/geometry"

/** Returns a view's size, which is null before its first layout, and its onLayout handler. */
export function useLayoutSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null)
  return [size, ({ nativeEvent }) => setSize(nativeEvent.layout)]
}
