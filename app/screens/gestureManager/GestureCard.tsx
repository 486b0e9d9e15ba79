import { View } from "react-native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { getGestureKind } from "@core/gesture/enrollment"
import { Icon, Text, Touchable } from "@/components/base"
import { GestureThumbnail } from "@/components/gesture/GestureThumbnail"
import type { Gesture } from "@/models/lock/GestureStore"
import { createThemedStyles, radius, spacing } from "@/theme"

type GestureCardProps = { gesture: Gesture; onPress: () => void }

export function GestureCard({ gesture, onPress }: GestureCardProps): ReactNode {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <Touchable
      aria-label={t("gestures.options", { name: gesture.name })}
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.thumbnail}>
        <GestureThumbnail drawing={gesture.samples[0]} size={80} lineWidth={4} />
      </View>
      <View style={styles.caption}>
        <Text weight="medium">{gesture.name}</Text>
        <Text variant="caption" color="textSecondary">
          {t(`gestures.kind.${getGestureKind(gesture)}`)}
        </Text>
      </View>
      <View style={styles.menuIcon}>
        <Icon name="dotsThreeVertical" color="primary" weight="bold" />
      </View>
    </Touchable>
  )
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexGrow: 1,
    overflow: "hidden",
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  thumbnail: {
    alignItems: "center",
    paddingVertical: spacing.lg,
    backgroundColor: colors.primaryTint,
  },
  caption: { padding: spacing.sm },
  menuIcon: { position: "absolute", top: spacing.xs, right: spacing.xxs },
}))
