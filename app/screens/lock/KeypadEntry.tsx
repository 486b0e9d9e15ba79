import { useState } from "react"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"
import Animated from "react-native-reanimated"

import { shuffleKeypadDigits } from "@core/pin/pin"
import { Text } from "@/components/base"
import { Keypad, type PinEntry } from "@/components/keypad/Keypad"
import { PIN_DOTS_HEIGHT, PinDots } from "@/components/keypad/PinDots"
import { type FooterLink, LOCK_FOOTER_HEIGHT, LockFooter } from "@/components/lock/LockFooter"
import { COMPACT_HEADER_HEIGHT, LockLayout } from "@/components/lock/LockLayout"
import { useRejectionFeedback } from "@/components/lock/useRejectionFeedback"
import { useRootStore } from "@/models/useRootStore"
import { maxFontScales, sizes, typography } from "@/theme"
import { useContentSize } from "@/utils/useContentSize"

import { MethodButton } from "./MethodButton"

/** One line of text at its largest scale, and the dots. */
const PROMPT_HEIGHT = 30 + PIN_DOTS_HEIGHT
const MESSAGE_HEIGHT = 3 * typography.secondary.lineHeight

export const KeypadEntry = observer(function KeypadEntry() {
  const { t } = useTranslation()
  const { appearanceSettings } = useRootStore().appearance
  const { lockSettings, lockStore, unlockStore } = useRootStore().lock
  const { digitCount, method, rejection, sendEvent } = unlockStore
  const { height, isLandscape } = useContentSize()
  const shakeStyle = useRejectionFeedback(method, t("lock.wrongPin"))
  const [shuffledDigits] = useState(shuffleKeypadDigits)
  const isTimePin = method === "timePin"

  function getFooterLink(): FooterLink | undefined {
    if (isTimePin)
      return {
        label: t("lock.useRecoveryPin"),
        onPress: () => sendEvent({ type: "methodSelected", method: "recovery" }),
      }
    const firstMethod = lockStore.activeMethods.at(0)
    return (
      firstMethod && {
        label: t("common.back"),
        onPress: () => sendEvent({ type: "methodSelected", method: firstMethod }),
      }
    )
  }

  const entry: PinEntry = {
    digitCount,
    appendDigit: (digit) => sendEvent({ type: "digitPressed", digit }),
    deleteDigit: () => sendEvent({ type: "deletePressed" }),
    submitPin: () => sendEvent({ type: "submitPressed" }),
  }
  const hasCanvas = lockStore.activeMethods.includes("gesture")
  const canDraw = isTimePin && hasCanvas
  // The keypad makes room for the owner's message only when no canvas shows it.
  const hasMessage = appearanceSettings.value.message !== "" && !hasCanvas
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
          {rejection ? t("lock.wrongPin") : instruction}
        </Text>
        <PinDots digitCount={digitCount} />
      </Animated.View>
      <Keypad
        entry={entry}
        digits={lockSettings.value.shuffleKeypad ? shuffledDigits : undefined}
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
              onPress={() => sendEvent({ type: "methodSelected", method: "gesture" })}
            />
          )}
          <LockFooter
            link={getFooterLink()}
            onOpenShortcut={(shortcut) => sendEvent({ type: "shortcutPressed", shortcut })}
          />
        </>
      }
    />
  )
})
