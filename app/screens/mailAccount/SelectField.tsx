import { type ReactNode, useState } from "react"
import { View } from "react-native"

import { Icon, Text, Touchable } from "@/components/base"
import { type ChoiceProps, ChoiceSheet } from "@/components/settings"
import { createThemedStyles, radius, sizes, spacing } from "@/theme"
import { formatList } from "@/utils/formatList"

/** Looks like a TextField, and opens its options in a sheet. */
export function SelectField<T>(choice: ChoiceProps<T>): ReactNode {
  const styles = useStyles()
  const [isOpen, setIsOpen] = useState(false)
  const { label, value, getOptionLabel } = choice
  const valueLabel = getOptionLabel(value)

  return (
    <View>
      <Text variant="secondary" weight="medium">
        {label}
      </Text>
      <Touchable
        aria-label={valueLabel ? formatList([label, valueLabel]) : label}
        feedback="highlight"
        onPress={() => setIsOpen(true)}
        style={styles.box}
      >
        <Text style={styles.value}>{valueLabel}</Text>
        <Icon name="caretRight" size={18} color="textSecondary" />
      </Touchable>
      {isOpen && <ChoiceSheet {...choice} onClose={() => setIsOpen(false)} />}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    flexDirection: "row",
    alignItems: "center",
    overflow: "hidden",
    minHeight: sizes.touchTarget,
    marginTop: spacing.xxs,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.button,
  },
  value: { flex: 1 },
}))
