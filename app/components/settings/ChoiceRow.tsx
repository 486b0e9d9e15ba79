import { type ReactNode, useState } from "react"
import { View } from "react-native"

import { type IconName, Sheet } from "../base"
import { LinkRow } from "./LinkRow"
import { RadioRow } from "./RadioRow"

type ChoiceRowProps<T extends string> = {
  label: string
  icon?: IconName
  options: readonly T[]
  value: T
  getOptionLabel: (option: T) => string
  onSelect: (option: T) => void
}

/** Shows the chosen option, and opens a sheet of all of them. */
export function ChoiceRow<T extends string>({
  label,
  icon,
  options,
  value,
  getOptionLabel,
  onSelect,
}: ChoiceRowProps<T>): ReactNode {
  const [isOpen, setIsOpen] = useState(false)

  function selectOption(option: T): void {
    setIsOpen(false)
    onSelect(option)
  }

  return (
    <>
      <LinkRow
        icon={icon}
        label={label}
        value={getOptionLabel(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} isPadded={false} onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={label}>
            {options.map((option) => (
              <RadioRow
                key={option}
                label={getOptionLabel(option)}
                isSelected={option === value}
                onPress={() => selectOption(option)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  )
}
