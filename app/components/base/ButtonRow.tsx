import { Children, type ReactNode } from "react"
import { StyleSheet, View } from "react-native"

import { spacing } from "@/theme"

type ButtonRowProps = {
  /** The main action comes last. */
  children: ReactNode
  /** Stacks the buttons, with the main action on top. */
  isStacked?: boolean
}

/** Lays out buttons side by side, at equal widths. */
export function ButtonRow({ children, isStacked }: ButtonRowProps): ReactNode {
  if (isStacked) return <View style={styles.stack}>{children}</View>
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => (
        <View style={styles.cell}>{button}</View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  stack: { flexDirection: "column-reverse", gap: spacing.xxs },
  row: { flexDirection: "row", gap: spacing.sm },
  cell: { flex: 1 },
})
