import { clamp, type Rect, type Size } from "./geometry"

export type Framing = {
  /** The point at the centre of the screen, in fractions of the picture. */
  centerX: number
  centerY: number
  /** 1 is the smallest scale at which the picture covers the screen in portrait. */
  zoom: number
  /** The opacity of black over the whole picture. */
  dim: number
}

export const DEFAULT_FRAMING: Framing = { centerX: 0.5, centerY: 0.5, zoom: 1, dim: 0 }
export const MAX_DIM = 0.7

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
    left: clamp(screen.width / 2 - framing.centerX * width, screen.width - width, 0),
    top: clamp(screen.height / 2 - framing.centerY * height, screen.height - height, 0),
    width,
    height,
  }
}

/** The inverse of computePictureRect. */
export function computeFraming(pictureRect: Rect, screen: Size): Omit<Framing, "dim"> {
  return {
    centerX: clamp((screen.width / 2 - pictureRect.left) / pictureRect.width, 0, 1),
    centerY: clamp((screen.height / 2 - pictureRect.top) / pictureRect.height, 0, 1),
    zoom: Math.max(1 / computeCoverScale(pictureRect, rotateToPortrait(screen)), 1),
  }
}

export function computeCoverScale(picture: Size, screen: Size): number {
  return Math.max(screen.width / picture.width, screen.height / picture.height)
}

function rotateToPortrait({ width, height }: Size): Size {
  return { width: Math.min(width, height), height: Math.max(width, height) }
}
