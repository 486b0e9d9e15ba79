import { StyleSheet, View } from "react-native"
import Slider from "@react-native-community/slider"
import type { ReactNode } from "react"

import { sizes, spacing, useColors } from "@/theme"

import { DoubleTapGuard, Icon, type IconName, Text } from "../base"
import { ROW_STYLE } from "./rowStyle"

/** With less width beside the label, the slider and its value move under it. */
const MIN_CONTROL_WIDTH = 128

type SliderRowProps = {
  label: string
  icon?: IconName
  value: number
  valueLabel: string
  min: number
  max: number
  step: number
  onChange: (value: number) => void
}

export function SliderRow({
  label,
  icon,
  value,
  valueLabel,
  min,
  max,
  step,
  onChange,
}: SliderRowProps): ReactNode {
  const colors = useColors()
  return (
    <View style={[ROW_STYLE, styles.row]}>
      <View style={styles.label}>
        {icon && <Icon name={icon} />}
        <Text>{label}</Text>
      </View>
      <DoubleTapGuard style={styles.control}>
        <Slider
          accessibilityLabel={label}
          aria-valuenow={value}
          value={value}
          minimumValue={min}
          maximumValue={max}
          step={step}
          minimumTrackTintColor={colors.primaryFill}
          maximumTrackTintColor={colors.track}
          thumbTintColor={colors.primaryFill}
          onValueChange={(sliderValue) => onChange(Math.round(sliderValue))}
          style={styles.slider}
        />
        <Text variant="secondary" color="textSecondary" isTabular style={styles.value}>
          {valueLabel}
        </Text>
      </DoubleTapGuard>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexWrap: "wrap", rowGap: 0, paddingVertical: spacing.xxs },
  label: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingVertical: spacing.xxs,
  },
  control: {
    flexGrow: 1,
    flexBasis: MIN_CONTROL_WIDTH,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
  },
  slider: { flex: 1, height: sizes.touchTarget },
  value: { minWidth: 36, textAlign: "right" },
})
