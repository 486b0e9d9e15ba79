import { View } from "react-native"
import type { ReactNode } from "react"

/** Stacks a step's main button on its plain ones, without the gap of the screen's footer. */
export function StepButtons({ children }: { children: ReactNode }): ReactNode {
  return <View>{children}</View>
}
