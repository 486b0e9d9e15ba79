import { StyleSheet, View } from "react-native"
import type { ReactNode } from "react"

import { spacing } from "@/theme"

import { Sheet, Text } from "../base"
import { RadioRow } from "./RadioRow"

export type ChoiceProps<T> = {
  label: string
  /** Comes before the options in the sheet. */
  note?: string
  options: readonly T[]
  value: T
  getOptionLabel: (option: T) => string
  getOptionDescription?: (option: T) => string
  onSelect: (option: T) => void
}

/** Lists `options`. Selecting one also closes the sheet. */
export function ChoiceSheet<T>({
  label,
  note,
  options,
  value,
  getOptionLabel,
  getOptionDescription,
  onSelect,
  onClose,
}: ChoiceProps<T> & { onClose: () => void }): ReactNode {
  function selectOption(option: T): void {
    onClose()
    onSelect(option)
  }

  return (
    <Sheet title={label} isPadded={false} onClose={onClose}>
      {note !== undefined && (
        <Text variant="secondary" color="textSecondary" style={styles.note}>
          {note}
        </Text>
      )}
      <View role="radiogroup" aria-label={label}>
        {options.map((option, index) => (
          <RadioRow
            key={index}
            label={getOptionLabel(option)}
            description={getOptionDescription?.(option)}
            isSelected={option === value}
            onPress={() => selectOption(option)}
          />
        ))}
      </View>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  note: { marginHorizontal: spacing.md, marginBottom: spacing.xs },
})
