import { type ReactNode, useEffect } from "react"
import { ScrollView, StyleSheet, View } from "react-native"
import { useIsFocused } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { Button, Text, ThemedStatusBar } from "@/components/base"
import { Flourish } from "@/components/gesture/Flourish"
import { StorageBanners } from "@/components/storage/StorageBanners"
import { BundledWallpaper } from "@/components/wallpaper/BundledWallpaper"
import { useRootStore } from "@/models/useRootStore"
import type { ScreenProps } from "@/navigators/routes"
import { SETUP_PERMISSIONS } from "@/services/permissions/PermissionService"
import { ColorsContext, maxFontScales, spacing, wallpaperColors } from "@/theme"
import { useContentSize } from "@/utils/useContentSize"

export function WelcomeScreen({ navigation }: ScreenProps<"Welcome">): ReactNode {
  const { t } = useTranslation()
  const { top, right, bottom, left } = useSafeAreaInsets()
  const { width, height, isLandscape } = useContentSize()
  const isFocused = useIsFocused()
  const { protectionStore } = useRootStore().lock

  // This screen stays mounted under every step, and they need the maker and the lock test.
  useEffect(() => protectionStore.watchStatus(), [protectionStore])

  return (
    <ColorsContext value={wallpaperColors}>
      {isFocused && <ThemedStatusBar />}
      <BundledWallpaper name="forest" />
      <ScrollView
        style={[styles.screen, { top, right, bottom, left }]}
        contentContainerStyle={[styles.content, isLandscape && styles.landscapeContent]}
      >
        <View style={styles.logo}>
          <Flourish
            size={Math.min(width, height) * 0.7}
            color={wallpaperColors.primary}
            lineWidth={7}
            hasHalo
            isAnimated
          />
        </View>
        <View style={isLandscape && styles.landscapeTexts}>
          {/* An owner whose settings are unreadable starts here again. */}
          <StorageBanners />
          <Text role="heading" variant="display" maxFontSizeMultiplier={maxFontScales.medium}>
            {t("common.appName")}
          </Text>
          <Text variant="header" weight="regular" style={styles.tagline}>
            {t("onboarding.tagline")}
          </Text>
          <Button
            variant="inverted"
            label={t("onboarding.start")}
            onPress={() =>
              navigation.navigate("OnboardingPermission", { permission: SETUP_PERMISSIONS[0] })
            }
          />
        </View>
      </ScrollView>
    </ColorsContext>
  )
}

const styles = StyleSheet.create({
  screen: { position: "absolute" },
  content: { flexGrow: 1, padding: spacing.lg },
  landscapeContent: { flexDirection: "row", alignItems: "center" },
  logo: { flexGrow: 1, alignItems: "center", justifyContent: "center" },
  landscapeTexts: { width: "50%" },
  tagline: { marginTop: spacing.xxs, marginBottom: spacing.lg },
})
