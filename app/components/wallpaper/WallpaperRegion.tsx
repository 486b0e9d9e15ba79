import { type ReactNode, use, useLayoutEffect, useRef } from "react"
import { type LayoutChangeEvent, View, type ViewProps } from "react-native"

import { ColorsContext } from "@/theme"
import { REGION_COLORS } from "@/theme/regionColors"

import { LegibilityContext } from "./LegibilityContext"

/** The name of the region that holds LockClock. */
export const CLOCK_REGION = "clock"

type WallpaperRegionProps = ViewProps & {
  /** Unique among the regions on screen. */
  name: string
  /** Set this when no key, button or card lies under its text, which then needs less scrim. */
  isTextOnly?: boolean
}

/** A View over the wallpaper. Its children get the colours that are readable where it lies. */
export function WallpaperRegion({
  name,
  isTextOnly = false,
  onLayout,
  children,
  ...viewProps
}: WallpaperRegionProps): ReactNode {
  const { addRegion, getLegibility, measureRegions } = use(LegibilityContext)
  const viewRef = useRef<View>(null)

  useLayoutEffect(
    () => addRegion(name, { viewRef, hasControls: !isTextOnly }),
    [addRegion, name, isTextOnly]
  )
  // onLayout does not report a move of a parent, so every render measures too.
  useLayoutEffect(measureRegions)

  function handleLayout(event: LayoutChangeEvent): void {
    measureRegions()
    onLayout?.(event)
  }

  return (
    <View {...viewProps} ref={viewRef} onLayout={handleLayout}>
      <ColorsContext value={REGION_COLORS[getLegibility(name).textShade]}>{children}</ColorsContext>
    </View>
  )
}
