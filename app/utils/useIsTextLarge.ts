import { createContext, use } from "react"

const LARGE_FONT_SCALE = 1.3

/** The system font size, as a multiple of the default. */
export const FontScaleContext = createContext(1)

/** Whether the system font size is so large that texts no longer fit side by side. */
export function useIsTextLarge(): boolean {
  return use(FontScaleContext) > LARGE_FONT_SCALE
}
