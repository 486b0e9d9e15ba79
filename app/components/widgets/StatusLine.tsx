import { StyleSheet, View } from "react-native"
import { observer } from "mobx-react-lite"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { selectAlarmFormat } from "@core/widgets/nextAlarm"
import { useRootStore } from "@/models/useRootStore"
import type { BatteryStatus } from "@/services/battery/Battery"
import { maxFontScales, spacing, typography } from "@/theme"
import { formatDate, formatTime } from "@/utils/formatDate"
import { useContentSize } from "@/utils/useContentSize"
import { useCurrentTime } from "@/utils/useCurrentTime"

import { Icon, type IconName, Text } from "../base"

type StatusLineProps = {
  /** For a screen that has no room for the cards. */
  hasNotificationCount: boolean
}

/** The battery and the next alarm. It has its height before they are read, so nothing moves. */
export const StatusLine = observer(function StatusLine({ hasNotificationCount }: StatusLineProps) {
  const { widgetSettings } = useRootStore().widgets
  if (!widgetSettings.value.isStatusLineEnabled) return null
  return (
    <View style={styles.line}>
      <BatteryItem />
      <AlarmItem />
      {hasNotificationCount && <NotificationItem />}
    </View>
  )
})

const BatteryItem = observer(function BatteryItem() {
  const { t } = useTranslation()
  const { isTall } = useContentSize()
  const { batteryStatus } = useRootStore().widgets.statusLineStore
  if (!batteryStatus) return null
  const state = getChargeState(batteryStatus)
  const level = batteryStatus.levelPercent
  return (
    <StatusItem
      icon={getBatteryIcon(batteryStatus)}
      // On a small screen the icon alone shows charging, so that the line does not wrap.
      text={t(isTall ? `widgets.status.battery.${state}` : "widgets.status.batteryLevel", {
        level,
      })}
      label={t(`widgets.status.batteryLabel.${state}`, { level })}
    />
  )
})

const AlarmItem = observer(function AlarmItem() {
  const { t } = useTranslation()
  const { alarm } = useRootStore().widgets.statusLineStore
  const { is24Hour } = useRootStore().localeStore
  const now = useCurrentTime("minute")
  const alarmFormat = alarm && selectAlarmFormat(alarm, now.getTime())
  if (!alarmFormat) return null
  const text = t(`widgets.status.alarm.${alarmFormat}`, {
    weekday: formatDate(alarm.triggerTime, "weekday"),
    time: formatTime(alarm.triggerTime, is24Hour),
  })
  return (
    <StatusItem icon="alarm" text={text} label={t("widgets.status.alarmLabel", { time: text })} />
  )
})

const NotificationItem = observer(function NotificationItem() {
  const { t } = useTranslation()
  const count = useRootStore().widgets.notificationStore.summary.totalCount
  if (count === 0) return null
  return (
    <StatusItem
      icon="bell"
      text={t("widgets.notifications.shortCount.new", { count })}
      label={t("widgets.status.notificationsLabel", { count })}
    />
  )
})

type StatusItemProps = { icon: IconName; text: string; label: string }

function StatusItem({ icon, text, label }: StatusItemProps): ReactNode {
  return (
    <View accessible role="img" aria-label={label} style={styles.item}>
      <Icon name={icon} size={18} weight="fill" />
      <Text variant="secondary" weight="medium" maxFontSizeMultiplier={maxFontScales.small}>
        {text}
      </Text>
    </View>
  )
}

function getChargeState(status: BatteryStatus): "discharging" | "charging" | "charged" {
  if (!status.isCharging) return "discharging"
  return status.levelPercent < 100 ? "charging" : "charged"
}

function getBatteryIcon({ levelPercent, isCharging }: BatteryStatus): IconName {
  if (isCharging) return "batteryCharging"
  if (levelPercent >= 90) return "batteryFull"
  if (levelPercent >= 60) return "batteryHigh"
  if (levelPercent >= 35) return "batteryMedium"
  return levelPercent > 15 ? "batteryLow" : "batteryWarning"
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: spacing.md,
    minHeight: typography.secondary.lineHeight,
  },
  item: { flexDirection: "row", alignItems: "center", gap: spacing.xxs },
})
