import { StyleSheet, View } from "react-native"
import Slider from "@react-native-community/slider"
import type { ReactNode } from "react"

import { sizes, useColors } from "@/theme"

import { Icon, type IconName, Text } from "../base"
import { ROW_STYLE } from "./rowStyle"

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
    <View style={ROW_STYLE}>
      {icon && <Icon name={icon} />}
      <Text>{label}</Text>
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
    </View>
  )
}

const styles = StyleSheet.create({
  slider: { flex: 1, height: sizes.touchTarget },
  value: { minWidth: 36, textAlign: "right" },
})
