import { View } from "react-native"
import type { ReactNode } from "react"

import { createThemedStyles, maxFontScales, radius, sizes, spacing } from "@/theme"
import { useIsTextLarge } from "@/utils/useIsTextLarge"

import { Text } from "./Text"
import { Touchable } from "./Touchable"

export type SegmentedControlProps<T extends string> = {
  label: string
  options: readonly T[]
  value: T
  getOptionLabel: (option: T) => string
  /** Also called for the option that is already selected. */
  onSelect: (option: T) => void
  /** When false, a longer label gets a wider segment instead of a second line. */
  hasEqualWidths?: boolean
}

export function SegmentedControl<T extends string>({
  label,
  options,
  value,
  getOptionLabel,
  onSelect,
  hasEqualWidths = true,
}: SegmentedControlProps<T>): ReactNode {
  const styles = useStyles()
  const isTextLarge = useIsTextLarge()
  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      {options.map((option) => {
        const isSelected = option === value
        return (
          <Touchable
            key={option}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(option)}
            style={[styles.touchTarget, hasEqualWidths && !isTextLarge && styles.equalWidth]}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                variant="secondary"
                weight={isSelected ? "semiBold" : "medium"}
                color={isSelected ? "text" : "textSecondary"}
                isCentered
                maxFontSizeMultiplier={maxFontScales.medium}
              >
                {getOptionLabel(option)}
              </Text>
            </View>
          </Touchable>
        )
      })}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  control: {
    flexDirection: "row",
    flexWrap: "wrap",
    borderRadius: radius.card,
    backgroundColor: colors.controlBackground,
  },
  touchTarget: { flexGrow: 1, minHeight: sizes.touchTarget, padding: spacing.xxs },
  equalWidth: { flexBasis: 0 },
  segment: {
    flexGrow: 1,
    justifyContent: "center",
    borderRadius: radius.button,
  },
  selectedSegment: {
    backgroundColor: colors.controlSelected,
    boxShadow: "0 1px 3px rgba(0, 0, 0, 0.14)",
  },
}))
