import { type ReactNode, useState } from "react"
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native"

import { useTimeout } from "@/utils/useTimeout"

import { DOUBLE_TAP_TIMEOUT_MS } from "./doubleTap"

type DoubleTapGuardProps = { children: ReactNode; style?: StyleProp<ViewStyle> }

/**
 * Ignores touches for the duration of a double tap after it mounts. It is for a library's control,
 * such as a slider, whose touches do not pass through Touchable.
 */
export function DoubleTapGuard({ children, style }: DoubleTapGuardProps): ReactNode {
  const [isBlocking, setIsBlocking] = useState(true)
  useTimeout(() => setIsBlocking(false), DOUBLE_TAP_TIMEOUT_MS, isBlocking)

  // Flattening the view when it stops blocking would move its native children to another parent.
  return (
    <View collapsable={false} style={[style, isBlocking && styles.blocking]}>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  blocking: { pointerEvents: "none" },
})
