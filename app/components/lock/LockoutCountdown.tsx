import { useEffect, useState } from "react"
import { StyleSheet, View } from "react-native"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { computeRemainingMs, type Deadline } from "@core/time/deadline"
import { useRootStore } from "@/models/useRootStore"
import { useServices } from "@/services/useServices"
import { maxFontScales, spacing } from "@/theme"
import { formatCountdown } from "@/utils/formatDate"

import { ProgressRing, Text, useAnnouncement } from "../base"

const REFRESH_INTERVAL_MS = 250
const TEXT_PROPS = { isCentered: true, maxFontSizeMultiplier: maxFontScales.medium }

type LockoutCountdownProps = { lockout: Deadline; message: string }

export const LockoutCountdown = observer(function LockoutCountdown({
  lockout,
  message,
}: LockoutCountdownProps) {
  const { t } = useTranslation()
  const { clock } = useServices()
  const { isScreenOn } = useRootStore().lock.lockStore
  const [now, setNow] = useState(() => clock.getInstant())
  const remainingMs = computeRemainingMs(lockout, now)
  useAnnouncement(t("lock.lockoutTitle"))

  useEffect(() => {
    if (!isScreenOn) return undefined
    let timer: ReturnType<typeof setTimeout>
    function handleTick(): void {
      setNow(clock.getInstant())
      timer = setTimeout(handleTick, REFRESH_INTERVAL_MS)
    }
    handleTick()
    return () => clearTimeout(timer)
  }, [clock, isScreenOn, lockout])

  return (
    <View style={styles.countdown}>
      <ProgressRing size={116} progress={remainingMs / lockout.durationMs}>
        <Text role="timer" variant="title" weight="semiBold" isTabular allowFontScaling={false}>
          {formatCountdown(remainingMs)}
        </Text>
      </ProgressRing>
      <Text {...TEXT_PROPS} variant="header" style={styles.title}>
        {t("lock.lockoutTitle")}
      </Text>
      <Text {...TEXT_PROPS} variant="secondary">
        {message}
      </Text>
    </View>
  )
})

const styles = StyleSheet.create({
  countdown: { alignItems: "center", gap: spacing.xxs, paddingHorizontal: spacing.md },
  title: { marginTop: spacing.sm },
})
