import { Image, StyleSheet } from "react-native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { useSafeAreaFrame } from "react-native-safe-area-context"
import { fitContainer, useImageResolution } from "react-native-zoom-toolkit"

import { Text } from "@/components/base"
import { PHOTO_ASPECT_RATIO } from "@/components/intruder/IntruderPhoto"
import { useServices } from "@/services/useServices"
import { spacing } from "@/theme"

type ZoomablePhotoProps = { path: string; isUnreadable: boolean; onError: () => void }

/** The gallery limits panning to this view, so it has the photo's own aspect ratio. */
export function ZoomablePhoto({ path, isUnreadable, onError }: ZoomablePhotoProps): ReactNode {
  const { t } = useTranslation()
  const uri = useServices().fileStore.getUri(path)
  const frame = useSafeAreaFrame()
  const { resolution } = useImageResolution({ uri })
  if (isUnreadable) {
    return (
      <Text color="textSecondary" isCentered style={styles.message}>
        {t("intruderRecord.photoUnreadable")}
      </Text>
    )
  }

  const aspectRatio = resolution ? resolution.width / resolution.height : PHOTO_ASPECT_RATIO
  return (
    <Image
      accessible
      aria-label={t("intruder.photo")}
      source={{ uri }}
      // The default decodes a local file at the view's size, which leaves no detail to zoom into.
      resizeMethod="none"
      onError={onError}
      style={fitContainer(aspectRatio, frame)}
    />
  )
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: spacing.lg },
})
