import { StyleSheet } from "react-native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Grid, Icon, Text, Touchable } from "@/components/base"
import { SectionTitle } from "@/components/settings"
import { GradientFill } from "@/components/wallpaper/GradientFill"
import { maxFontScales, radius, spacing } from "@/theme"
import { useContentSize } from "@/utils/useContentSize"

const TOPICS = [
  { name: "mountains", icon: "mountains", from: "#3A1C71", to: "#A8476A" },
  { name: "ocean", icon: "waves", from: "#0B2559", to: "#2B68AD" },
  { name: "forest", icon: "treeEvergreen", from: "#0A3538", to: "#1F7A62" },
  { name: "desert", icon: "cactus", from: "#6B2416", to: "#B9552B" },
  { name: "nightSky", icon: "moonStars", from: "#160F2E", to: "#5544B0" },
  { name: "architecture", icon: "buildings", from: "#1E272D", to: "#55656F" },
] as const

export function TopicSuggestions({ onSelect }: { onSelect: (query: string) => void }): ReactNode {
  const { t } = useTranslation()
  const { isLandscape } = useContentSize()
  return (
    <>
      <SectionTitle title={t("unsplash.topicsTitle")} />
      <Grid columnCount={isLandscape ? 3 : 2}>
        {TOPICS.map(({ name, icon, from, to }) => (
          <Touchable
            key={name}
            onPress={() => onSelect(t(`unsplash.topic.${name}`))}
            style={styles.topic}
          >
            <GradientFill gradient={{ from, to, angle: 135 }} />
            <Icon name={icon} size={28} color="onFill" weight="duotone" />
            <Text weight="semiBold" color="onFill" maxFontSizeMultiplier={maxFontScales.small}>
              {t(`unsplash.topic.${name}`)}
            </Text>
          </Touchable>
        ))}
      </Grid>
      <Text variant="secondary" color="textSecondary" style={styles.note}>
        {t("unsplash.privacyNote")}
      </Text>
    </>
  )
}

const styles = StyleSheet.create({
  topic: { gap: spacing.md, overflow: "hidden", padding: spacing.sm, borderRadius: radius.card },
  note: { marginHorizontal: spacing.xxs },
})
