import { useColorScheme } from "react-native"
import type { ReactNode } from "react"

import { ColorsContext, darkColors, lightColors } from "./theme"

export function SystemThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const colors = useColorScheme() === "dark" ? darkColors : lightColors
  return <ColorsContext value={colors}>{children}</ColorsContext>
}
