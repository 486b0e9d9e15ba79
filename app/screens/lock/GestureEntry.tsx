import { StyleSheet } from "react-native"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"
import Animated from "react-native-reanimated"

import { Text } from "@/components/base"
import { GestureCanvas } from "@/components/gesture/GestureCanvas"
import { LockFooter } from "@/components/lock/LockFooter"
import { LockLayout } from "@/components/lock/LockLayout"
import { useRejectionFeedback } from "@/components/lock/useRejectionFeedback"
import { useRootStore } from "@/models/useRootStore"
import { maxFontScales, spacing, wallpaperColors } from "@/theme"

import { MethodButton } from "./MethodButton"
import { useLockCanvas } from "./useLockCanvas"

export const GestureEntry = observer(function GestureEntry() {
  const { t } = useTranslation()
  const { appearanceSettings } = useRootStore().appearance
  const { lockStore, unlockStore } = useRootStore().lock
  const { rejection, sendEvent } = unlockStore
  const shakeStyle = useRejectionFeedback("gesture", t("lock.wrongGesture"))
  const canvasInput = useLockCanvas()
  const { trailWidth } = appearanceSettings.value
  // The stored trail may be invisible, so the default one is not shown before it has loaded.
  const trailColor = appearanceSettings.isLoaded ? appearanceSettings.value.trailColor : null

  const prompt = (
    <Animated.View style={[styles.prompt, shakeStyle]}>
      <Text weight="medium" isCentered maxFontSizeMultiplier={maxFontScales.medium}>
        {t(rejection ? "lock.wrongGesture" : "lock.drawPrompt")}
      </Text>
    </Animated.View>
  )

  return (
    <>
      <GestureCanvas
        {...canvasInput}
        testID="lock-canvas"
        trailColor={trailColor !== null && rejection ? wallpaperColors.error : trailColor}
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
                onPress={() => sendEvent({ type: "methodSelected", method: "timePin" })}
              />
            )}
            <LockFooter
              link={{
                label: t("lock.useRecoveryPin"),
                onPress: () => sendEvent({ type: "methodSelected", method: "recovery" }),
              }}
              onOpenShortcut={(shortcut) => sendEvent({ type: "shortcutPressed", shortcut })}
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
