import { clampValue } from "@core/math/math"
import { useContentSize } from "@/utils/useContentSize"

/** `reservedHeight` is for the footer, a small clock and the lockout warning. */
const PANEL_HEIGHTS = {
  short: { minHeight: 256, maxHeight: 400, reservedHeight: 220 },
  tall: { minHeight: 328, maxHeight: 480, reservedHeight: 308 },
}

/** Two lines. */
const MESSAGE_HEIGHT = 44

type HeaderContent = { hasCards: boolean; hasMessage: boolean }

/**
 * Returns the height of the keypad's panel in portrait. It depends on settings alone, so that a
 * card or a warning that appears does not move the keys.
 */
export function useKeypadPanelHeight({ hasCards, hasMessage }: HeaderContent): number {
  const { height, isTall } = useContentSize()
  const { minHeight, maxHeight, reservedHeight } = PANEL_HEIGHTS[isTall ? "tall" : "short"]
  if (hasCards) return minHeight
  const availableHeight = height - reservedHeight - (hasMessage ? MESSAGE_HEIGHT : 0)
  return clampValue(availableHeight, minHeight, maxHeight)
}
