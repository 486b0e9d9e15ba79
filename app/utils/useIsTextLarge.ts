import { useWindowDimensions } from "react-native"

const LARGE_FONT_SCALE = 1.3

/** Whether the system font size is so large that texts no longer fit side by side. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE
}
