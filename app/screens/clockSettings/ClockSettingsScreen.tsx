import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { Header, Screen } from "@/components/base"
import { LockThumbnail } from "@/components/lock/LockThumbnail"
import { Section, SegmentedSection, SwitchRow } from "@/components/settings"
import { CLOCK_POSITIONS, type ClockSettings, DATE_STYLES } from "@/config/appearance"
import { useRootStore } from "@/models/useRootStore"

export const ClockSettingsScreen = observer(function ClockSettingsScreen() {
  const { t } = useTranslation()
  const { appearanceSettings } = useRootStore().appearance
  const { clock } = appearanceSettings.value

  function updateClock(changes: Partial<ClockSettings>): void {
    appearanceSettings.updateValue({ clock: { ...clock, ...changes } })
  }

  return (
    <Screen leading={<LockThumbnail width={136} />} header={<Header title={t("clock.title")} />}>
      <Section note={t("clock.note")}>
        <SwitchRow
          label={t("clock.h24")}
          value={clock.h24}
          onChange={(h24) => updateClock({ h24 })}
        />
        <SwitchRow
          label={t("clock.showSeconds")}
          value={clock.showSeconds}
          onChange={(showSeconds) => updateClock({ showSeconds })}
        />
      </Section>
      <SegmentedSection
        label={t("clock.dateStyleLabel")}
        options={DATE_STYLES}
        value={clock.dateStyle}
        getOptionLabel={(dateStyle) => t(`clock.dateStyle.${dateStyle}`)}
        onSelect={(dateStyle) => updateClock({ dateStyle })}
      />
      <SegmentedSection
        label={t("clock.positionLabel")}
        options={CLOCK_POSITIONS}
        value={clock.position}
        getOptionLabel={(position) => t(`clock.position.${position}`)}
        onSelect={(position) => updateClock({ position })}
      />
    </Screen>
  )
})
