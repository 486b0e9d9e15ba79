import { useColorScheme, useWindowDimensions } from "react-native"
import type { ReactNode } from "react"

import { ColorsContext, darkColors, lightColors } from "./theme"
import { FontScaleContext } from "./utils/useIsTextLarge"

export function SystemThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const colors = useColorScheme() === "dark" ? darkColors : lightColors
  const { fontScale } = useWindowDimensions()
  return (
    <ColorsContext value={colors}>
      <FontScaleContext value={fontScale}>{children}</FontScaleContext>
    </ColorsContext>
  )
}
