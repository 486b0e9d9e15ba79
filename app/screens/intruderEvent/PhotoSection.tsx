import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"
import { GestureDetector, usePanGesture } from "react-native-gesture-handler"

import type { IntruderEvent, Photo } from "@core/intruder/intruderEvent"
import { Icon, Text, Touchable } from "@/components/base"
import { IntruderPhoto } from "@/components/intruder/IntruderPhoto"
import { useRootStore } from "@/models/useRootStore"
import { useStackNavigation } from "@/navigators/useStackNavigation"
import { createThemedStyles, maxFontScales, radius, sizes, spacing } from "@/theme"
import { formatTimeWithSeconds } from "@/utils/formatDate"
import { useContentSize } from "@/utils/useContentSize"

/** These leave room for the thumbnails and, in portrait, the first details. */
const PHOTO_HEIGHT_FRACTIONS = { portrait: 0.34, landscape: 0.58 }
/** White text on this has a contrast of 4.5 over any photo. */
const CHIP_COLOR = "rgba(0, 0, 0, 0.6)"
const MIN_SWIPE_DISTANCE = 16

/** One whole photo at a time, selected by a swipe or by its thumbnail. */
export const PhotoSection = observer(function PhotoSection({ event }: { event: IntruderEvent }) {
  const { t } = useTranslation()
  const { is24Hour } = useRootStore().localeStore
  const navigation = useStackNavigation()
  const styles = useStyles()
  const { height, isLandscape } = useContentSize()
  const [selectedIndex, setSelectedIndex] = useState(0)
  const { photos } = event
  const { path, takenAt } = photos[selectedIndex]
  const photoHeight = height * PHOTO_HEIGHT_FRACTIONS[isLandscape ? "landscape" : "portrait"]
  const swipeGesture = usePanGesture({
    testID: "photo-swipe",
    runOnJS: true,
    activeOffsetX: [-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE],
    failOffsetY: [-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE],
    onDeactivate: ({ canceled, translationX }) => {
      if (canceled) return
      const nextIndex = selectedIndex - Math.sign(translationX)
      if (nextIndex >= 0 && nextIndex < photos.length) setSelectedIndex(nextIndex)
    },
  })

  function openViewer(): void {
    navigation.navigate("IntruderPhoto", { eventId: event.id, initialIndex: selectedIndex })
  }

  function renderThumbnail(photo: Photo, index: number): ReactNode {
    const isSelected = index === selectedIndex
    return (
      <Touchable
        key={photo.path}
        role="radio"
        aria-label={t("intruderRecord.photoNumber", { number: index + 1, total: photos.length })}
        aria-checked={isSelected}
        onPress={() => setSelectedIndex(index)}
        style={[styles.ring, isSelected && styles.selectedRing]}
      >
        <View aria-hidden>
          <IntruderPhoto path={photo.path} style={styles.thumbnail} />
        </View>
      </Touchable>
    )
  }

  return (
    <View style={styles.section}>
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <Touchable accessibilityHint={t("intruderRecord.openPhoto")} onPress={openViewer}>
          <IntruderPhoto
            path={path}
            resizeMode="contain"
            style={[styles.photo, { height: photoHeight }]}
          />
          {takenAt !== null && (
            <View style={[styles.chip, styles.timeChip]}>
              <Text
                variant="secondary"
                weight="medium"
                color="onFill"
                maxFontSizeMultiplier={maxFontScales.small}
              >
                {formatTimeWithSeconds(takenAt, is24Hour)}
              </Text>
            </View>
          )}
          <View style={[styles.chip, styles.expandChip]}>
            <Icon name="arrowsOutSimple" size={16} color="onFill" weight="bold" />
          </View>
        </Touchable>
      </GestureDetector>
      {photos.length > 1 && <View style={styles.thumbnails}>{photos.map(renderThumbnail)}</View>}
    </View>
  )
})

const useStyles = createThemedStyles((colors) => ({
  section: { gap: spacing.xs },
  photo: { borderRadius: radius.card },
  chip: {
    position: "absolute",
    bottom: spacing.xs,
    borderRadius: radius.round,
    backgroundColor: CHIP_COLOR,
  },
  timeChip: { left: spacing.xs, paddingHorizontal: spacing.sm, paddingVertical: spacing.xxs },
  expandChip: { right: spacing.xs, padding: 6 },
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
