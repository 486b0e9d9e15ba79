import { type ReactNode, useState } from "react"

import type { IconName } from "../base"
import { type ChoiceProps, ChoiceSheet } from "./ChoiceSheet"
import { LinkRow } from "./LinkRow"

type ChoiceRowProps<T> = ChoiceProps<T> & {
  icon?: IconName
  /** While a choice is being saved, the sheet does not open. */
  isBusy?: boolean
}

/** Shows the chosen option, and opens a sheet of all of them. */
export function ChoiceRow<T>({ icon, isBusy, ...choice }: ChoiceRowProps<T>): ReactNode {
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <LinkRow
        icon={icon}
        label={choice.label}
        value={choice.getOptionLabel(choice.value)}
        isBusy={isBusy}
        onPress={() => setIsOpen(!isBusy)}
      />
      {isOpen && <ChoiceSheet {...choice} onClose={() => setIsOpen(false)} />}
    </>
  )
}
