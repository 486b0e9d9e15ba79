import { View } from "react-native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Icon, Touchable } from "@/components/base"
import { LockThumbnail, type ThumbnailTransition } from "@/components/lock/LockThumbnail"
import { useStackNavigation } from "@/navigators/useStackNavigation"
import { createThemedStyles, radius, spacing } from "@/theme"
import { useContentSize } from "@/utils/useContentSize"

/** The share of the window's height that the thumbnail takes. */
const HEIGHT_RATIOS = { portrait: 0.45, landscape: 0.56 }

export function PreviewButton({ transition }: { transition: ThumbnailTransition }): ReactNode {
  const { t } = useTranslation()
  const navigation = useStackNavigation()
  const styles = useStyles()
  const { height, isLandscape } = useContentSize()
  const heightRatio = isLandscape ? HEIGHT_RATIOS.landscape : HEIGHT_RATIOS.portrait

  return (
    <Touchable
      aria-label={t("appearance.preview")}
      onPress={() => navigation.navigate("LockPreview")}
      style={isLandscape ? styles.landscapeButton : styles.button}
    >
      <View aria-hidden>
        <LockThumbnail height={Math.round(height * heightRatio)} transition={transition} />
      </View>
      <View style={styles.badge}>
        <Icon name="arrowsOut" size={16} color="primary" weight="bold" />
      </View>
    </Touchable>
  )
}

const useStyles = createThemedStyles((colors) => ({
  button: { alignSelf: "center" },
  landscapeButton: { alignSelf: "flex-start" },
  badge: {
    position: "absolute",
    top: -spacing.xxs,
    right: -spacing.sm,
    padding: spacing.xs,
    borderRadius: radius.round,
    backgroundColor: colors.card,
    boxShadow: "0 1px 6px rgba(0, 0, 0, 0.2)",
  },
}))
