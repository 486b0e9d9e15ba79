import { StyleSheet, View } from "react-native"
import type { ReactNode } from "react"

import { spacing } from "@/theme"
import { useContentSize } from "@/utils/useContentSize"

type SplitLayoutProps = { leading: ReactNode; children: ReactNode }

/** Puts `leading` above `children` in portrait, and beside them in landscape. */
export function SplitLayout({ leading, children }: SplitLayoutProps): ReactNode {
  const { isLandscape } = useContentSize()
  return (
    <View style={[styles.stack, isLandscape && styles.row]}>
      <View style={isLandscape && styles.column}>{leading}</View>
      <View style={[styles.stack, isLandscape && styles.column]}>{children}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  row: { flexDirection: "row" },
  column: { flex: 1 },
})
