import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"

import { isPinValid } from "@core/pin/pin"
import { findPinWeakness } from "@core/pin/pinWeakness"
import { useRootStore } from "@/models/useRootStore"
import { useTimeout } from "@/utils/useTimeout"

import { Button, useAnnouncement } from "../base"
import { useFailureFeedback } from "../lock/useFailureFeedback"
import { useSaveAction } from "../storage/useSaveAction"
import { PinPrompt } from "./PinPrompt"
import { usePinEntry } from "./usePinEntry"

/** A matching entry waits for a further digit, which the first entry would then have missed. */
export const MATCH_SUBMIT_DELAY_MS = 1_000

type NewPinError = "invalidLength" | "mismatch" | "saveFailed"
type NewPinStepsProps = { onSaved: () => void; skipButton?: ReactNode }

/** Asks for the new recovery PIN twice, and saves it. It advises against a weak one in between. */
export function NewPinSteps({ onSaved, skipButton }: NewPinStepsProps): ReactNode {
  const { t } = useTranslation()
  const { recoveryPinStore } = useRootStore().lock
  const { shakeStyle, signalFailure } = useFailureFeedback()
  const [firstPin, setFirstPin] = useState<string | null>(null)
  const [error, setError] = useState<NewPinError | null>(null)
  const step = firstPin === null ? "new" : "confirm"
  const weakness = firstPin === null ? null : findPinWeakness(firstPin)
  const entry = usePinEntry(step === "new" ? submitFirstPin : submitSecondPin)
  const [savePin, isSaving] = useSaveAction({
    save: recoveryPinStore.savePin,
    successMessage: t("recoveryPin.saved"),
    onSaved,
    onFailed: () => restartWithError("saveFailed"),
  })
  const isMatching = entry.pin === firstPin
  useAnnouncement(isMatching ? t("recoveryPin.match") : null)
  useTimeout(entry.submitPin, MATCH_SUBMIT_DELAY_MS, isMatching)

  function getHint(): string {
    if (isSaving) return t("recoveryPin.saving")
    return t(isMatching ? "recoveryPin.match" : `recoveryPin.${step}.hint`)
  }

  function restartWithError(newError: NewPinError): void {
    setFirstPin(null)
    setError(newError)
    signalFailure(t(`recoveryPin.${newError}`))
  }

  function submitFirstPin(pin: string): void {
    if (!isPinValid(pin)) return restartWithError("invalidLength")
    setFirstPin(pin)
    setError(null)
  }

  function submitSecondPin(pin: string): void {
    if (isSaving) return
    if (pin === firstPin) void savePin(pin)
    else restartWithError("mismatch")
  }

  function discardFirstPin(): void {
    setFirstPin(null)
    entry.clearPin()
  }

  const chooseAnotherButton = (
    <Button
      variant="plain"
      label={t("recoveryPin.chooseAnother")}
      isDisabled={isSaving}
      onPress={discardFirstPin}
    />
  )

  return (
    <PinPrompt
      headline={t(`recoveryPin.${step}.headline`)}
      hint={getHint()}
      error={error && t(`recoveryPin.${error}`)}
      warning={weakness && t(`recoveryPin.weakness.${weakness}`)}
      entry={entry}
      shakeStyle={shakeStyle}
      button={weakness ? chooseAnotherButton : skipButton}
    />
  )
}
