import { Children, type ReactNode } from "react"
import { StyleSheet, View } from "react-native"

import { spacing } from "@/theme"
import { useIsTextLarge } from "@/utils/useIsTextLarge"

/** Lays out buttons side by side, at equal widths. The main action comes last. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  // A large label keeps its own width, and wraps to the next row before a word has to break.
  const cellStyle = useIsTextLarge() ? styles.largeTextCell : styles.cell
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => (
        <View style={cellStyle}>{button}</View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  cell: { flex: 1 },
  largeTextCell: { flexGrow: 1, maxWidth: "100%" },
})
