import { View } from "react-native"
import type { ReactNode } from "react"

import { createThemedStyles, radius } from "@/theme"

export function ColorDot({ color }: { color: string }): ReactNode {
  const styles = useStyles()
  return <View style={[styles.dot, { backgroundColor: color }]} />
}

const useStyles = createThemedStyles((colors) => ({
  dot: {
    width: 28,
    height: 28,
    borderWidth: 1,
    borderColor: colors.track,
    borderRadius: radius.round,
  },
}))
