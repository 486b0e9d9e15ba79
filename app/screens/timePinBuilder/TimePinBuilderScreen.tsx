import { useState } from "react"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from "@core/pin/pin"
import { findCustomConfigError } from "@core/timePin/customConfig"
import { INITIAL_TIME_PIN_CONFIG } from "@core/timePin/timePin"
import { Button, Header, Screen } from "@/components/base"
import { Section, StepperRow, SwitchRow } from "@/components/settings"
import { TimePinPreview } from "@/components/timePin/TimePinPreview"
import { useRootStore } from "@/models/useRootStore"
import type { ScreenProps } from "@/navigators/routes"
import { useContentSize } from "@/utils/useContentSize"
import { useCurrentTime } from "@/utils/useCurrentTime"

import { useTimePinDraft } from "../timePin/useTimePinDraft"
import { ConfigErrorBanner } from "./ConfigErrorBanner"
import { PartsEditor } from "./PartsEditor"

export const TimePinBuilderScreen = observer(function TimePinBuilderScreen({
  route,
}: ScreenProps<"TimePinBuilder">) {
  const { t } = useTranslation()
  const savedConfig = useRootStore().lock.timePinSettings.value.config ?? INITIAL_TIME_PIN_CONFIG
  const { isLandscape } = useContentSize()
  const now = useCurrentTime("minute")
  const { draft, updateDraft, saveDraft, isSaving, discardSheet } = useTimePinDraft(
    { ...savedConfig, preset: "custom", use24h: route.params.use24h },
    route.params.targetMode
  )
  const [hasSubmitted, setHasSubmitted] = useState(false)
  const error = findCustomConfigError(draft, now)

  function handleSave(): void {
    if (error) setHasSubmitted(true)
    else saveDraft()
  }

  const errorBanner = hasSubmitted && error && (
    <ConfigErrorBanner
      error={error}
      length={draft.length}
      onChangeLength={(length) => updateDraft({ length })}
    />
  )

  const footer = (
    <>
      {!isLandscape && errorBanner}
      <Button label={t("common.save")} isBusy={isSaving} onPress={handleSave} />
    </>
  )

  return (
    <Screen
      leading={isLandscape && errorBanner ? errorBanner : <TimePinPreview config={draft} />}
      header={<Header title={t("builder.title")} />}
      footer={footer}
    >
      <PartsEditor parts={draft.parts} onChange={(parts) => updateDraft({ parts })} />
      <Section title={t("timePin.options")}>
        <StepperRow
          label={t("builder.length")}
          description={
            error?.kind === "lengthMismatch"
              ? t("builder.lengthHint", { digitCount: error.digitCount })
              : undefined
          }
          value={draft.length}
          min={MIN_PIN_LENGTH}
          max={MAX_PIN_LENGTH}
          onChange={(length) => updateDraft({ length })}
        />
        <StepperRow
          label={t("builder.fillerDigit")}
          value={Number(draft.fillerDigit)}
          min={0}
          max={9}
          onChange={(digit) => updateDraft({ fillerDigit: String(digit) })}
        />
        <SwitchRow
          label={t("builder.padding")}
          description={t("builder.paddingDescription")}
          value={draft.padding}
          onChange={(padding) => updateDraft({ padding })}
        />
        <SwitchRow
          label={t("timePin.use24h")}
          value={draft.use24h}
          onChange={(use24h) => updateDraft({ use24h })}
        />
      </Section>

      {discardSheet}
    </Screen>
  )
})
