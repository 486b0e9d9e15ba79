import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"

import { isPinValid } from "@core/pin/pin"
import { useRootStore } from "@/models/useRootStore"
import { logError } from "@/utils/logger"

import { showToast } from "../base"
import { useFailureFeedback } from "../lock/useFailureFeedback"
import { PinPrompt } from "./PinPrompt"

type NewPinStepsProps = { onSaved: () => void; skipButton?: ReactNode }

/** Asks for the new recovery PIN twice, and saves it. */
export function NewPinSteps({ onSaved, skipButton }: NewPinStepsProps): ReactNode {
  const { t } = useTranslation()
  const { recoveryPinStore } = useRootStore().lock
  const { shakeStyle, signalFailure } = useFailureFeedback()
  const [firstPin, setFirstPin] = useState<string | null>(null)
  const [error, setError] = useState<string | null>(null)
  const step = firstPin === null ? "new" : "confirm"

  function restartWithError(message: string): void {
    setFirstPin(null)
    setError(message)
    signalFailure(message)
  }

  function submitFirstPin(pin: string): void {
    if (!isPinValid(pin)) return restartWithError(t("recoveryPin.invalidLength"))
    setFirstPin(pin)
    setError(null)
  }

  async function submitSecondPin(pin: string): Promise<void> {
    if (pin !== firstPin) return restartWithError(t("recoveryPin.mismatch"))
    try {
      await recoveryPinStore.savePin(pin)
    } catch (saveError) {
      logError("Saving the recovery PIN", saveError)
      return restartWithError(t("recoveryPin.saveFailed"))
    }
    showToast("success", t("recoveryPin.saved"))
    onSaved()
  }

  return (
    <PinPrompt
      headline={t(`recoveryPin.${step}.headline`)}
      hint={t(`recoveryPin.${step}.hint`)}
      error={error}
      shakeStyle={shakeStyle}
      skipButton={skipButton}
      onSubmit={firstPin === null ? submitFirstPin : submitSecondPin}
    />
  )
}
