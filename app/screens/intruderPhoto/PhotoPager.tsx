import { StyleSheet, View } from "react-native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { IconButton, Text } from "@/components/base"
import { maxFontScales, sizes, spacing } from "@/theme"

type PhotoPagerProps = { index: number; photoCount: number; onSelect: (index: number) => void }

/** The alternative to swiping. For a single photo, it explains the zoom instead. */
export function PhotoPager({ index, photoCount, onSelect }: PhotoPagerProps): ReactNode {
  const { t } = useTranslation()
  const hasSeveralPhotos = photoCount > 1
  return (
    <View style={styles.pager}>
      {hasSeveralPhotos && (
        <IconButton
          icon="caretLeft"
          label={t("intruderRecord.previousPhoto")}
          isDisabled={index === 0}
          onPress={() => onSelect(index - 1)}
        />
      )}
      <Text
        variant="secondary"
        isCentered
        accessibilityLiveRegion="polite"
        maxFontSizeMultiplier={maxFontScales.medium}
        style={styles.caption}
      >
        {hasSeveralPhotos
          ? t("intruderRecord.photoNumber", { number: index + 1, total: photoCount })
          : t("intruderRecord.zoomHint")}
      </Text>
      {hasSeveralPhotos && (
        <IconButton
          icon="caretRight"
          label={t("intruderRecord.nextPhoto")}
          isDisabled={index === photoCount - 1}
          onPress={() => onSelect(index + 1)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  pager: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xxs,
  },
  caption: { flex: 1 },
})
