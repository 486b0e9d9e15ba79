import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context"

const TALL_SCREEN_HEIGHT = 700

type ContentSize = {
  width: number
  height: number
  isLandscape: boolean
  /** Whether there is height to spare for illustrations. */
  isTall: boolean
}

/** Returns the size of this root's window inside the system bars and cut-outs. */
export function useContentSize(): ContentSize {
  const frame = useSafeAreaFrame()
  const { top, right, bottom, left } = useSafeAreaInsets()
  return {
    width: frame.width - left - right,
    height: frame.height - top - bottom,
    isLandscape: frame.width > frame.height,
    isTall: frame.height >= TALL_SCREEN_HEIGHT,
  }
}
