import { useState } from "react"
import { StyleSheet, View } from "react-native"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { Screen } from "@/components/base"
import { ChoiceRow, LinkRow, Section, SwitchRow } from "@/components/settings"
import { UnsplashCreditLinks } from "@/components/wallpaper/UnsplashCreditLinks"
import { UNLOCK_ANIMATIONS, type UnlockAnimation } from "@/config/appearance"
import { useRootStore } from "@/models/useRootStore"
import { useStackNavigation } from "@/navigators/useStackNavigation"
import { spacing } from "@/theme"
import { useContentSize } from "@/utils/useContentSize"

import { CustomizeTiles } from "./CustomizeTiles"
import { FileErrorBanners } from "./FileErrorBanners"
import { PreviewButton } from "./PreviewButton"
import { SoundsSection } from "./SoundsSection"

export const AppearanceTabScreen = observer(function AppearanceTabScreen() {
  const { t } = useTranslation()
  const { appearanceSettings, wallpaperStore } = useRootStore().appearance
  const { lockSettings } = useRootStore().lock
  const navigation = useStackNavigation()
  const { isLandscape } = useContentSize()
  const [isAnimating, setIsAnimating] = useState(false)
  const credit = wallpaperStore.source.kind === "image" && appearanceSettings.value.unsplashCredit

  function selectAnimation(animation: UnlockAnimation): void {
    appearanceSettings.updateValue({ animation })
    setIsAnimating(true)
  }

  return (
    <Screen tabTitle={t("home.tabs.AppearanceTab")}>
      <FileErrorBanners />
      <View style={isLandscape ? styles.landscapeOverview : styles.stack}>
        <PreviewButton
          transition={{ isExiting: isAnimating, onExited: () => setIsAnimating(false) }}
        />
        <View style={[styles.stack, isLandscape && styles.landscapeOptions]}>
          {credit && (
            <View style={styles.credit}>
              <UnsplashCreditLinks credit={credit} />
            </View>
          )}
          <CustomizeTiles />
          <Section>
            <LinkRow
              icon="squaresFour"
              label={t("widgets.title")}
              onPress={() => navigation.navigate("LockWidgets")}
            />
            <ChoiceRow
              icon="sparkle"
              label={t("appearance.animationLabel")}
              options={UNLOCK_ANIMATIONS}
              value={appearanceSettings.value.animation}
              getOptionLabel={(animation) => t(`appearance.animation.${animation}`)}
              onSelect={selectAnimation}
            />
          </Section>
        </View>
      </View>
      <SoundsSection />
      <Section>
        <SwitchRow
          icon="deviceRotate"
          label={t("appearance.portraitLock")}
          value={lockSettings.value.orientationLock}
          onChange={(orientationLock) => lockSettings.updateValue({ orientationLock })}
        />
      </Section>
    </Screen>
  )
})

const styles = StyleSheet.create({
  stack: { gap: spacing.sm },
  landscapeOverview: { flexDirection: "row", gap: spacing.lg },
  landscapeOptions: { flex: 1 },
  // The links are 48 dp high, which already separates them from their neighbours.
  credit: { alignItems: "center", marginVertical: -spacing.sm },
})
