import { View } from "react-native"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { Text, Touchable } from "@/components/base"
import { ClockFace } from "@/components/lock/ClockFace"
import { SectionTitle } from "@/components/settings"
import { CLOCK_STYLES } from "@/config/appearance"
import { useRootStore } from "@/models/useRootStore"
import { createThemedStyles, radius, spacing, useColors } from "@/theme"
import { useContentSize } from "@/utils/useContentSize"
import { useCurrentTime } from "@/utils/useCurrentTime"

/** "21:35" fits a tile on a 320 dp screen, and in a narrow landscape pane. */
const FONT_SIZES = { regular: 20, narrowPane: 16 }
const STACKED_FONT_SIZE = 26

export const ClockStylePicker = observer(function ClockStylePicker() {
  const { t } = useTranslation()
  const { appearanceSettings } = useRootStore().appearance
  const { is24Hour } = useRootStore().localeStore
  const styles = useStyles()
  const colors = useColors()
  const fontSize = useContentSize().hasNarrowPanes ? FONT_SIZES.narrowPane : FONT_SIZES.regular
  const now = useCurrentTime("minute")

  return (
    <View style={styles.section}>
      <SectionTitle title={t("clock.styleLabel")} />
      <View role="radiogroup" aria-label={t("clock.styleLabel")} style={styles.tiles}>
        {CLOCK_STYLES.map((clockStyle) => {
          const isSelected = clockStyle === appearanceSettings.value.clockStyle
          const isStacked = clockStyle === "stacked"
          return (
            <Touchable
              key={clockStyle}
              role="radio"
              aria-label={t(`clock.style.${clockStyle}`)}
              aria-checked={isSelected}
              onPress={() => appearanceSettings.updateValue({ clockStyle })}
              style={[styles.tile, isSelected && styles.selectedTile]}
            >
              <ClockFace
                time={now}
                clockStyle={clockStyle}
                fontSize={isStacked ? STACKED_FONT_SIZE : fontSize}
                color={colors.text}
                is24Hour={is24Hour}
                isStacked={isStacked}
              />
            </Touchable>
          )
        })}
      </View>
      {appearanceSettings.value.clockStyle === "stacked" && (
        <Text variant="secondary" color="textSecondary" style={styles.note}>
          {t("clock.stackedNote")}
        </Text>
      )}
    </View>
  )
})

const useStyles = createThemedStyles((colors) => ({
  section: { gap: spacing.xs },
  note: { marginHorizontal: spacing.xxs },
  tiles: { flexDirection: "row", gap: spacing.xs },
  tile: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    height: 72,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  selectedTile: { borderColor: colors.primary },
}))
