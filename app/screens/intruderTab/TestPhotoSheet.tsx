import { type ReactNode, useEffect, useState } from "react"
import { StyleSheet, View } from "react-native"
import { useTranslation } from "react-i18next"

import { Banner, Sheet, Spinner, Text } from "@/components/base"
import { IntruderPhoto, PHOTO_ASPECT_RATIO } from "@/components/intruder/IntruderPhoto"
import type { PhotoResult } from "@/models/intruder/CameraStore"
import { useRootStore } from "@/models/useRootStore"
import { useContentSize } from "@/utils/useContentSize"

/** Takes a photo when it opens, and deletes it when it closes. */
export function TestPhotoSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation()
  const { cameraStore } = useRootStore().intruder
  const { height } = useContentSize()
  const [photo, setPhoto] = useState<PhotoResult | null>(null)
  const frameStyle = [styles.frame, { height: height * 0.45 }]

  useEffect(() => {
    const capture = cameraStore.captureTemporaryPhoto()
    void capture.then(setPhoto)
    return () => {
      void capture.then(({ path }) => (path ? cameraStore.discardPhoto(path) : undefined))
    }
  }, [cameraStore])

  return (
    <Sheet title={t("intruder.testPhotoTitle")} onClose={onClose}>
      {photo?.path === null ? (
        <Banner
          tone="error"
          title={t("intruder.noPhoto")}
          message={t(`intruder.photoFailure.${photo.failure}`)}
        />
      ) : (
        <>
          {photo ? (
            <IntruderPhoto path={photo.path} style={frameStyle} />
          ) : (
            <View style={frameStyle}>
              <Spinner size="large" />
            </View>
          )}
          <Text accessibilityLiveRegion="polite" color="textSecondary" isCentered>
            {t(photo ? "intruder.testPhotoSuccess" : "intruder.testPhotoPending")}
          </Text>
        </>
      )}
    </Sheet>
  )
}

const styles = StyleSheet.create({
  frame: { alignSelf: "center", justifyContent: "center", aspectRatio: PHOTO_ASPECT_RATIO },
})
