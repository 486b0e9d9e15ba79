import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { LinkRow, Section, SwitchRow } from "@/components/settings"
import { SOUND_EVENTS } from "@/config/sounds"
import { useRootStore } from "@/models/useRootStore"
import { useStackNavigation } from "@/navigators/useStackNavigation"

import { getSoundOptions } from "../soundPicker/soundOptions"

export const SoundsSection = observer(function SoundsSection() {
  const { t } = useTranslation()
  const { appearanceSettings } = useRootStore().appearance
  const navigation = useStackNavigation()

  return (
    <Section title={t("sounds.section")}>
      {SOUND_EVENTS.map((event) => (
        <LinkRow
          key={event}
          icon="speakerHigh"
          label={t(`sounds.title.${event}`)}
          value={
            getSoundOptions(appearanceSettings.value, event).find((option) => option.isSelected)
              ?.name
          }
          onPress={() => navigation.navigate("SoundPicker", { event })}
        />
      ))}
      <SwitchRow
        icon="vibrate"
        label={t("appearance.vibration")}
        description={t("appearance.vibrationDescription")}
        value={appearanceSettings.value.vibration}
        onChange={(vibration) => appearanceSettings.updateValue({ vibration })}
      />
    </Section>
  )
})
