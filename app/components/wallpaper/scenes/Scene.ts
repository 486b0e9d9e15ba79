import type { ComponentType } from "react"

import type { Rect, Size } from "@core/wallpaper/geometry"
import type { ColorStop } from "@core/wallpaper/gradient"

export type Orientation = "portrait" | "landscape"

/** The box in which each composition is drawn. It is stretched over the screen. */
export const SCENE_SIZES = {
  portrait: { width: 360, height: 780 },
  landscape: { width: 780, height: 360 },
}

export type ShapesProps = {
  orientation: Orientation
  /** The factor on a horizontal radius that cancels the stretch, so that a circle stays round. */
  radiusScaleX: number
}

/** A bundled wallpaper. The contrast test in e2e/ checks its declared colours against its pixels. */
export type Scene = {
  Shapes: ComponentType<ShapesProps>
  /** From top to bottom: the lightest colour of a dark scene, or the darkest of a light one. */
  profile: ColorStop[]
  isLight: boolean
  /** A small bright shape that `profile` leaves out, in fractions of the screen. */
  highlight?: { color: string; areas: Record<Orientation, Rect> }
}

export function getOrientation({ width, height }: Size): Orientation {
  return width > height ? "landscape" : "portrait"
}
