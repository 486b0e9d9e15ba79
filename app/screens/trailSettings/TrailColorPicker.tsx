import { useState } from "react"
import { StyleSheet, View } from "react-native"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"
import { useSafeAreaFrame } from "react-native-safe-area-context"

import { rotateToPortrait } from "@core/wallpaper/geometry"
import { Grid, Icon } from "@/components/base"
import { ColorDot } from "@/components/color/ColorDot"
import { ColorSheet } from "@/components/color/ColorSheet"
import { Swatch } from "@/components/color/Swatch"
import { computeScreenLegibility } from "@/components/wallpaper/computeScreenLegibility"
import { useRootStore } from "@/models/useRootStore"
import { useServices } from "@/services/useServices"
import { spacing } from "@/theme"
import {
  AUTO_COLOR_GRADIENT,
  CUSTOM_COLOR_GRADIENT,
  DEFAULT_TRAIL_COLORS,
  findTrailPreset,
  TRAIL_COLORS,
} from "@/theme/trailColors"

export const TrailColorPicker = observer(function TrailColorPicker() {
  const { t } = useTranslation()
  const { appearanceSettings, wallpaperStore } = useRootStore().appearance
  const { LinearGradient } = useServices()
  const frame = rotateToPortrait(useSafeAreaFrame())
  const shade = computeScreenLegibility(wallpaperStore.source, [], frame).drawingArea.textShade
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const { trailColor } = appearanceSettings.value
  const selectedPreset = findTrailPreset(appearanceSettings.value)
  const isCustom = trailColor !== null && selectedPreset === undefined
  const customTrailColor = isCustom ? trailColor : appearanceSettings.value.customTrailColor

  function selectColor(color: string | null): void {
    appearanceSettings.updateValue({
      trailColor: color,
      // An equal custom colour would stay selected.
      customTrailColor: color === customTrailColor ? null : customTrailColor,
    })
  }

  function selectCustomColor(color: string): void {
    appearanceSettings.updateValue({ trailColor: color, customTrailColor: color })
  }

  function editCustomColor(): void {
    if (customTrailColor !== null) selectCustomColor(customTrailColor)
    setIsSheetOpen(true)
  }

  return (
    <>
      <View role="radiogroup" aria-label={t("appearance.trailColor")} style={styles.swatches}>
        <Grid columnCount={4}>
          <Swatch
            label={t("appearance.trailSwatch.invisible")}
            isSelected={trailColor === null}
            onPress={() => selectColor(null)}
          >
            <Icon name="eyeSlash" size={20} color="textSecondary" />
          </Swatch>
          <Swatch
            label={t("color.auto")}
            isSelected={selectedPreset === DEFAULT_TRAIL_COLORS}
            onPress={() => selectColor(DEFAULT_TRAIL_COLORS.light)}
          >
            <LinearGradient {...AUTO_COLOR_GRADIENT} />
          </Swatch>
          {TRAIL_COLORS.map((preset) => (
            <Swatch
              key={preset.name}
              label={t(`appearance.trailSwatch.${shade}.${preset.name}`)}
              color={preset[shade]}
              isSelected={selectedPreset === preset}
              onPress={() => selectColor(preset.light)}
            />
          ))}
          <Swatch
            label={t("appearance.trailSwatch.custom")}
            isSelected={isCustom}
            onPress={editCustomColor}
          >
            <LinearGradient {...CUSTOM_COLOR_GRADIENT} />
            {customTrailColor !== null && <ColorDot color={customTrailColor} />}
          </Swatch>
        </Grid>
      </View>
      {isSheetOpen && (
        <ColorSheet
          title={t("appearance.trailColor")}
          initialColor={customTrailColor ?? trailColor ?? DEFAULT_TRAIL_COLORS.light}
          onSave={selectCustomColor}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  )
})

const styles = StyleSheet.create({
  swatches: { padding: spacing.sm },
})
