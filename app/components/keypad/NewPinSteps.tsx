import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"

import { isPinValid } from "@core/pin/pin"
import { useRootStore } from "@/models/useRootStore"

import { useFailureFeedback } from "../lock/useFailureFeedback"
import { useSaveAction } from "../storage/useSaveAction"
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
  const [savePin, isSaving] = useSaveAction({
    save: recoveryPinStore.savePin,
    successMessage: t("recoveryPin.saved"),
    onSaved,
    onFailed: () => restartWithError(t("recoveryPin.saveFailed")),
  })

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

  function submitSecondPin(pin: string): void {
    if (isSaving) return
    if (pin === firstPin) void savePin(pin)
    else restartWithError(t("recoveryPin.mismatch"))
  }

  return (
    <PinPrompt
      headline={t(`recoveryPin.${step}.headline`)}
      hint={t(isSaving ? "recoveryPin.saving" : `recoveryPin.${step}.hint`)}
      error={error}
      shakeStyle={shakeStyle}
      skipButton={skipButton}
      onSubmit={firstPin === null ? submitFirstPin : submitSecondPin}
    />
  )
}
