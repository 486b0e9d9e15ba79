import { type ReactNode, useEffect, useEffectEvent, useRef } from "react"
import { StyleSheet, View } from "react-native"
import { useTranslation } from "react-i18next"
import { CropZoom, type CropZoomRefType } from "react-native-zoom-toolkit"

import { applyTransform, computeTransform, type Framing } from "@core/wallpaper/framing"
import type { Size } from "@core/wallpaper/geometry"
import { BlackOverlay } from "@/components/wallpaper/BlackOverlay"
import { PhotoImage } from "@/components/wallpaper/PhotoImage"
import type { PhotoDraft } from "@/models/appearance/appearanceSettings"

const MAX_SCALE = 4
const NO_ROTATION = { rotate: 0, rotateX: 0, rotateY: 0 }

type MovablePhotoProps = {
  photo: PhotoDraft
  /** It is read once, so give the component a new key when it changes. */
  screen: Size
  onChange: (framing: Framing) => void
}

/** Follows a drag or a pinch on the UI thread, and reports the framing when the gesture ends. */
export function MovablePhoto({ photo, screen, onChange }: MovablePhotoProps): ReactNode {
  const { t } = useTranslation()
  const cropZoom = useRef<CropZoomRefType>(null)
  const { framing, measurement } = photo

  const restoreTransform = useEffectEvent(() => {
    const transform = computeTransform(measurement.size, framing, screen)
    cropZoom.current?.setTransformState({ ...transform, ...NO_ROTATION }, false)
  })
  useEffect(() => restoreTransform(), [])

  function reportFraming(): void {
    const transform = cropZoom.current?.getState()
    if (transform) onChange(applyTransform(measurement.size, framing, screen, transform))
  }

  return (
    <View accessible role="img" aria-label={t("wallpaper.framedPhoto")} style={styles.photo}>
      <CropZoom
        ref={cropZoom}
        cropSize={screen}
        resolution={measurement.size}
        maxScale={MAX_SCALE}
        panMode="clamp"
        scaleMode="clamp"
        onPanEnd={reportFraming}
        onPinchEnd={reportFraming}
      >
        <PhotoImage photo={photo} />
      </CropZoom>
      <BlackOverlay opacity={framing.dim} />
    </View>
  )
}

const styles = StyleSheet.create({
  photo: { position: "absolute", inset: 0, overflow: "hidden" },
})
