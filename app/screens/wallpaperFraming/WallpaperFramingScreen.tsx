import { type ReactNode, useEffect, useMemo, useState } from "react"
import { StyleSheet, View } from "react-native"
import { compareStructural } from "mobx"
import { useTranslation } from "react-i18next"
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context"

import { Icon, Text } from "@/components/base"
import { CloseButton } from "@/components/lock/CloseButton"
import { useSaveAction } from "@/components/storage/useSaveAction"
import { LockBackdrop } from "@/components/wallpaper/LockBackdrop"
import { WallpaperRegion } from "@/components/wallpaper/WallpaperRegion"
import { useRootStore } from "@/models/useRootStore"
import type { ScreenProps } from "@/navigators/routes"
import { useDiscardGuard } from "@/navigators/useDiscardGuard"
import { ColorsContext, maxFontScales, spacing, useColors } from "@/theme"
import { useContentSize } from "@/utils/useContentSize"

import { FramingClock } from "./FramingClock"
import { FramingControls } from "./FramingControls"
import { MovablePhoto } from "./MovablePhoto"

export function WallpaperFramingScreen({
  navigation,
  route,
}: ScreenProps<"WallpaperFraming">): ReactNode {
  const { t } = useTranslation()
  const { wallpaperStore } = useRootStore().appearance
  const systemColors = useColors()
  const frame = useSafeAreaFrame()
  const { right, bottom, left } = useSafeAreaInsets()
  const { isLandscape } = useContentSize()
  const { draft } = route.params
  const [framing, setFraming] = useState(draft.framing)
  const { discardSheet, allowExit } = useDiscardGuard(!compareStructural(framing, draft.framing))
  const wallpaper = useMemo(
    () => ({ kind: "image", photo: { ...draft, framing } }) as const,
    [draft, framing]
  )

  // A new photo that was not saved is removed, however the screen is left.
  useEffect(() => () => void wallpaperStore.releasePhoto(draft.path), [wallpaperStore, draft.path])

  const [savePhoto, isSaving] = useSaveAction({
    save: () => wallpaperStore.savePhoto(wallpaper.photo),
    successMessage: t("wallpaper.applied"),
    onSaved() {
      allowExit()
      navigation.goBack()
    },
  })

  return (
    <LockBackdrop
      wallpaper={wallpaper}
      picture={
        <MovablePhoto
          key={`${frame.width}x${frame.height}`}
          photo={wallpaper.photo}
          screen={frame}
          onChange={setFraming}
        />
      }
    >
      <FramingClock />
      <CloseButton label={t("common.cancel")} onPress={() => navigation.goBack()} />
      <View style={[styles.footer, { right, bottom, left: isLandscape ? "50%" : left }]}>
        <WallpaperRegion name="hint" content="text" style={styles.hint}>
          <Icon name="arrowsOutCardinal" size={18} />
          <Text
            variant="secondary"
            weight="medium"
            maxFontSizeMultiplier={maxFontScales.small}
            style={styles.hintText}
          >
            {t("wallpaper.framingHint")}
          </Text>
        </WallpaperRegion>
        <ColorsContext value={systemColors}>
          <FramingControls
            dim={framing.dim}
            credit={draft.credit}
            isSaving={isSaving}
            onDimChange={(dim) => setFraming({ ...framing, dim })}
            onSave={savePhoto}
          />
          {discardSheet}
        </ColorsContext>
      </View>
    </LockBackdrop>
  )
}

const styles = StyleSheet.create({
  footer: {
    position: "absolute",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.xs,
    pointerEvents: "box-none",
  },
  hint: { flexDirection: "row", alignItems: "center", gap: spacing.xs, pointerEvents: "none" },
  hintText: { flexShrink: 1 },
})
