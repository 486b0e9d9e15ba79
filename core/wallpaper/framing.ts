import { z } from "zod"

import { clampValue } from "../math/math"
import { type Rect, rotateToPortrait, type Size } from "./geometry"

export const MAX_DIM = 0.7

export const FramingSchema = z.object({
  /** The point at the centre of the screen, in fractions of the picture. */
  centerX: z.number().min(0).max(1),
  centerY: z.number().min(0).max(1),
  /** 1 is the smallest scale at which the picture covers the screen in portrait. */
  zoom: z.number().min(1),
  /** The opacity of black over the whole picture. */
  dim: z.number().min(0).max(MAX_DIM),
})

export type Framing = z.infer<typeof FramingSchema>

/** Applies to a picture that is centred on the screen at the smallest size that covers it. */
export type PictureTransform = { scale: number; translateX: number; translateY: number }

export const DEFAULT_FRAMING: Framing = { centerX: 0.5, centerY: 0.5, zoom: 1, dim: 0 }

/**
 * Returns where the whole picture lies on `screen`. It always covers the screen. After a rotation
 * it keeps its scale and its centre, as far as its edges allow.
 */
export function computePictureRect(picture: Size, framing: Framing, screen: Size): Rect {
  const scale = Math.max(
    framing.zoom * computeCoverScale(picture, rotateToPortrait(screen)),
    computeCoverScale(picture, screen)
  )
  const width = picture.width * scale
  const height = picture.height * scale
  return {
    left: clampValue(screen.width / 2 - framing.centerX * width, screen.width - width, 0),
    top: clampValue(screen.height / 2 - framing.centerY * height, screen.height - height, 0),
    width,
    height,
  }
}

export function computeTransform(picture: Size, framing: Framing, screen: Size): PictureTransform {
  const { left, top, width, height } = computePictureRect(picture, framing, screen)
  return {
    scale: Math.max(framing.zoom / computeMinZoom(picture, screen), 1),
    translateX: left + (width - screen.width) / 2,
    translateY: top + (height - screen.height) / 2,
  }
}

/** Returns `framing` with the centre and the zoom that `transform` shows on `screen`. */
export function applyTransform(
  picture: Size,
  framing: Framing,
  screen: Size,
  { scale, translateX, translateY }: PictureTransform
): Framing {
  const pictureScale = scale * computeCoverScale(picture, screen)
  const minZoom = computeMinZoom(picture, screen)
  // A tall picture is enlarged just to cover a landscape screen, which is not the owner's zoom.
  const zoom = scale > 1 ? scale * minZoom : Math.min(framing.zoom, minZoom)
  return {
    ...framing,
    centerX: clampValue(0.5 - translateX / (picture.width * pictureScale), 0, 1),
    centerY: clampValue(0.5 - translateY / (picture.height * pictureScale), 0, 1),
    zoom: Math.max(zoom, 1),
  }
}

export function computeCoverScale(picture: Size, screen: Size): number {
  return Math.max(screen.width / picture.width, screen.height / picture.height)
}

/** Returns the zoom at which the picture just covers `screen`. It is 1 in portrait. */
function computeMinZoom(picture: Size, screen: Size): number {
  return computeCoverScale(picture, screen) / computeCoverScale(picture, rotateToPortrait(screen))
}
