import { StyleSheet, View } from "react-native"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { LockThumbnail, type ThumbnailTransition } from "@/components/lock/LockThumbnail"
import { LinkRow, Section } from "@/components/settings"
import { UnsplashCreditLinks } from "@/components/wallpaper/UnsplashCreditLinks"
import { useRootStore } from "@/models/useRootStore"
import { useStackNavigation } from "@/navigators/useStackNavigation"
import { spacing } from "@/theme"
import { useContentSize } from "@/utils/useContentSize"
import { useIsTextLarge } from "@/utils/useIsTextLarge"

/** Below this width, the rows beside the thumbnail have no room for icons. */
const MIN_WIDTH_FOR_ICONS = 360

const LINKS = [
  { screen: "WallpaperPicker", icon: "image", labelKey: "wallpaper.title" },
  { screen: "ClockSettings", icon: "clock", labelKey: "clock.title" },
  { screen: "LockPreview", icon: "eye", labelKey: "appearance.preview" },
] as const

type ThumbnailSectionProps = { transition: ThumbnailTransition }

export const ThumbnailSection = observer(function ThumbnailSection({
  transition,
}: ThumbnailSectionProps) {
  const { t } = useTranslation()
  const { unsplashCredit } = useRootStore().appearance.appearanceSettings.value
  const navigation = useStackNavigation()
  const isTextLarge = useIsTextLarge()
  const hasIcons = useContentSize().width >= MIN_WIDTH_FOR_ICONS && !isTextLarge

  return (
    <Section>
      <View style={styles.row}>
        <LockThumbnail width={96} transition={transition} />
        <View style={styles.links}>
          <Section>
            {LINKS.map(({ screen, icon, labelKey }) => (
              <LinkRow
                key={screen}
                icon={hasIcons ? icon : undefined}
                label={t(labelKey)}
                onPress={() => navigation.navigate(screen)}
              />
            ))}
          </Section>
        </View>
      </View>
      {unsplashCredit && <UnsplashCreditLinks credit={unsplashCredit} />}
    </Section>
  )
})

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: spacing.sm,
    paddingLeft: spacing.sm,
  },
  links: { flex: 1 },
})
