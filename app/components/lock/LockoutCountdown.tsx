import { useEffect } from "react"
import { StyleSheet, View } from "react-native"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { useRootStore } from "@/models/helpers/useRootStore"
import { spacing } from "@/theme"
import { formatCountdown } from "@/utils/formatDate"

import { ProgressRing, Text, useAnnouncement } from "../base"

const REFRESH_INTERVAL_MS = 250

export const LockoutCountdown = observer(function LockoutCountdown({
  message,
}: {
  message: string
}) {
  const { t } = useTranslation()
  const { attemptStore } = useRootStore()
  const { lockoutRemainingMs, lockoutDurationMs } = attemptStore
  useAnnouncement(t("lock.lockoutTitle"))

  useEffect(() => {
    const timer = setInterval(attemptStore.refreshLockout, REFRESH_INTERVAL_MS)
    return () => clearInterval(timer)
  }, [attemptStore])

  return (
    <View style={styles.countdown}>
      <ProgressRing size={116} progress={lockoutRemainingMs / lockoutDurationMs}>
        <Text role="timer" variant="title" weight="semiBold" isTabular allowFontScaling={false}>
          {formatCountdown(lockoutRemainingMs)}
        </Text>
      </ProgressRing>
      <Text variant="header" isCentered style={styles.title}>
        {t("lock.lockoutTitle")}
      </Text>
      <Text variant="secondary" isCentered>
        {message}
      </Text>
    </View>
  )
})

const styles = StyleSheet.create({
  countdown: { alignItems: "center", gap: spacing.xxs, paddingHorizontal: spacing.md },
  title: { marginTop: spacing.sm },
})
