import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { useTranslation } from "react-i18next"

import { Touchable } from "@/components/base"
import { IntruderPhoto, PHOTO_ASPECT_RATIO } from "@/components/intruder/IntruderPhoto"
import { createThemedStyles, radius, sizes, spacing } from "@/theme"
import { useContentSize } from "@/utils/useContentSize"

/** Leaves room for the thumbnails and the first details. */
const PHOTO_HEIGHT_FRACTION = 0.58

/** One whole photo at a time, with a thumbnail of each when there are several. */
export function PhotoViewer({ paths }: { paths: string[] }): ReactNode {
  const { t } = useTranslation()
  const styles = useStyles()
  const maxWidth = useContentSize().height * PHOTO_HEIGHT_FRACTION * PHOTO_ASPECT_RATIO
  const [selectedIndex, setSelectedIndex] = useState(0)

  function renderThumbnail(path: string, index: number): ReactNode {
    const isSelected = index === selectedIndex
    return (
      <Touchable
        key={path}
        role="radio"
        aria-label={t("intruderLog.photoNumber", { number: index + 1, total: paths.length })}
        aria-checked={isSelected}
        onPress={() => setSelectedIndex(index)}
        style={[styles.ring, isSelected && styles.selectedRing]}
      >
        <View aria-hidden>
          <IntruderPhoto path={path} style={styles.thumbnail} />
        </View>
      </Touchable>
    )
  }

  return (
    <View style={styles.viewer}>
      <IntruderPhoto
        path={paths[selectedIndex]}
        resizeMode="contain"
        style={[styles.photo, { maxWidth }]}
      />
      {paths.length > 1 && <View style={styles.thumbnails}>{paths.map(renderThumbnail)}</View>}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  viewer: { alignItems: "center", gap: spacing.xs },
  photo: { width: "100%", aspectRatio: PHOTO_ASPECT_RATIO, borderRadius: radius.hero },
  thumbnails: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: spacing.xxs,
  },
  ring: { padding: 2, borderWidth: 2, borderColor: "transparent", borderRadius: radius.card },
  selectedRing: { borderColor: colors.primary },
  thumbnail: { width: sizes.touchTarget, height: sizes.touchTarget },
}))
