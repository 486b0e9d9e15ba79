/** Largest first. "minimal" has the small clock, no status line and a shortened message. */
const HEADER_SIZES = ["large", "medium", "small", "minimal"] as const
export type HeaderSize = (typeof HEADER_SIZES)[number]

/** The height of the lock screen's header at each size that has been rendered so far. */
export type HeaderHeights = Partial<Record<HeaderSize, number>>

type HeaderSpace = {
  maxSize: HeaderSize
  /** For the header and the cards together. */
  availableHeight: number
  /** The least that the cards need, or 0 when they are off. */
  minCardsHeight: number
}

/**
 * Returns the largest size that leaves room for the cards, or else the largest that fits without
 * them. A size with no entry in `heights` is assumed to fit, so that it is rendered and measured.
 */
export function selectHeaderSize(space: HeaderSpace, heights: HeaderHeights): HeaderSize {
  const { maxSize, availableHeight, minCardsHeight } = space
  const fullSizes = HEADER_SIZES.slice(HEADER_SIZES.indexOf(maxSize), -1)

  function findSize(maxHeight: number): HeaderSize | undefined {
    return fullSizes.find((size) => (heights[size] ?? 0) <= maxHeight)
  }

  return findSize(availableHeight - minCardsHeight) ?? findSize(availableHeight) ?? "minimal"
}
