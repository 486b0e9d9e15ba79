import { Children, type ReactNode } from "react"
import { StyleSheet, View } from "react-native"

import { spacing } from "@/theme"

const CELL_PADDING = spacing.sm / 2

type GridProps = { columnCount: number; children: ReactNode }

export function Grid({ columnCount, children }: GridProps): ReactNode {
  // Rounding down keeps the last cell of a row from wrapping.
  const width = `${Math.floor(10_000 / columnCount - 1) / 100}%` as const
  return (
    <View style={styles.grid}>
      {Children.map(
        children,
        (cell) => cell && <View style={[styles.cell, { width }]}>{cell}</View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
})
