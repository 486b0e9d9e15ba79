import { StyleSheet, View } from "react-native"
import { observer } from "mobx-react-lite"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { useRootStore } from "@/models/useRootStore"

import { LockoutCountdown } from "../lock/LockoutCountdown"
import { useRejectionFeedback } from "../lock/useRejectionFeedback"
import { PinPrompt } from "./PinPrompt"

export const CurrentPinStep = observer(function CurrentPinStep({
  skipButton,
}: {
  skipButton?: ReactNode
}) {
  const { t } = useTranslation()
  const { unlockStore } = useRootStore().lock
  const shakeStyle = useRejectionFeedback("pinChange", t("lock.wrongPin"))
  const { lockout, rejection } = unlockStore

  if (lockout) {
    return (
      <View style={styles.lockout}>
        <LockoutCountdown lockout={lockout} message={t("recoveryPin.lockoutMessage")} />
      </View>
    )
  }

  return (
    <PinPrompt
      headline={t("recoveryPin.current.headline")}
      hint={t("recoveryPin.current.hint")}
      error={rejection ? t("lock.wrongPin") : null}
      shakeStyle={shakeStyle}
      skipButton={skipButton}
      onSubmit={(pin) => unlockStore.sendEvent({ type: "currentPinSubmitted", pin })}
    />
  )
})

const styles = StyleSheet.create({
  lockout: { flexGrow: 1, justifyContent: "center" },
})
