import { View } from "react-native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Icon, Illustration, Text, Touchable, useAnnouncement } from "@/components/base"
import { createThemedStyles, maxFontScales, radius, sizes, spacing } from "@/theme"

import { NoticeHeader } from "./NoticeHeader"

/** The offer to record a gesture again, when it has the card and its buttons to itself. */
export function RerecordSummary(): ReactNode {
  const { t } = useTranslation()
  return (
    <NoticeHeader
      picture={<Illustration icon="scribbleLoop" size={64} />}
      title={t("lock.rerecord.title")}
      detail={t("lock.rerecord.message")}
    />
  )
}

/** The same offer as one button, under an IntruderSummary. */
export function RerecordRow({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation()
  const styles = useStyles()
  useAnnouncement(t("lock.rerecord.title"))
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Icon name="scribbleLoop" size={24} color="primary" />
      <View style={styles.texts}>
        <Text variant="secondary" maxFontSizeMultiplier={maxFontScales.small}>
          {t("lock.rerecord.title")}
        </Text>
        <Text
          variant="secondary"
          weight="semiBold"
          color="primary"
          maxFontSizeMultiplier={maxFontScales.small}
        >
          {t("lock.rerecord.action")}
        </Text>
      </View>
      <Icon name="caretRight" size={16} color="primary" weight="bold" />
    </Touchable>
  )
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.row,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
    backgroundColor: colors.primaryTint,
  },
  texts: { flex: 1 },
}))
