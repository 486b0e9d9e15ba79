import { View } from "react-native"
import { observer } from "mobx-react-lite"

import { useRootStore } from "@/models/useRootStore"
import { createThemedStyles, maxFontScales, radius, spacing } from "@/theme"

import { Icon, Text, useAnnouncement } from "../base"

/** A warning that fits beside a keypad. TalkBack speaks each new text, and again at each wake. */
export const WarningPill = observer(function WarningPill({ text }: { text: string }) {
  const { isScreenOn } = useRootStore().lock.lockStore
  const styles = useStyles()
  useAnnouncement(isScreenOn ? text : null)
  return (
    <View accessible style={styles.pill}>
      <Icon name="warning" size={16} color="warning" weight="fill" />
      <Text
        variant="secondary"
        weight="medium"
        color="warning"
        maxFontSizeMultiplier={maxFontScales.small}
        style={styles.text}
      >
        {text}
      </Text>
    </View>
  )
})

const useStyles = createThemedStyles((colors) => ({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "center",
    gap: spacing.xs,
    maxWidth: "100%",
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radius.card,
    backgroundColor: colors.warningTint,
  },
  text: { flexShrink: 1 },
}))
