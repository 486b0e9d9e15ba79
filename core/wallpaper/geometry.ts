export type Size = { width: number; height: number }
export type Rect = Size & { left: number; top: number }

export const UNIT_RECT: Rect = { left: 0, top: 0, width: 1, height: 1 }

/** Returns `rect` in fractions of `container`, so that `container` itself becomes UNIT_RECT. */
export function normalizeRect(rect: Rect, container: Rect): Rect {
  return {
    left: (rect.left - container.left) / container.width,
    top: (rect.top - container.top) / container.height,
    width: rect.width / container.width,
    height: rect.height / container.height,
  }
}

export function hasOverlap(first: Rect, second: Rect): boolean {
  return (
    first.left < second.left + second.width &&
    second.left < first.left + first.width &&
    first.top < second.top + second.height &&
    second.top < first.top + first.height
  )
}

export function rotateToPortrait({ width, height }: Size): Size {
  return { width: Math.min(width, height), height: Math.max(width, height) }
}
