import { type ReactNode, useState } from "react"
import { Image, StyleSheet } from "react-native"
import { useTranslation } from "react-i18next"
import { useSafeAreaFrame } from "react-native-safe-area-context"
import { fitContainer, useImageResolution } from "react-native-zoom-toolkit"

import { Text } from "@/components/base"
import { PHOTO_ASPECT_RATIO } from "@/components/intruder/IntruderPhoto"
import { useServices } from "@/services/useServices"
import { spacing } from "@/theme"

/** The gallery limits panning to this view, so it has the photo's own aspect ratio. */
export function ZoomablePhoto({ path }: { path: string }): ReactNode {
  const { t } = useTranslation()
  const uri = useServices().fileStore.getUri(path)
  const frame = useSafeAreaFrame()
  const { resolution } = useImageResolution({ uri })
  const [isUnreadable, setIsUnreadable] = useState(false)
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
      onError={() => setIsUnreadable(true)}
      style={fitContainer(aspectRatio, frame)}
    />
  )
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: spacing.lg },
})
