import { createContext, use } from "react"
import type { StyleSheet } from "react-native"

import { type Colors, lightColors } from "./colors"

export const ColorsContext = createContext(lightColors)

export function useColors(): Colors {
  return use(ColorsContext)
}

/** Returns a hook that gives the styles for the current colours. Each set is built once. */
export function createThemedStyles<T extends StyleSheet.NamedStyles<T>>(
  buildStyles: (colors: Colors) => T
): () => T {
  const stylesByColors = new Map<Colors, T>()
  return function useStyles() {
    const colors = useColors()
    const styles = stylesByColors.get(colors) ?? buildStyles(colors)
    stylesByColors.set(colors, styles)
    return styles
  }
}
