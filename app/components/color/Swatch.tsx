import { View } from "react-native"
import type { ReactNode } from "react"

import { createThemedStyles, radius, sizes } from "@/theme"

import { Touchable } from "../base"

type SwatchProps = {
  label: string
  isSelected: boolean
  onPress: () => void
  color?: string
  children?: ReactNode
}

/** A round choice of colour or gradient. A ring marks the selected one. */
export function Swatch({ label, isSelected, onPress, color, children }: SwatchProps): ReactNode {
  const styles = useStyles()
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.ring, isSelected && styles.selectedRing]}
    >
      <View style={[styles.fill, { backgroundColor: color }]}>
        {children}
        <View style={styles.outline} />
      </View>
    </Touchable>
  )
}

const useStyles = createThemedStyles((colors) => ({
  ring: {
    alignSelf: "center",
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: 2,
    borderWidth: 2,
    borderColor: "transparent",
    borderRadius: radius.round,
  },
  selectedRing: { borderColor: colors.primary },
  fill: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radius.round,
  },
  outline: {
    position: "absolute",
    inset: 0,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.round,
    opacity: 0.6,
  },
}))
