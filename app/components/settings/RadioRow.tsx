import { View } from "react-native"
import type { ReactNode } from "react"

import { createThemedStyles, radius } from "@/theme"

import { Row, type RowLabelProps } from "./Row"

type RadioRowProps = RowLabelProps & {
  isSelected: boolean
  onPress: () => void
  accessory?: ReactNode
  children?: ReactNode
}

export function RadioRow({ isSelected, ...rowProps }: RadioRowProps): ReactNode {
  const styles = useStyles()
  const indicator = <View style={[styles.indicator, isSelected && styles.selectedIndicator]} />
  return <Row {...rowProps} role="radio" aria-checked={isSelected} leading={indicator} />
}

const useStyles = createThemedStyles((colors) => ({
  indicator: {
    width: 22,
    height: 22,
    borderWidth: 2,
    borderColor: colors.outline,
    borderRadius: radius.round,
  },
  selectedIndicator: {
    borderWidth: 7,
    borderColor: colors.primaryFill,
    backgroundColor: colors.onFill,
  },
}))
