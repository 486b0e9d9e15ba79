import { StyleSheet, View } from "react-native"
import type { ReactNode } from "react"

import { Text, useAnnouncement } from "@/components/base"
import { maxFontScales, spacing } from "@/theme"

type NoticeHeaderProps = { picture: ReactNode; title: string; detail?: string }

/** The top of a NoticeCard. TalkBack speaks `title` when it appears. */
export function NoticeHeader({ picture, title, detail }: NoticeHeaderProps): ReactNode {
  useAnnouncement(title)
  return (
    <View style={styles.header}>
      {picture}
      <View style={styles.texts}>
        <Text weight="semiBold" maxFontSizeMultiplier={maxFontScales.small}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text
            variant="secondary"
            color="textSecondary"
            maxFontSizeMultiplier={maxFontScales.small}
          >
            {detail}
          </Text>
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  texts: { flex: 1, gap: spacing.xxs },
})
