import { useColorScheme } from "react-native"
import type { ReactNode } from "react"
import { SafeAreaProvider } from "react-native-safe-area-context"

import { ColorsContext, darkColors, lightColors } from "./theme"

/**
 * Gives a root the system theme, and the size and insets of its own window. Dimensions cannot do
 * that, because both Activities share it.
 */
export function SystemProviders({ children }: { children: ReactNode }): ReactNode {
  const colors = useColorScheme() === "dark" ? darkColors : lightColors
  return (
    <SafeAreaProvider>
      <ColorsContext value={colors}>{children}</ColorsContext>
    </SafeAreaProvider>
  )
}
