import { useRef, useState } from "react"
import { StyleSheet, View } from "react-native"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"
import { SafeAreaView, useSafeAreaFrame } from "react-native-safe-area-context"
import { Gallery, type GalleryRefType } from "react-native-zoom-toolkit"

import { DoubleTapGuard, Header, ThemedStatusBar } from "@/components/base"
import { MissingRecord } from "@/components/intruder/MissingRecord"
import { useRootStore } from "@/models/useRootStore"
import type { ScreenProps } from "@/navigators/routes"
import { ColorsContext, darkColors, spacing } from "@/theme"
import { formatDate, formatTimeWithSeconds } from "@/utils/formatDate"

import { PhotoPager } from "./PhotoPager"
import { ZoomablePhoto } from "./ZoomablePhoto"

/** A double tap zooms to this scale, at which a face still fits the screen. */
const MAX_SCALE = 3

/** The photos of one record at full size. It is dark in both themes. */
export const IntruderPhotoScreen = observer(function IntruderPhotoScreen({
  navigation,
  route,
}: ScreenProps<"IntruderPhoto">) {
  const { t } = useTranslation()
  const { intruder, localeStore } = useRootStore()
  const { eventId, initialIndex } = route.params
  const [index, setIndex] = useState(initialIndex)
  const [areBarsVisible, setAreBarsVisible] = useState(true)
  const [unreadablePaths, setUnreadablePaths] = useState<string[]>([])
  const { width } = useSafeAreaFrame()
  const galleryRef = useRef<GalleryRefType>(null)
  const event = intruder.intruderLogStore.findEvent(eventId)
  if (!event) return <MissingRecord onOpenLog={() => navigation.popTo("IntruderLog")} />

  const { photos } = event
  const hasPager = photos.length > 1 || unreadablePaths.length === 0
  const { takenAt } = photos[index]
  const day = formatDate(takenAt ?? event.occurredAt, "shortWithYear")
  const time = takenAt === null ? null : formatTimeWithSeconds(takenAt, localeStore.is24Hour)

  return (
    <ColorsContext value={darkColors}>
      <View style={styles.screen}>
        <ThemedStatusBar />
        <DoubleTapGuard style={styles.gallery}>
          <Gallery
            // The gallery keeps its old scroll offset when its width changes.
            key={width}
            ref={galleryRef}
            data={photos}
            keyExtractor={(photo) => photo.path}
            renderItem={({ path }) => (
              <ZoomablePhoto
                path={path}
                isUnreadable={unreadablePaths.includes(path)}
                onError={() => setUnreadablePaths((paths) => [...paths, path])}
              />
            )}
            initialIndex={index}
            gap={spacing.md}
            maxScale={MAX_SCALE}
            onIndexChange={setIndex}
            onTap={() => setAreBarsVisible((areVisible) => !areVisible)}
          />
        </DoubleTapGuard>
        {areBarsVisible && (
          <>
            <SafeAreaView edges={["top", "left", "right"]} style={[styles.bar, styles.topBar]}>
              <Header title={time === null ? day : t("common.dayAndTime", { day, time })} />
            </SafeAreaView>
            <SafeAreaView
              edges={["bottom", "left", "right"]}
              style={[styles.bar, styles.bottomBar]}
            >
              {hasPager && (
                <PhotoPager
                  index={index}
                  photoCount={photos.length}
                  onSelect={(nextIndex) => galleryRef.current?.setIndex(nextIndex)}
                />
              )}
            </SafeAreaView>
          </>
        )}
      </View>
    </ColorsContext>
  )
})

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: "black" },
  gallery: { flex: 1 },
  bar: { position: "absolute", left: 0, right: 0, backgroundColor: darkColors.backdrop },
  topBar: { top: 0 },
  bottomBar: { bottom: 0 },
})
