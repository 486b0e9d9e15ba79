import { useState } from "react"
import { StyleSheet, View } from "react-native"
import { compareShallow } from "mobx"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { Button, Header, Screen, SegmentedControl, showToast } from "@/components/base"
import { LockThumbnail } from "@/components/lock/LockThumbnail"
import { useRootStore } from "@/models/useRootStore"
import { useDiscardGuard } from "@/navigators/useDiscardGuard"
import { spacing } from "@/theme"
import { useContentSize } from "@/utils/useContentSize"

import { GallerySection } from "./GallerySection"
import { GradientEditor } from "./GradientEditor"
import { UnsplashSection } from "./UnsplashSection"

const TABS = ["gallery", "gradient", "unsplash"] as const

export const WallpaperPickerScreen = observer(function WallpaperPickerScreen() {
  const { t } = useTranslation()
  const { appearanceSettings, wallpaperStore } = useRootStore().appearance
  const { isLandscape, isTall } = useContentSize()
  const [selectedTab, setSelectedTab] = useState<(typeof TABS)[number]>(
    appearanceSettings.value.wallpaperType === "gradient" ? "gradient" : "gallery"
  )
  const [gradient, setGradient] = useState(appearanceSettings.value.gradient)
  const isGradientEdited =
    selectedTab === "gradient" && !compareShallow(gradient, appearanceSettings.value.gradient)
  const { discardSheet } = useDiscardGuard(isGradientEdited)

  function applyGradient(): void {
    wallpaperStore.selectGradient(gradient)
    showToast("success", t("wallpaper.applied"))
  }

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
          <LockThumbnail width={isTall ? 136 : 100} wallpaper={{ kind: "gradient", gradient }} />
        )
      }
      footer={
        selectedTab === "gradient" && (
          <Button label={t("wallpaper.apply")} onPress={applyGradient} />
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
