import { View } from "react-native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { createThemedStyles, radius, spacing } from "@/theme"

import { IconButton, Text } from "../base"
import { Row, type RowLabelProps } from "./Row"

type StepperRowProps = RowLabelProps & {
  value: number
  min: number
  max: number
  onChange: (value: number) => void
}

export function StepperRow({
  value,
  min,
  max,
  onChange,
  ...labelProps
}: StepperRowProps): ReactNode {
  const { t } = useTranslation()
  const styles = useStyles()
  const { label } = labelProps
  const stepper = (
    <View style={styles.stepper}>
      <View style={styles.background} />
      <IconButton
        icon="minus"
        label={t("common.decrease", { label })}
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text
        accessibilityLiveRegion="polite"
        weight="semiBold"
        isCentered
        isTabular
        style={styles.value}
      >
        {value}
      </Text>
      <IconButton
        icon="plus"
        label={t("common.increase", { label })}
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  )
  return <Row {...labelProps} accessory={stepper} />
}

// The touch targets extend past the visible background.
const useStyles = createThemedStyles((colors) => ({
  stepper: { flexDirection: "row", alignItems: "center", marginHorizontal: -spacing.xxs },
  background: {
    position: "absolute",
    inset: spacing.xxs,
    borderRadius: radius.button,
    backgroundColor: colors.controlBackground,
  },
  value: { minWidth: 22, marginHorizontal: -spacing.xxs },
}))
