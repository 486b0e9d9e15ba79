import { useState } from "react"
import { observer } from "mobx-react-lite"
import { useTranslation } from "react-i18next"

import { shuffleKeypadDigits } from "@core/pin/pin"
import type { PinEntry } from "@/components/keypad/Keypad"
import { KeypadPanel } from "@/components/lock/KeypadPanel"
import { useRejectionFeedback } from "@/components/lock/useRejectionFeedback"
import { useRootStore } from "@/models/useRootStore"

export const KeypadEntry = observer(function KeypadEntry() {
  const { t } = useTranslation()
  const { lockSettings, unlockStore } = useRootStore().lock
  const { digitCount, method, rejection, sendEvent } = unlockStore
  const shakeStyle = useRejectionFeedback(method, t("lock.wrongPin"))
  const [shuffledDigits] = useState(shuffleKeypadDigits)

  const entry: PinEntry = {
    digitCount,
    appendDigit: (digit) => sendEvent({ type: "digitPressed", digit }),
    deleteDigit: () => sendEvent({ type: "deletePressed" }),
    submitPin: () => sendEvent({ type: "submitPressed" }),
  }
  const instruction = t(method === "timePin" ? "lock.enterPin" : "lock.enterRecoveryPin")

  return (
    <KeypadPanel
      prompt={rejection ? t("lock.wrongPin") : instruction}
      entry={entry}
      digits={lockSettings.value.shuffleKeypad ? shuffledDigits : undefined}
      shakeStyle={shakeStyle}
    />
  )
})
