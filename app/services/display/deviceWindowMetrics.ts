import type { Metrics } from "react-native-safe-area-context"

import NativeDisplay from "@specs/NativeDisplay"

// Android takes swipes that start at these edges, even while its bars are hidden.
const MIN_TOP_INSET = 24
const MIN_BOTTOM_INSET = 16

/** LockActivity fills the display and hides the system bars, so only the cut-out covers it. */
export function readLockWindowMetrics(): Metrics {
  const display = NativeDisplay.getDisplayMetrics()
  // A rotation by 180 degrees moves the cut-out to the other side with no layout event.
  const sideInset = Math.max(display.cutoutLeft, display.cutoutRight)
  return {
    frame: { x: 0, y: 0, width: display.width, height: display.height },
    insets: {
      top: Math.max(display.cutoutTop, MIN_TOP_INSET),
      right: sideInset,
      bottom: Math.max(display.cutoutBottom, MIN_BOTTOM_INSET),
      left: sideInset,
    },
  }
}
