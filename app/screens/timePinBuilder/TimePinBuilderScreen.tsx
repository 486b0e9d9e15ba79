import { useState } from "react"
import { compareStructural } from "mobx"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from "@core/pin/pin"
import { findCustomConfigError, measurePinRange } from "@core/timePin/customConfig"
import { INITIAL_TIME_PIN_CONFIG } from "@core/timePin/timePin"
import { Button, Header, Screen } from "@/components/base"
import { Section, StepperRow, SwitchRow } from "@/components/settings"
import { TimePinPreview } from "@/components/timePin/TimePinPreview"
import { useRootStore } from "@/models/useRootStore"
import type { ScreenProps } from "@/navigators/routes"
import { useContentSize } from "@/utils/useContentSize"
import { useCurrentTime } from "@/utils/useCurrentTime"

import { HourFormRow } from "../timePin/HourFormRow"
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
  const { targetMode, use24h, shuffleKeypad } = route.params
  const { draft, updateDraft, saveDraft, isSaving, discardSheet } = useTimePinDraft(
    { ...savedConfig, preset: "custom", use24h, shuffleKeypad },
    targetMode
  )
  const [hasSubmitted, setHasSubmitted] = useState(false)
  // A saved pattern stays valid at a time when its PIN has another length.
  const isSavedPattern = compareStructural(draft, { ...savedConfig, shuffleKeypad })
  const error = isSavedPattern ? null : findCustomConfigError(draft, now)
  const { shortest, longest } = measurePinRange(draft)
  const range = { min: shortest.digitCount, max: longest.digitCount }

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
      <Section
        title={t("timePin.options")}
        note={range.min < range.max ? t("builder.lengthRange", range) : undefined}
      >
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
        <HourFormRow value={draft.use24h} onChange={(isOn) => updateDraft({ use24h: isOn })} />
      </Section>

      {discardSheet}
    </Screen>
  )
})
