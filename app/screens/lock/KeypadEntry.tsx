import { useState } from "react"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"
import Animated from "react-native-reanimated"

import { shuffleKeypadDigits } from "@core/pin/pin"
import type { AttemptMethod } from "@core/unlock/attempt"
import { Text } from "@/components/base"
import { Keypad } from "@/components/keypad/Keypad"
import { PIN_DOTS_HEIGHT, PinDots } from "@/components/keypad/PinDots"
import { usePinEntry } from "@/components/keypad/usePinEntry"
import { type FooterLink, LOCK_FOOTER_HEIGHT, LockFooter } from "@/components/lock/LockFooter"
import { COMPACT_HEADER_HEIGHT, LockLayout } from "@/components/lock/LockLayout"
import { useFailureFeedback } from "@/components/lock/useFailureFeedback"
import { useRootStore } from "@/models/helpers/useRootStore"
import { useServices } from "@/services/useServices"
import { maxFontScales, sizes, typography } from "@/theme"
import { useContentSize } from "@/utils/useContentSize"

import { MethodButton } from "./MethodButton"

/** One line of text at its largest scale, and the dots. */
const PROMPT_HEIGHT = 30 + PIN_DOTS_HEIGHT
const MESSAGE_HEIGHT = 3 * typography.secondary.lineHeight

type KeypadEntryProps = {
  method: "timePin" | "recovery"
  onSelectMethod: (method: AttemptMethod) => void
}

export const KeypadEntry = observer(function KeypadEntry({
  method,
  onSelectMethod,
}: KeypadEntryProps) {
  const { t } = useTranslation()
  const { appearanceStore, lockStore, settingsStore, timePinStore, unlockStore } = useRootStore()
  const { lock } = useServices()
  const { height, isLandscape } = useContentSize()
  const { shakeStyle, signalFailure } = useFailureFeedback()
  const [shuffledDigits] = useState(shuffleKeypadDigits)
  const [wasRejected, setWasRejected] = useState(false)
  const isTimePin = method === "timePin"

  function submitPin(pin: string): void {
    const outcome = isTimePin ? unlockStore.submitTimePin(pin) : unlockStore.submitRecoveryPin(pin)
    setWasRejected(outcome === "rejected")
    if (outcome === "rejected") signalFailure(t("lock.wrongPin"))
  }

  function getFooterLink(): FooterLink | undefined {
    if (isTimePin)
      return { label: t("lock.useRecoveryPin"), onPress: () => onSelectMethod("recovery") }
    const firstMethod = lockStore.activeMethods.at(0)
    return firstMethod && { label: t("common.back"), onPress: () => onSelectMethod(firstMethod) }
  }

  const entry = usePinEntry(submitPin, isTimePin ? timePinStore.getSubmitLength : undefined)
  const hasCanvas = lockStore.activeMethods.includes("gesture")
  const canDraw = isTimePin && hasCanvas
  // The keypad makes room for the owner's message only when no canvas shows it.
  const hasMessage = appearanceStore.message !== "" && !hasCanvas
  const portraitReservedHeight =
    COMPACT_HEADER_HEIGHT +
    LOCK_FOOTER_HEIGHT +
    (canDraw ? sizes.touchTarget : 0) +
    (hasMessage ? MESSAGE_HEIGHT : 0)
  const instruction = t(isTimePin ? "lock.enterPin" : "lock.enterRecoveryPin")

  const panel = (
    <>
      <Animated.View style={shakeStyle}>
        <Text weight="medium" isCentered maxFontSizeMultiplier={maxFontScales.small}>
          {wasRejected && entry.digitCount === 0 ? t("lock.wrongPin") : instruction}
        </Text>
        <PinDots digitCount={entry.digitCount} />
      </Animated.View>
      <Keypad
        entry={entry}
        digits={settingsStore.shuffleKeypad ? shuffledDigits : undefined}
        availableHeight={height - PROMPT_HEIGHT - (isLandscape ? 0 : portraitReservedHeight)}
      />
    </>
  )

  return (
    <LockLayout
      hasKeypad
      isMessageHidden={!hasMessage}
      panel={panel}
      footer={
        <>
          {canDraw && (
            <MethodButton
              icon="scribbleLoop"
              label={t("lock.drawInstead")}
              onPress={() => onSelectMethod("gesture")}
            />
          )}
          <LockFooter link={getFooterLink()} onOpenShortcut={lock.openShortcut} />
        </>
      }
    />
  )
})
