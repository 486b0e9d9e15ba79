import { useState } from "react"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { collapseWhitespace, countCharacters } from "@core/text/text"
import { TextFieldSheet } from "@/components/base"
import { LinkRow } from "@/components/settings"
import { MAX_MESSAGE_LENGTH } from "@/config/appearance"
import { useRootStore } from "@/models/useRootStore"

export const MessageRow = observer(function MessageRow() {
  const { t } = useTranslation()
  const { appearanceSettings } = useRootStore().appearance
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const { message } = appearanceSettings.value

  function findMessageError(input: string): string | null {
    const isTooLong = countCharacters(collapseWhitespace(input)) > MAX_MESSAGE_LENGTH
    return isTooLong ? t("common.tooLong", { max: MAX_MESSAGE_LENGTH }) : null
  }

  return (
    <>
      <LinkRow
        icon="chatText"
        label={t("widgets.message.label")}
        value={message || t("common.notSet")}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <TextFieldSheet
          title={t("widgets.message.title")}
          initialValue={message}
          field={{
            label: t("widgets.message.label"),
            hint: t("widgets.message.hint"),
            placeholder: t("widgets.message.placeholder"),
          }}
          findError={findMessageError}
          onSave={(input) => appearanceSettings.updateValue({ message: collapseWhitespace(input) })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  )
})
