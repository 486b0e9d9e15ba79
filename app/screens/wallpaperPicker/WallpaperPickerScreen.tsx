import { useEffect, useState } from "react"
import { StyleSheet, View } from "react-native"
import { compareShallow } from "mobx"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { Button, Header, Screen, SegmentedControl } from "@/components/base"
import { LockThumbnail } from "@/components/lock/LockThumbnail"
import { useSaveAction } from "@/components/storage/useSaveAction"
import { useRootStore } from "@/models/useRootStore"
import { useDiscardGuard } from "@/navigators/useDiscardGuard"
import { spacing } from "@/theme"
import { useContentSize } from "@/utils/useContentSize"

import { GallerySection } from "./GallerySection"
import { GradientEditor } from "./GradientEditor"
import { UnsplashSection } from "./UnsplashSection"

const TABS = ["gallery", "gradient", "unsplash"] as const
const HEADER_AND_FOOTER_HEIGHT = 144

export const WallpaperPickerScreen = observer(function WallpaperPickerScreen() {
  const { t } = useTranslation()
  const { appearanceSettings, photoImportStore, wallpaperStore } = useRootStore().appearance
  const { height, isLandscape, isTall } = useContentSize()
  const [selectedTab, setSelectedTab] = useState<(typeof TABS)[number]>(
    appearanceSettings.value.wallpaperType === "gradient" ? "gradient" : "gallery"
  )
  const [gradient, setGradient] = useState(appearanceSettings.value.gradient)
  const { discardSheet } = useDiscardGuard(
    !compareShallow(gradient, appearanceSettings.value.gradient),
    t("wallpaper.discardGradientMessage")
  )

  // Otherwise a slow import would open the framing step over another screen.
  useEffect(() => photoImportStore.cancelImport, [photoImportStore])

  const [saveGradient, isSaving] = useSaveAction({
    save: () => wallpaperStore.saveGradient(gradient),
    successMessage: t("wallpaper.applied"),
  })

  const tabControl = (
    <SegmentedControl
      label={t("wallpaper.sourceLabel")}
      options={TABS}
      value={selectedTab}
      getOptionLabel={(option) => t(`wallpaper.source.${option}`)}
      onSelect={setSelectedTab}
    />
  )

  return (
    <Screen
      header={
        <>
          <Header title={t("wallpaper.title")}>
            {isLandscape && <View style={styles.landscapeControl}>{tabControl}</View>}
          </Header>
          {!isLandscape && <View style={styles.portraitControl}>{tabControl}</View>}
        </>
      }
      leading={
        selectedTab === "gradient" && (
          <LockThumbnail
            height={Math.min(isTall ? 248 : 168, height - HEADER_AND_FOOTER_HEIGHT)}
            wallpaper={{ kind: "gradient", gradient }}
          />
        )
      }
      footer={
        selectedTab === "gradient" && (
          <Button label={t("wallpaper.apply")} isBusy={isSaving} onPress={saveGradient} />
        )
      }
      isScrollable={selectedTab !== "unsplash"}
    >
      {selectedTab === "gallery" && <GallerySection />}
      {selectedTab === "gradient" && <GradientEditor gradient={gradient} onChange={setGradient} />}
      {selectedTab === "unsplash" && <UnsplashSection />}
      {discardSheet}
    </Screen>
  )
})

const styles = StyleSheet.create({
  portraitControl: { marginHorizontal: spacing.md, marginBottom: spacing.sm },
  landscapeControl: { width: "55%", marginRight: spacing.sm, marginVertical: spacing.xs },
})
