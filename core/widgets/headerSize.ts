/**
 * Largest first. "compact" is "small" with no status line, "timeOnly" also has no date, and "minimal"
 * also shortens the message.
 */
const HEADER_SIZES = ["large", "medium", "small", "compact", "timeOnly", "minimal"] as const
export type HeaderSize = (typeof HEADER_SIZES)[number]

/** The height of the lock screen's header at each size that has been rendered so far. */
export type HeaderHeights = Partial<Record<HeaderSize, number>>

type HeaderSpace = {
  maxSize: HeaderSize
  /** For the header and the cards together. */
  availableHeight: number
  /** The least that the cards need, or 0 when they are off. */
  minCardsHeight: number
  /** The status line can hold a notification count, but not the music controls. */
  hasMusic: boolean
}

/**
 * Returns the largest size that leaves room for the cards, or else the largest that fits without
 * them. A size with no entry in `heights` is assumed to fit, so that it is rendered and measured.
 */
export function selectHeaderSize(space: HeaderSpace, heights: HeaderHeights): HeaderSize {
  const { maxSize, availableHeight, minCardsHeight, hasMusic } = space
  const fullSizes = HEADER_SIZES.slice(
    HEADER_SIZES.indexOf(maxSize),
    HEADER_SIZES.indexOf("compact")
  )
  const fullMessageSizes: HeaderSize[] = [...fullSizes, "compact", "timeOnly"]

  function findSize(sizes: HeaderSize[], maxHeight: number): HeaderSize | undefined {
    return sizes.find((size) => (heights[size] ?? 0) <= maxHeight)
  }

  return (
    findSize(hasMusic ? fullMessageSizes : fullSizes, availableHeight - minCardsHeight) ??
    findSize(fullMessageSizes, availableHeight) ??
    "minimal"
  )
}
