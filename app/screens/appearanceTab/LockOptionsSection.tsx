import { useState } from "react"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { collapseWhitespace, countCharacters } from "@core/text/text"
import { TextFieldSheet } from "@/components/base"
import { LinkRow, Section, SwitchRow } from "@/components/settings"
import { MAX_MESSAGE_LENGTH } from "@/config/appearance"
import { useRootStore } from "@/models/useRootStore"

export const LockOptionsSection = observer(function LockOptionsSection() {
  const { t } = useTranslation()
  const { appearanceSettings } = useRootStore().appearance
  const { lockSettings } = useRootStore().lock
  const [isMessageSheetOpen, setIsMessageSheetOpen] = useState(false)
  const { message, vibration } = appearanceSettings.value

  function findMessageError(input: string): string | null {
    const isTooLong = countCharacters(collapseWhitespace(input)) > MAX_MESSAGE_LENGTH
    return isTooLong ? t("common.tooLong", { max: MAX_MESSAGE_LENGTH }) : null
  }

  return (
    <>
      <Section title={t("appearance.lockScreen")}>
        <LinkRow
          icon="chatText"
          label={t("appearance.message")}
          value={message || t("common.notSet")}
          onPress={() => setIsMessageSheetOpen(true)}
        />
        <SwitchRow
          icon="vibrate"
          label={t("appearance.vibration")}
          value={vibration}
          onChange={(isOn) => appearanceSettings.updateValue({ vibration: isOn })}
        />
        <SwitchRow
          icon="deviceRotate"
          label={t("appearance.portraitLock")}
          value={lockSettings.value.orientationLock}
          onChange={(orientationLock) => lockSettings.updateValue({ orientationLock })}
        />
      </Section>
      {isMessageSheetOpen && (
        <TextFieldSheet
          title={t("appearance.messageTitle")}
          initialValue={message}
          field={{
            label: t("appearance.message"),
            hint: t("appearance.messageHint"),
            placeholder: t("appearance.messagePlaceholder"),
          }}
          findError={findMessageError}
          onSave={(input) => appearanceSettings.updateValue({ message: collapseWhitespace(input) })}
          onClose={() => setIsMessageSheetOpen(false)}
        />
      )}
    </>
  )
})
