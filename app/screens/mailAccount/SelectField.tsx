import { type ReactNode, useState } from "react"
import { View } from "react-native"

import { Icon, Sheet, Text, Touchable } from "@/components/base"
import { RadioRow } from "@/components/settings"
import { createThemedStyles, radius, sizes, spacing } from "@/theme"
import { formatList } from "@/utils/formatList"

type SelectFieldProps<Value extends string> = {
  label: string
  value: Value
  options: { value: Value; label: string; description?: string }[]
  onSelect: (value: Value) => void
}

/** Looks like a TextField, and opens its options in a sheet. */
export function SelectField<Value extends string>({
  label,
  value,
  options,
  onSelect,
}: SelectFieldProps<Value>): ReactNode {
  const styles = useStyles()
  const [isOpen, setIsOpen] = useState(false)
  const valueLabel = options.find((option) => option.value === value)?.label

  function selectValue(selectedValue: Value): void {
    setIsOpen(false)
    onSelect(selectedValue)
  }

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
      {isOpen && (
        <Sheet title={label} isPadded={false} onClose={() => setIsOpen(false)}>
          {options.map((option) => (
            <RadioRow
              key={option.value}
              label={option.label}
              description={option.description}
              isSelected={option.value === value}
              onPress={() => selectValue(option.value)}
            />
          ))}
        </Sheet>
      )}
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
