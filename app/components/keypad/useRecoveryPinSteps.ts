import { useState } from "react"
import { useTranslation } from "react-i18next"

import { isPinValid } from "@core/pin/pin"
import { useRootStore } from "@/models/helpers/useRootStore"

import { showToast } from "../base"

type Step = { name: "current" } | { name: "new" } | { name: "confirm"; newPin: string }
type Callbacks = { onSaved: () => void; onError: (message: string) => void }
type RecoveryPinSteps = { step: Step; error: string | null; submitPin: (pin: string) => void }

/** Asks for the current recovery PIN if there is one, then for the new one twice. */
export function useRecoveryPinSteps({ onSaved, onError }: Callbacks): RecoveryPinSteps {
  const { t } = useTranslation()
  const { attemptStore, recoveryPinStore } = useRootStore()
  const [step, setStep] = useState<Step>(
    recoveryPinStore.isPinSet ? { name: "current" } : { name: "new" }
  )
  const [error, setError] = useState<string | null>(null)

  function showStep(nextStep: Step, message: string | null = null): void {
    setStep(nextStep)
    setError(message)
    if (message) onError(message)
  }

  function checkCurrentPin(pin: string): void {
    const outcome = attemptStore.submitAttempt("recovery", () =>
      recoveryPinStore.isPinAccepted(pin)
    )
    if (outcome === "accepted") showStep({ name: "new" })
    else showStep({ name: "current" }, t("lock.wrongPin"))
  }

  function checkNewPin(pin: string): void {
    if (isPinValid(pin)) showStep({ name: "confirm", newPin: pin })
    else showStep({ name: "new" }, t("recoveryPin.invalidLength"))
  }

  async function savePin(pin: string): Promise<void> {
    try {
      await recoveryPinStore.savePin(pin)
    } catch {
      showStep({ name: "new" }, t("recoveryPin.saveFailed"))
      return
    }
    showToast("success", t("recoveryPin.saved"))
    onSaved()
  }

  function submitPin(pin: string): void {
    if (step.name === "current") checkCurrentPin(pin)
    else if (step.name === "new") checkNewPin(pin)
    else if (pin === step.newPin) void savePin(pin)
    else showStep({ name: "new" }, t("recoveryPin.mismatch"))
  }

  return { step, error, submitPin }
}
