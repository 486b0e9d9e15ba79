import { useState } from "react"
import { StyleSheet, View } from "react-native"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { Grid, Icon } from "@/components/base"
import { ColorDot } from "@/components/color/ColorDot"
import { ColorSheet } from "@/components/color/ColorSheet"
import { Swatch } from "@/components/color/Swatch"
import { Section, SliderRow } from "@/components/settings"
import { MAX_TRAIL_WIDTH, MIN_TRAIL_WIDTH } from "@/config/appearance"
import { useRootStore } from "@/models/useRootStore"
import { useServices } from "@/services/useServices"
import { spacing } from "@/theme"
import { CUSTOM_COLOR_GRADIENT, TRAIL_COLORS } from "@/theme/trailColors"
import { useContentSize } from "@/utils/useContentSize"

export const TrailSection = observer(function TrailSection() {
  const { t } = useTranslation()
  const { appearanceSettings } = useRootStore().appearance
  const { trailColor, trailWidth } = appearanceSettings.value
  const { LinearGradient } = useServices()
  const { isLandscape } = useContentSize()
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const isInvisible = trailColor === null
  const isCustom = !isInvisible && TRAIL_COLORS.every(({ color }) => color !== trailColor)

  return (
    <>
      <Section
        title={t("appearance.trail")}
        note={isInvisible ? t("appearance.invisibleNote") : undefined}
      >
        <View role="radiogroup" aria-label={t("appearance.trailColor")} style={styles.swatches}>
          <Grid columnCount={isLandscape ? 8 : 4}>
            <Swatch
              label={t("appearance.trailSwatch.invisible")}
              isSelected={isInvisible}
              onPress={() => appearanceSettings.updateValue({ trailColor: null })}
            >
              <Icon name="eyeSlash" size={20} color="textSecondary" />
            </Swatch>
            {TRAIL_COLORS.map(({ name, color }) => (
              <Swatch
                key={name}
                label={t(`appearance.trailSwatch.${name}`)}
                color={color}
                isSelected={color === trailColor}
                onPress={() => appearanceSettings.updateValue({ trailColor: color })}
              >
                {color === trailColor && (
                  <Icon name="check" size={18} color="onLightFill" weight="bold" />
                )}
              </Swatch>
            ))}
            <Swatch
              label={t("appearance.trailSwatch.custom")}
              isSelected={isCustom}
              onPress={() => setIsPickerOpen(true)}
            >
              <LinearGradient {...CUSTOM_COLOR_GRADIENT} />
              {isCustom && <ColorDot color={trailColor} />}
            </Swatch>
          </Grid>
        </View>
        {!isInvisible && (
          <SliderRow
            label={t("appearance.trailWidth")}
            value={trailWidth}
            valueLabel={String(trailWidth)}
            min={MIN_TRAIL_WIDTH}
            max={MAX_TRAIL_WIDTH}
            step={1}
            onChange={(width) => appearanceSettings.updateValue({ trailWidth: width })}
          />
        )}
      </Section>
      {isPickerOpen && (
        <ColorSheet
          title={t("appearance.trailColor")}
          initialColor={trailColor ?? TRAIL_COLORS[0].color}
          onSave={(color) => appearanceSettings.updateValue({ trailColor: color })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  )
})

const styles = StyleSheet.create({
  swatches: { padding: spacing.sm },
})
