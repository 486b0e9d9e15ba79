import { useState } from "react"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { Header, Screen } from "@/components/base"
import { LockContentPreview } from "@/components/lock/LockContentPreview"
import { LockCrop } from "@/components/lock/LockCrop"
import { ChoiceRow, Section, SwitchRow } from "@/components/settings"
import { DEFAULT_LEGIBILITY } from "@/components/wallpaper/LegibilityContext"
import { LockBackdrop } from "@/components/wallpaper/LockBackdrop"
import { CLOCK_POSITIONS, DATE_STYLES } from "@/config/appearance"
import type { Appearance } from "@/models/appearance/appearanceSettings"
import { useRootStore } from "@/models/useRootStore"
import { useContentSize } from "@/utils/useContentSize"

import { ClockColorPicker } from "./ClockColorPicker"
import { ClockStylePicker } from "./ClockStylePicker"

/** The height of the padlock, the date, the large clock and the status line. */
const BAND_HEIGHTS = { oneLine: 200, stacked: 344 }

export const ClockSettingsScreen = observer(function ClockSettingsScreen() {
  const { t } = useTranslation()
  const { appearanceSettings } = useRootStore().appearance
  const { lockStore } = useRootStore().lock
  const { is24Hour } = useRootStore().localeStore
  const { isTall, isLandscape } = useContentSize()
  const [clockRegion, setClockRegion] = useState(DEFAULT_LEGIBILITY)
  const { clock, clockStyle } = appearanceSettings.value
  const hasLargePreview = isTall || isLandscape
  const isKeypadFirst = lockStore.activeMethods.at(0) === "timePin"
  const isClockTall = clockStyle === "stacked" && hasLargePreview && !isKeypadFirst
  const bandHeight = isClockTall ? BAND_HEIGHTS.stacked : BAND_HEIGHTS.oneLine
  const { top, height } = clockRegion.area

  function updateClock(changes: Partial<Appearance["clock"]>): void {
    appearanceSettings.updateValue({ clock: { ...clock, ...changes } })
  }

  function getPositionNote(): string | undefined {
    if (isKeypadFirst) return t("clock.timePinNote")
    return clock.position === "center" ? t("clock.keypadNote") : undefined
  }

  const preview = (
    <LockCrop
      height={hasLargePreview ? 192 : 144}
      centerY={top + Math.min(height, bandHeight) / 2}
      minBandHeight={bandHeight}
    >
      <LockBackdrop onClockRegionChange={setClockRegion}>
        <LockContentPreview />
      </LockBackdrop>
    </LockCrop>
  )

  return (
    <Screen leading={preview} header={<Header title={t("clock.title")} />}>
      <ClockStylePicker />
      <ClockColorPicker clockRegion={clockRegion} />
      <Section title={t("clock.formatLabel")} note={getPositionNote()}>
        <SwitchRow
          label={t("clock.h24")}
          description={lockStore.activeMethods.includes("timePin") ? t("clock.note") : undefined}
          value={is24Hour}
          onChange={(h24) => updateClock({ h24 })}
        />
        <SwitchRow
          label={t("clock.showSeconds")}
          value={clock.showSeconds}
          onChange={(showSeconds) => updateClock({ showSeconds })}
        />
        <ChoiceRow
          label={t("clock.dateStyleLabel")}
          options={DATE_STYLES}
          value={clock.dateStyle}
          getOptionLabel={(dateStyle) => t(`clock.dateStyle.${dateStyle}`)}
          onSelect={(dateStyle) => updateClock({ dateStyle })}
        />
        <ChoiceRow
          label={t("clock.positionLabel")}
          options={CLOCK_POSITIONS}
          value={clock.position}
          getOptionLabel={(position) => t(`clock.position.${position}`)}
          onSelect={(position) => updateClock({ position })}
        />
      </Section>
    </Screen>
  )
})
