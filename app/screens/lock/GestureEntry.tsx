import { useState } from "react"
import { StyleSheet } from "react-native"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"
import Animated from "react-native-reanimated"

import type { GestureResult } from "@core/gesture/gestureAttempt"
import type { AttemptMethod } from "@core/unlock/attempt"
import { Text } from "@/components/base"
import { GestureCanvas } from "@/components/gesture/GestureCanvas"
import { useGestureAttempt } from "@/components/gesture/useGestureAttempt"
import { LockFooter } from "@/components/lock/LockFooter"
import { LockLayout } from "@/components/lock/LockLayout"
import { useFailureFeedback } from "@/components/lock/useFailureFeedback"
import { useRootStore } from "@/models/helpers/useRootStore"
import { useServices } from "@/services/useServices"
import { maxFontScales, spacing, wallpaperColors } from "@/theme"

import { MethodButton } from "./MethodButton"

type GestureEntryProps = { onSelectMethod: (method: AttemptMethod) => void }

export const GestureEntry = observer(function GestureEntry({ onSelectMethod }: GestureEntryProps) {
  const { t } = useTranslation()
  const { appearanceStore, gestureStore, lockStore, unlockStore } = useRootStore()
  const { lock } = useServices()
  const { shakeStyle, signalFailure } = useFailureFeedback()
  const [wasRejected, setWasRejected] = useState(false)
  if (wasRejected && !lockStore.isScreenOn) setWasRejected(false)

  function handleResult(result: GestureResult): void {
    const isRejected = unlockStore.submitGesture(result) === "rejected"
    setWasRejected(isRejected)
    if (isRejected) signalFailure(t("lock.wrongGesture"))
  }

  const { canvasInput, isMismatchShown } = useGestureAttempt(gestureStore.gestures, handleResult)
  const { trailColor, trailWidth } = appearanceStore

  const prompt = (
    <Animated.View style={[styles.prompt, shakeStyle]}>
      <Text weight="medium" isCentered maxFontSizeMultiplier={maxFontScales.medium}>
        {t(wasRejected ? "lock.wrongGesture" : "lock.drawPrompt")}
      </Text>
    </Animated.View>
  )

  return (
    <>
      <GestureCanvas
        {...canvasInput}
        testID="lock-canvas"
        trailColor={trailColor !== null && isMismatchShown ? wallpaperColors.error : trailColor}
        trailWidth={trailWidth}
        trailStyle={shakeStyle}
      />
      <LockLayout
        prompt={prompt}
        footer={
          <>
            {lockStore.activeMethods.includes("timePin") && (
              <MethodButton
                icon="dotsNine"
                label={t("lock.enterPin")}
                onPress={() => onSelectMethod("timePin")}
              />
            )}
            <LockFooter
              link={{ label: t("lock.useRecoveryPin"), onPress: () => onSelectMethod("recovery") }}
              onOpenShortcut={lock.openShortcut}
            />
          </>
        }
      />
    </>
  )
})

const styles = StyleSheet.create({
  prompt: { marginBottom: spacing.sm, pointerEvents: "none" },
})
