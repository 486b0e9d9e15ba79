import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { collapseWhitespace, countCharacters } from "@core/text/text"
import { MAX_GESTURE_NAME_LENGTH } from "@/models/lock/GestureStore"
import { useRootStore } from "@/models/useRootStore"

import { TextFieldSheet } from "../base"

type GestureNameSheetProps = {
  title: string
  initialValue: string
  onSave: (name: string) => void
  onClose: () => void
}

export function GestureNameSheet({ onSave, ...sheetProps }: GestureNameSheetProps): ReactNode {
  const { t } = useTranslation()
  const { gestureStore } = useRootStore().lock
  const limit = { max: MAX_GESTURE_NAME_LENGTH }

  function findError(input: string): string | null {
    const name = collapseWhitespace(input)
    if (name === "") return t("gestures.nameEmpty")
    const isChanged = name !== sheetProps.initialValue
    if (isChanged && gestureStore.isNameInUse(name)) return t("gestures.nameInUse")
    return countCharacters(name) > limit.max ? t("common.tooLong", limit) : null
  }

  return (
    <TextFieldSheet
      {...sheetProps}
      field={{
        label: t("gestures.name"),
        hint: t("gestures.nameHint", limit),
        selectTextOnFocus: true,
      }}
      findError={findError}
      onSave={(input) => onSave(collapseWhitespace(input))}
    />
  )
}
