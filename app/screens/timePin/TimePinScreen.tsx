import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { applyHourForm, applyPreset, computeTimePin, FIXED_PRESETS } from "@core/timePin/timePin"
import { Button, Header, Icon, Screen, Text } from "@/components/base"
import { RadioRow, Section, SwitchRow } from "@/components/settings"
import { TimePinPreview } from "@/components/timePin/TimePinPreview"
import { useRootStore } from "@/models/useRootStore"
import type { ScreenProps } from "@/navigators/routes"
import { useCurrentTime } from "@/utils/useCurrentTime"

import { HourFormRow } from "./HourFormRow"
import { useInitialTimePinConfig } from "./useInitialTimePinConfig"
import { useTimePinDraft } from "./useTimePinDraft"

export const TimePinScreen = observer(function TimePinScreen({
  navigation,
  route,
}: ScreenProps<"TimePin">) {
  const { t } = useTranslation()
  const { lockSettings } = useRootStore().lock
  const now = useCurrentTime("minute")
  const targetMode = route.params?.targetMode
  const initialConfig = useInitialTimePinConfig()
  const { shuffleKeypad } = lockSettings.value
  const { draft, updateDraft, saveDraft, isSaving, discardSheet } = useTimePinDraft(
    { ...initialConfig, shuffleKeypad },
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
            onPress={() => updateDraft(applyPreset(draft, preset))}
            accessory={
              <Text color="textSecondary" isTabular>
                {computeTimePin(applyPreset(draft, preset), now)}
              </Text>
            }
          />
        ))}
        <RadioRow
          label={t("timePin.preset.custom")}
          isSelected={draft.preset === "custom"}
          onPress={() =>
            navigation.navigate("TimePinBuilder", {
              targetMode,
              use24h: draft.use24h,
              shuffleKeypad: draft.shuffleKeypad,
            })
          }
        >
          <Icon name="caretRight" size={18} color="textSecondary" />
        </RadioRow>
      </Section>
      <Section title={t("timePin.options")} note={t("timePin.note")}>
        <HourFormRow
          icon="clock"
          value={draft.use24h}
          onChange={(use24h) => updateDraft(applyHourForm(draft, use24h))}
        />
        <SwitchRow
          icon="shuffle"
          label={t("timePin.shuffle")}
          description={t("timePin.shuffleDescription")}
          value={draft.shuffleKeypad}
          onChange={(isOn) => updateDraft({ shuffleKeypad: isOn })}
        />
      </Section>

      {discardSheet}
    </Screen>
  )
})
