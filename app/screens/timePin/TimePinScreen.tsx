import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { computeTimePin, FIXED_PRESETS, INITIAL_TIME_PIN_CONFIG } from "@core/timePin/timePin"
import { Button, Header, Icon, Screen, Text } from "@/components/base"
import { RadioRow, Section, SwitchRow } from "@/components/settings"
import { TimePinPreview } from "@/components/timePin/TimePinPreview"
import { useRootStore } from "@/models/useRootStore"
import type { ScreenProps } from "@/navigators/routes"
import { useCurrentTime } from "@/utils/useCurrentTime"

import { useTimePinDraft } from "./useTimePinDraft"

export const TimePinScreen = observer(function TimePinScreen({
  navigation,
  route,
}: ScreenProps<"TimePin">) {
  const { t } = useTranslation()
  const { lockSettings, timePinSettings } = useRootStore().lock
  const now = useCurrentTime("minute")
  const targetMode = route.params?.targetMode
  const { draft, updateDraft, saveDraft, isSaving, discardSheet } = useTimePinDraft(
    timePinSettings.value.config ?? INITIAL_TIME_PIN_CONFIG,
    targetMode
  )

  return (
    <Screen
      leading={<TimePinPreview config={draft} />}
      header={<Header title={t("timePin.title")} />}
      footer={<Button label={t("common.save")} isBusy={isSaving} onPress={saveDraft} />}
    >
      <Section title={t("timePin.pattern")}>
        {FIXED_PRESETS.map((preset) => (
          <RadioRow
            key={preset}
            label={t(`timePin.preset.${preset}`)}
            isSelected={draft.preset === preset}
            onPress={() => updateDraft({ preset })}
          >
            <Text color="textSecondary" isTabular>
              {computeTimePin({ ...draft, preset }, now)}
            </Text>
          </RadioRow>
        ))}
        <RadioRow
          label={t("timePin.preset.custom")}
          isSelected={draft.preset === "custom"}
          onPress={() =>
            navigation.navigate("TimePinBuilder", { targetMode, use24h: draft.use24h })
          }
        >
          <Icon name="caretRight" size={18} color="textSecondary" />
        </RadioRow>
      </Section>
      <Section title={t("timePin.options")} note={t("timePin.note")}>
        <SwitchRow
          icon="clock"
          label={t("timePin.use24h")}
          description={t("timePin.use24hDescription")}
          value={draft.use24h}
          onChange={(use24h) => updateDraft({ use24h })}
        />
        <SwitchRow
          icon="shuffle"
          label={t("timePin.shuffle")}
          description={t("timePin.shuffleDescription")}
          value={lockSettings.value.shuffleKeypad}
          onChange={(shuffleKeypad) => lockSettings.updateValue({ shuffleKeypad })}
        />
      </Section>

      {discardSheet}
    </Screen>
  )
})
