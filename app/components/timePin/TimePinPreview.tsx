import { View } from "react-native"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { computePartDigits, computeTimePin, type TimePinConfig } from "@core/timePin/timePin"
import { useRootStore } from "@/models/useRootStore"
import { createThemedStyles, radius, spacing } from "@/theme"
import { formatTime } from "@/utils/formatDate"
import { useCurrentTime } from "@/utils/useCurrentTime"

import { Icon, Text } from "../base"

type Tile = { digits: string; caption?: string; isFiller?: boolean }

/** The current PIN: a tile for each digit of a preset, or for each part of a custom pattern. */
export const TimePinPreview = observer(function TimePinPreview({
  config,
}: {
  config: TimePinConfig
}) {
  const { t } = useTranslation()
  const { is24Hour } = useRootStore().localeStore
  const styles = useStyles()
  const now = useCurrentTime("second")
  const pin = computeTimePin(config, now)
  const tiles: Tile[] =
    config.preset === "custom"
      ? config.parts.map((part) => ({
          digits: computePartDigits(part, config, now),
          caption: t(`builder.shortPart.${part}`),
          isFiller: part === "F",
        }))
      : pin.split("").map((digits) => ({ digits }))

  if (tiles.length === 0) {
    return (
      <View style={[styles.card, styles.emptyCard]}>
        <Icon name="clockCountdown" size={40} color="primary" weight="duotone" />
        <Text color="textSecondary" isCentered>
          {t("builder.noParts")}
        </Text>
      </View>
    )
  }

  return (
    <View style={styles.card}>
      <Text variant="secondary" color="textSecondary" isCentered>
        {t("timePin.previewCaption", { time: formatTime(now, is24Hour) })}
      </Text>
      <View
        accessible
        role="img"
        aria-label={t("timePin.previewLabel", { pin })}
        style={styles.tiles}
      >
        {tiles.map(({ digits, caption, isFiller }, index) => (
          <View key={index} style={styles.column}>
            <View style={[styles.tile, isFiller && styles.fillerTile]}>
              <Text
                variant={tiles.length > 4 ? "header" : "title"}
                weight="semiBold"
                color={isFiller ? "textSecondary" : "primary"}
                isTabular
                allowFontScaling={false}
              >
                {digits}
              </Text>
            </View>
            {caption !== undefined && (
              <Text variant="caption" color="textSecondary" isCentered allowFontScaling={false}>
                {caption}
              </Text>
            )}
          </View>
        ))}
      </View>
      <Text variant="caption" color="textSecondary" isCentered isTabular>
        {t("timePin.countdown", { seconds: 60 - now.getSeconds() })}
      </Text>
    </View>
  )
})

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  emptyCard: { alignItems: "center", justifyContent: "center", minHeight: 166 },
  tiles: { flexDirection: "row", justifyContent: "center", gap: 6 },
  column: { flexShrink: 1, gap: spacing.xxs, width: 56 },
  tile: {
    alignItems: "center",
    justifyContent: "center",
    height: 62,
    borderRadius: radius.button,
    backgroundColor: colors.primaryTint,
  },
  fillerTile: { backgroundColor: colors.controlBackground },
}))
