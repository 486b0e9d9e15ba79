import { StyleSheet } from "react-native"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { Header, Icon, Screen, Text } from "@/components/base"
import { LockCrop } from "@/components/lock/LockCrop"
import { FLOURISH_SIZE, PreviewTrail } from "@/components/lock/PreviewTrail"
import { Section, SliderRow } from "@/components/settings"
import { LockBackdrop } from "@/components/wallpaper/LockBackdrop"
import { WallpaperRegion } from "@/components/wallpaper/WallpaperRegion"
import { MAX_TRAIL_WIDTH, MIN_TRAIL_WIDTH } from "@/config/appearance"
import { useRootStore } from "@/models/useRootStore"
import { DEFAULT_TRAIL_COLORS, findTrailPreset } from "@/theme/trailColors"
import { useContentSize } from "@/utils/useContentSize"

import { TrailColorPicker } from "./TrailColorPicker"

export const TrailSettingsScreen = observer(function TrailSettingsScreen() {
  const { t } = useTranslation()
  const { appearanceSettings } = useRootStore().appearance
  const { isTall, isLandscape } = useContentSize()
  const { trailColor, trailWidth } = appearanceSettings.value

  function getNote(): string | undefined {
    if (trailColor === null) return t("appearance.invisibleNote")
    const preset = findTrailPreset(appearanceSettings.value)
    if (preset === DEFAULT_TRAIL_COLORS) return t("appearance.autoTrailNote")
    return preset && t("appearance.presetTrailNote")
  }

  const preview = (
    <LockCrop height={isTall || isLandscape ? 232 : 168} minBandHeight={FLOURISH_SIZE}>
      <LockBackdrop>
        <PreviewTrail />
        {trailColor === null && (
          <WallpaperRegion name="invisible" content="text" style={styles.invisibleLabel}>
            <Icon name="eyeSlash" size={28} />
            <Text weight="medium" allowFontScaling={false}>
              {t("appearance.trailSwatch.invisible")}
            </Text>
          </WallpaperRegion>
        )}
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

const styles = StyleSheet.create({
  invisibleLabel: { alignItems: "center", margin: "auto" },
})
