import { type ReactNode, useState } from "react"
import { Image, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native"
import { useTranslation } from "react-i18next"

import { useServices } from "@/services/useServices"
import { createThemedStyles, radius } from "@/theme"

import { Icon, Spinner } from "../base"

export const PHOTO_ASPECT_RATIO = 3 / 4
const BLUR_RADIUS = 24

type IntruderPhotoProps = {
  path: string | undefined
  /** Whether the camera is still working. Without `path`, it shows a spinner. */
  isPending?: boolean
  /** Gives the photo its size. */
  style: StyleProp<ViewStyle>
  /** With "contain", a blurred copy fills the rest of the frame. */
  resizeMode?: "cover" | "contain"
}

/** Shows a crossed-out camera when there is no photo or its file cannot be read. */
export function IntruderPhoto({
  path,
  isPending = false,
  style,
  resizeMode = "cover",
}: IntruderPhotoProps): ReactNode {
  const { t } = useTranslation()
  const { fileStore } = useServices()
  const styles = useStyles()
  const [unreadablePath, setUnreadablePath] = useState<string>()
  const hasPhoto = path !== undefined && path !== unreadablePath
  const placeholderLabel = t(isPending ? "intruder.photoPending" : "intruder.noPhoto")
  const placeholder = isPending ? <Spinner /> : <Icon name="cameraSlash" color="textSecondary" />
  return (
    <View
      accessible
      role="img"
      aria-label={hasPhoto ? t("intruder.photo") : placeholderLabel}
      style={[styles.frame, style]}
    >
      {hasPhoto && resizeMode === "contain" && (
        <Image
          source={{ uri: fileStore.getUri(path) }}
          resizeMethod="resize"
          blurRadius={BLUR_RADIUS}
          style={styles.backdrop}
        />
      )}
      {hasPhoto ? (
        <Image
          source={{ uri: fileStore.getUri(path) }}
          resizeMode={resizeMode}
          resizeMethod="resize"
          onError={() => setUnreadablePath(path)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        placeholder
      )}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radius.button,
    backgroundColor: colors.controlBackground,
  },
  backdrop: { position: "absolute", inset: -2 * BLUR_RADIUS },
}))
