import { type RefObject, useCallback, useLayoutEffect, useRef, useState } from "react"
import { compareStructural } from "mobx"
import type { View } from "react-native"

import type { Rect } from "@core/wallpaper/geometry"
import type { RegionContent } from "@core/wallpaper/legibility"

import type { LegibilityState, RegionView } from "./LegibilityContext"

export type MeasuredRegion = { name: string; area: Rect; content: RegionContent }

type RegionAreas = Pick<LegibilityState, "addRegion" | "measureRegions"> & {
  /** Goes on the view that the areas are relative to. */
  rootRef: RefObject<View | null>
  regions: MeasuredRegion[]
}

/** Tracks where each WallpaperRegion lies. On a phone it measures before the frame is drawn. */
export function useRegionAreas(): RegionAreas {
  const rootRef = useRef<View>(null)
  const regionViews = useRef(new Map<string, RegionView>())
  const [regions, setRegions] = useState<MeasuredRegion[]>([])

  const addRegion = useCallback((name: string, regionView: RegionView) => {
    regionViews.current.set(name, regionView)
    return () => {
      regionViews.current.delete(name)
      setRegions((current) => current.filter((region) => region.name !== name))
    }
  }, [])

  const measureRegions = useCallback(() => {
    const root = rootRef.current
    if (!root) return
    for (const [name, { viewRef, content }] of regionViews.current) {
      viewRef.current?.measureLayout(root, (left, top, width, height) => {
        const area = { left, top, width, height }
        setRegions((current) => replaceRegion(current, { name, area, content }))
      })
    }
  }, [])

  // The root's ref is attached after the first layout effects of its regions.
  useLayoutEffect(measureRegions)

  return { rootRef, regions, addRegion, measureRegions }
}

/** Returns `regions` itself when it already holds `region`, so that React skips the render. */
function replaceRegion(regions: MeasuredRegion[], region: MeasuredRegion): MeasuredRegion[] {
  if (regions.some((other) => compareStructural(other, region))) return regions
  return [...regions.filter((other) => other.name !== region.name), region]
}
