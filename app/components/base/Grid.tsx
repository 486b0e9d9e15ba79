import { Children, type ReactNode } from "react"
import { StyleSheet, View } from "react-native"

import { spacing } from "@/theme"

export const GRID_CELL_PADDING = spacing.sm / 2

type GridProps = { columnCount: number; children: ReactNode }

export function Grid({ columnCount, children }: GridProps): ReactNode {
  // Just under an equal share, so that a rounding error cannot wrap the last cell of a row.
  const width = `${99.99 / columnCount}%` as const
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
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -GRID_CELL_PADDING },
  cell: { padding: GRID_CELL_PADDING },
})
