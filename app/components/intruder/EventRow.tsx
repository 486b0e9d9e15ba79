import { StyleSheet, View } from "react-native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import type { IntruderEvent } from "@core/intruder/intruderEvent"
import { spacing } from "@/theme"

import { Badge, Text, Touchable } from "../base"
import { IntruderPhoto } from "./IntruderPhoto"

type EventRowProps = {
  event: IntruderEvent
  title: string
  badge?: ReactNode
  onPress: () => void
}

export function EventRow({ event, title, badge, onPress }: EventRowProps): ReactNode {
  const { t } = useTranslation()
  const method = t(`intruder.method.${event.method}`)
  return (
    <Touchable feedback="highlight" onPress={onPress} style={styles.row}>
      <IntruderPhoto path={event.photoPaths[0]} style={styles.photo} />
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text weight="medium" style={styles.title}>
            {title}
          </Text>
          {!event.seen && <Badge tone="error" isFilled label={t("intruder.new")} />}
          {badge}
        </View>
        <Text variant="secondary" color="textSecondary">
          {t("intruder.summary", { method, count: event.attempts })}
        </Text>
      </View>
    </Touchable>
  )
}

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
})
