import { StyleSheet, View } from "react-native"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import type { Legibility } from "@core/wallpaper/legibility"
import { Text } from "@/components/base"
import { Swatch } from "@/components/color/Swatch"
import { Section } from "@/components/settings"
import { CLOCK_COLOR_NAMES } from "@/config/appearance"
import { useRootStore } from "@/models/useRootStore"
import { spacing, useColors } from "@/theme"
import { findReadableClockColor } from "@/theme/clockColors"
import { useContentSize } from "@/utils/useContentSize"

/** Offers the colours that are readable in `clockRegion`. */
export const ClockColorPicker = observer(function ClockColorPicker({
  clockRegion,
}: {
  clockRegion: Legibility
}) {
  const { t } = useTranslation()
  const { appearanceSettings } = useRootStore().appearance
  const colors = useColors()
  const { hasNarrowPanes } = useContentSize()
  const { clockColor } = appearanceSettings.value
  const hasFallenBack = clockColor !== null && !findReadableClockColor(clockColor, clockRegion)

  return (
    <Section
      title={t("color.label")}
      note={hasFallenBack ? t("clock.colorFallbackNote") : undefined}
    >
      <View
        role="radiogroup"
        aria-label={t("color.label")}
        style={[styles.swatches, hasNarrowPanes && styles.narrowSwatches]}
      >
        <Swatch
          label={t("color.auto")}
          color={colors.controlBackground}
          isSelected={clockColor === null}
          onPress={() => appearanceSettings.updateValue({ clockColor: null })}
        >
          <Text variant="caption" weight="semiBold" allowFontScaling={false}>
            {t("color.auto")}
          </Text>
        </Swatch>
        {CLOCK_COLOR_NAMES.map((name) => {
          const color = findReadableClockColor(name, clockRegion)
          return (
            color !== null && (
              <Swatch
                key={name}
                label={t(`clock.color.${clockRegion.textShade}.${name}`)}
                color={color}
                isSelected={name === (hasFallenBack ? "neutral" : clockColor)}
                onPress={() => appearanceSettings.updateValue({ clockColor: name })}
              />
            )
          )
        })}
      </View>
    </Section>
  )
})

const styles = StyleSheet.create({
  swatches: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-evenly",
    paddingVertical: spacing.xs,
  },
  // The swatches need two rows. The gap keeps the last one from wrapping alone.
  narrowSwatches: { columnGap: spacing.xl },
})
