import { Image, type ImageErrorEvent, type ImageStyle, StyleSheet } from "react-native"
import type { ReactNode } from "react"

import type { Photo } from "@core/wallpaper/photo"
import { isWithinPixelLimit } from "@core/wallpaper/photoSize"
import { useRootStore } from "@/models/useRootStore"
import { useServices } from "@/services/useServices"
import { logError } from "@/utils/logger"

type PhotoImageProps = { photo: Photo; style?: ImageStyle }

/** The whole photo, neither framed nor dimmed. It fills its parent unless `style` places it. */
export function PhotoImage({ photo: { path, measurement }, style }: PhotoImageProps): ReactNode {
  const { wallpaperStore } = useRootStore().appearance
  const { fileStore } = useServices()

  function handleError({ nativeEvent }: ImageErrorEvent): void {
    logError("Showing the wallpaper", new Error(nativeEvent.error))
    wallpaperStore.markImageUnreadable(path)
  }

  return (
    <Image
      testID="wallpaper-image"
      source={{ uri: fileStore.getUri(path) }}
      // Any method but "none" shrinks a file to about 2,048 pixels and encodes it again.
      resizeMethod={measurement && isWithinPixelLimit(measurement.size) ? "none" : "resize"}
      fadeDuration={0}
      onError={handleError}
      style={[styles.image, style]}
    />
  )
}

const styles = StyleSheet.create({
  image: { position: "absolute", width: "100%", height: "100%" },
})
