import { Children, type ReactNode } from "react"
import { StyleSheet, View } from "react-native"

import { spacing } from "@/theme"

/** Lays out buttons side by side, at equal widths. The main action comes last. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => (
        <View style={styles.cell}>{button}</View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm },
  cell: { flex: 1 },
})
