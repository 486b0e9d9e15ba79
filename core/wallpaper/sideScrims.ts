import type { Rect, Size } from "./geometry"
import type { Legibility } from "./legibility"
import { buildFadeStops, buildScrimStops, type ScrimStop } from "./scrim"

const SIDES = ["left", "right"] as const
type Side = (typeof SIDES)[number]

/** In dp. A shorter fade shows as a vertical edge. */
const SIDE_FADE_LENGTH = 176

/** A vertical scrim that starts at one side of the screen, and fades out towards the other. */
export type SideScrim = {
  side: Side
  width: number
  verticalStops: ScrimStop[]
  /** From the screen's edge (location 0) to `width` (location 1). */
  maskStops: ScrimStop[]
}

/** Returns a scrim for each half of a landscape screen in which a region needs one. */
export function buildSideScrims(regions: Legibility[], screen: Size): SideScrim[] {
  return SIDES.flatMap((side) => {
    const sideRegions = regions.filter(
      ({ area, scrimOpacity }) => scrimOpacity > 0 && getSide(area, screen) === side
    )
    return sideRegions.length > 0 ? [buildSideScrim(side, sideRegions, screen)] : []
  })
}

function getSide({ left, width }: Rect, screen: Size): Side {
  return left + width / 2 < screen.width / 2 ? "left" : "right"
}

function buildSideScrim(side: Side, regions: Legibility[], screen: Size): SideScrim {
  const opaqueWidth = Math.max(
    ...regions.map(({ area }) =>
      side === "left" ? area.left + area.width : screen.width - area.left
    )
  )
  const width = opaqueWidth + SIDE_FADE_LENGTH
  return {
    side,
    width,
    verticalStops: buildScrimStops(regions, screen.height),
    maskStops: buildFadeStops(opaqueWidth / width),
  }
}
