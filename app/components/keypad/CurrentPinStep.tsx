import { ScrollView, StyleSheet } from "react-native"
import { observer } from "mobx-react-lite"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { useRootStore } from "@/models/useRootStore"

import { LockoutCountdown } from "../lock/LockoutCountdown"
import { useLockoutWarning } from "../lock/useLockoutWarning"
import { useRejectionFeedback } from "../lock/useRejectionFeedback"
import { PinPrompt } from "./PinPrompt"
import { usePinEntry } from "./usePinEntry"

export const CurrentPinStep = observer(function CurrentPinStep({
  skipButton,
}: {
  skipButton?: ReactNode
}) {
  const { t } = useTranslation()
  const { unlockStore } = useRootStore().lock
  const shakeStyle = useRejectionFeedback("pinChange", t("lock.wrongPin"))
  const warning = useLockoutWarning()
  const entry = usePinEntry((pin) => unlockStore.sendEvent({ type: "currentPinSubmitted", pin }))
  const { lockout, rejection } = unlockStore

  if (lockout) {
    return (
      <ScrollView contentContainerStyle={styles.lockout}>
        <LockoutCountdown lockout={lockout} message={t("recoveryPin.lockoutMessage")} />
      </ScrollView>
    )
  }

  return (
    <PinPrompt
      headline={t("recoveryPin.current.headline")}
      hint={t("recoveryPin.current.hint")}
      error={rejection ? t("lock.wrongPin") : null}
      warning={warning}
      entry={entry}
      shakeStyle={shakeStyle}
      button={skipButton}
    />
  )
})

const styles = StyleSheet.create({
  lockout: { flexGrow: 1, justifyContent: "center" },
})
