import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context"

const TALL_SCREEN_HEIGHT = 700
const MIN_PANE_WIDTH = 300

type ContentSize = {
  width: number
  height: number
  isLandscape: boolean
  /** Whether each half of a landscape window is narrower than a small phone in portrait. */
  hasNarrowPanes: boolean
  /** Whether there is height to spare for illustrations. */
  isTall: boolean
}

/** Returns the size of this root's window inside the system bars and cut-outs. */
export function useContentSize(): ContentSize {
  const frame = useSafeAreaFrame()
  const { top, right, bottom, left } = useSafeAreaInsets()
  const width = frame.width - left - right
  const isLandscape = frame.width > frame.height
  return {
    width,
    height: frame.height - top - bottom,
    isLandscape,
    hasNarrowPanes: isLandscape && width / 2 < MIN_PANE_WIDTH,
    isTall: frame.height >= TALL_SCREEN_HEIGHT,
  }
}
