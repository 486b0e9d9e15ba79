import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { computeTimePin, FIXED_PRESETS, INITIAL_TIME_PASSWORD_CONFIG } from "@core/timePin/timePin"
import { Button, Header, Icon, Screen, Text } from "@/components/base"
import { RadioRow, Section, SwitchRow } from "@/components/settings"
import { TimePinPreview } from "@/components/timePin/TimePinPreview"
import { useRootStore } from "@/models/helpers/useRootStore"
import type { ScreenProps } from "@/navigators/routes"
import { useCurrentTime } from "@/utils/useCurrentTime"

import { useTimePasswordDraft } from "./useTimePasswordDraft"

export const TimePasswordScreen = observer(function TimePasswordScreen({
  navigation,
  route,
}: ScreenProps<"TimePassword">) {
  const { t } = useTranslation()
  const { settingsStore, timePasswordStore } = useRootStore()
  const now = useCurrentTime("minute")
  const targetMode = route.params?.targetMode
  const { draft, updateDraft, saveDraft, discardSheet } = useTimePasswordDraft(
    timePasswordStore.config ?? INITIAL_TIME_PASSWORD_CONFIG,
    targetMode
  )

  return (
    <Screen
      leading={<TimePinPreview config={draft} />}
      header={<Header title={t("timePassword.title")} />}
      footer={<Button label={t("common.save")} onPress={saveDraft} />}
    >
      <Section title={t("timePassword.pattern")}>
        {FIXED_PRESETS.map((preset) => (
          <RadioRow
            key={preset}
            label={t(`timePassword.preset.${preset}`)}
            isSelected={draft.preset === preset}
            onPress={() => updateDraft({ preset })}
          >
            <Text color="textSecondary" isTabular>
              {computeTimePin({ ...draft, preset }, now)}
            </Text>
          </RadioRow>
        ))}
        <RadioRow
          label={t("timePassword.preset.custom")}
          isSelected={draft.preset === "custom"}
          onPress={() =>
            navigation.navigate("TimePinBuilder", { targetMode, use24h: draft.use24h })
          }
        >
          <Icon name="caretRight" size={18} color="textSecondary" />
        </RadioRow>
      </Section>
      <Section title={t("timePassword.options")} note={t("timePassword.note")}>
        <SwitchRow
          icon="clock"
          label={t("timePassword.use24h")}
          description={t("timePassword.use24hDescription")}
          value={draft.use24h}
          onChange={(use24h) => updateDraft({ use24h })}
        />
        <SwitchRow
          icon="shuffle"
          label={t("timePassword.shuffle")}
          description={t("timePassword.shuffleDescription")}
          value={settingsStore.shuffleKeypad}
          onChange={settingsStore.setShuffleKeypad}
        />
      </Section>

      {discardSheet}
    </Screen>
  )
})
