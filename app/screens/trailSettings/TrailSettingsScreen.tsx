import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { Header, Screen } from "@/components/base"
import { LockCrop } from "@/components/lock/LockCrop"
import { PreviewTrail } from "@/components/lock/PreviewTrail"
import { Section, SliderRow } from "@/components/settings"
import { LockBackdrop } from "@/components/wallpaper/LockBackdrop"
import { MAX_TRAIL_WIDTH, MIN_TRAIL_WIDTH } from "@/config/appearance"
import { useRootStore } from "@/models/useRootStore"
import { DEFAULT_TRAIL_COLORS } from "@/theme/trailColors"
import { useContentSize } from "@/utils/useContentSize"

import { TrailColorPicker } from "./TrailColorPicker"

const DRAWING_BAND = { height: 240 }

export const TrailSettingsScreen = observer(function TrailSettingsScreen() {
  const { t } = useTranslation()
  const { appearanceSettings } = useRootStore().appearance
  const { isTall, isLandscape } = useContentSize()
  const { trailColor, trailWidth } = appearanceSettings.value

  function getNote(): string | undefined {
    if (trailColor === null) return t("appearance.invisibleNote")
    return trailColor === DEFAULT_TRAIL_COLORS.light ? t("appearance.autoTrailNote") : undefined
  }

  const preview = (
    <LockCrop height={isTall || isLandscape ? 232 : 168} band={DRAWING_BAND}>
      <LockBackdrop>
        <PreviewTrail />
      </LockBackdrop>
    </LockCrop>
  )

  return (
    <Screen leading={preview} header={<Header title={t("appearance.trail")} />}>
      <Section title={t("color.label")} note={getNote()}>
        <TrailColorPicker />
      </Section>
      {trailColor !== null && (
        <Section>
          <SliderRow
            label={t("appearance.trailWidth")}
            value={trailWidth}
            valueLabel={String(trailWidth)}
            min={MIN_TRAIL_WIDTH}
            max={MAX_TRAIL_WIDTH}
            step={1}
            onChange={(width) => appearanceSettings.updateValue({ trailWidth: width })}
          />
        </Section>
      )}
    </Screen>
  )
})
