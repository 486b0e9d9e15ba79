import { StyleSheet, View } from "react-native"
import { observer } from "mobx-react-lite"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import type { IntruderEvent } from "@core/intruder/intruderEvent"
import { useRootStore } from "@/models/useRootStore"
import { spacing } from "@/theme"
import { summarizeAttempts } from "@/utils/describeEvent"

import { Badge, Text, Touchable } from "../base"
import { IntruderPhoto } from "./IntruderPhoto"

type EventRowProps = {
  event: IntruderEvent
  title: string
  badge?: ReactNode
  onPress: () => void
}

export const EventRow = observer(function EventRow({
  event,
  title,
  badge,
  onPress,
}: EventRowProps) {
  const { t } = useTranslation()
  const { captureStore } = useRootStore().intruder
  return (
    <Touchable feedback="highlight" onPress={onPress} style={styles.row}>
      <IntruderPhoto
        path={event.photos.at(0)?.path}
        isPending={captureStore.isPhotoPending(event.id)}
        style={styles.photo}
      />
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text weight="medium" style={styles.title}>
            {title}
          </Text>
          {event.isNew && <Badge tone="error" isFilled label={t("intruder.new")} />}
        </View>
        <Text variant="secondary" color="textSecondary">
          {summarizeAttempts(event.attemptCounts)}
        </Text>
        {badge ? <View style={styles.badge}>{badge}</View> : null}
      </View>
    </Touchable>
  )
})

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  photo: { width: 52, height: 60 },
  texts: { flex: 1, gap: 2 },
  titleLine: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.xxs },
  title: { flexGrow: 1 },
  badge: { alignSelf: "flex-start", marginTop: 2 },
})
