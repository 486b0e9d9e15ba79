import { useRef, useState } from "react"
import { StatusBar, StyleSheet, View } from "react-native"
import { format } from "date-fns/format"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"
import { SafeAreaView } from "react-native-safe-area-context"
import { Gallery, type GalleryRefType } from "react-native-zoom-toolkit"

import { Header, IconButton, Text } from "@/components/base"
import { MissingRecord } from "@/components/intruder/MissingRecord"
import { useRootStore } from "@/models/useRootStore"
import type { ScreenProps } from "@/navigators/routes"
import { ColorsContext, darkColors, maxFontScales, sizes, spacing } from "@/theme"
import { formatTimeWithSeconds } from "@/utils/formatDate"

import { ZoomablePhoto } from "./ZoomablePhoto"

/** The photos of one record at full size. It is dark in both themes. */
export const IntruderPhotoScreen = observer(function IntruderPhotoScreen({
  route,
}: ScreenProps<"IntruderPhoto">) {
  const { t } = useTranslation()
  const { appearance, intruder } = useRootStore()
  const { eventId, initialIndex } = route.params
  const [index, setIndex] = useState(initialIndex)
  const galleryRef = useRef<GalleryRefType>(null)
  const event = intruder.intruderLogStore.findEvent(eventId)
  if (!event) return <MissingRecord />

  const { photos } = event
  const { takenAt } = photos[index]
  const date = format(takenAt ?? event.occurredAt, "d MMM yyyy")
  const { h24 } = appearance.appearanceSettings.value.clock
  const hasSeveralPhotos = photos.length > 1

  return (
    <ColorsContext value={darkColors}>
      <View style={styles.screen}>
        <StatusBar barStyle="light-content" />
        <Gallery
          ref={galleryRef}
          data={photos}
          keyExtractor={(photo) => photo.path}
          renderItem={(photo) => <ZoomablePhoto path={photo.path} />}
          initialIndex={initialIndex}
          gap={spacing.md}
          onIndexChange={setIndex}
        />
        <SafeAreaView edges={["top", "left", "right"]} style={[styles.bar, styles.topBar]}>
          <Header
            title={takenAt === null ? date : `${date}, ${formatTimeWithSeconds(takenAt, h24)}`}
          />
        </SafeAreaView>
        <SafeAreaView edges={["bottom", "left", "right"]} style={[styles.bar, styles.bottomBar]}>
          <View style={styles.controls}>
            {hasSeveralPhotos && (
              <IconButton
                icon="caretLeft"
                label={t("intruderRecord.previousPhoto")}
                isDisabled={index === 0}
                onPress={() => galleryRef.current?.setIndex(index - 1)}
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
                ? t("intruderRecord.photoNumber", { number: index + 1, total: photos.length })
                : t("intruderRecord.zoomHint")}
            </Text>
            {hasSeveralPhotos && (
              <IconButton
                icon="caretRight"
                label={t("intruderRecord.nextPhoto")}
                isDisabled={index === photos.length - 1}
                onPress={() => galleryRef.current?.setIndex(index + 1)}
              />
            )}
          </View>
        </SafeAreaView>
      </View>
    </ColorsContext>
  )
})

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: "black" },
  bar: { position: "absolute", left: 0, right: 0, backgroundColor: darkColors.backdrop },
  topBar: { top: 0 },
  bottomBar: { bottom: 0 },
  controls: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xxs,
  },
  caption: { flex: 1 },
})
