import { type ReactNode, use, useLayoutEffect, useRef } from "react"
import { type LayoutChangeEvent, View, type ViewProps } from "react-native"

import type { RegionContent } from "@core/wallpaper/legibility"
import { ColorsContext } from "@/theme"
import { getRegionColors } from "@/theme/regionColors"

import { LegibilityContext } from "./LegibilityContext"

/** The name of the region that holds LockClock. */
export const CLOCK_REGION = "clock"

type WallpaperRegionProps = ViewProps & {
  /** Unique among the regions on screen. */
  name: string
  content?: RegionContent
}

/** A View over the wallpaper. Its children get the colours that are readable where it lies. */
export function WallpaperRegion({
  name,
  content = "controls",
  onLayout,
  children,
  ...viewProps
}: WallpaperRegionProps): ReactNode {
  const { addRegion, getLegibility, measureRegions } = use(LegibilityContext)
  const viewRef = useRef<View>(null)

  useLayoutEffect(() => addRegion(name, { viewRef, content }), [addRegion, name, content])
  // onLayout does not report a move of a parent, so every render measures too.
  useLayoutEffect(measureRegions)

  function handleLayout(event: LayoutChangeEvent): void {
    measureRegions()
    onLayout?.(event)
  }

  return (
    <View {...viewProps} ref={viewRef} onLayout={handleLayout}>
      <ColorsContext value={getRegionColors(getLegibility(name))}>{children}</ColorsContext>
    </View>
  )
}
