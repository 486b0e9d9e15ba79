import { type ReactNode, useEffect, useState } from "react"
import { AppState } from "react-native"
import { observer } from "mobx-react-lite"

import { useRootStore } from "@/models/useRootStore"

import { CurrentPinStep } from "./CurrentPinStep"
import { NewPinSteps } from "./NewPinSteps"

type RecoveryPinFormProps = { onSaved: () => void; skipButton?: ReactNode }

/** Asks for the current recovery PIN if there is one, then for the new one twice. */
export const RecoveryPinForm = observer(function RecoveryPinForm({
  onSaved,
  skipButton,
}: RecoveryPinFormProps) {
  const { lockStore, recoveryPinStore, unlockStore } = useRootStore().lock
  const [isReplacingPin] = useState(recoveryPinStore.isPinSet)

  useEffect(() => {
    const endPinChange = (): void => unlockStore.sendEvent({ type: "pinChangeEnded" })
    // With the lock off, Android can freeze the process before it reports the screen turning off.
    const subscription = AppState.addEventListener("change", endPinChange)
    return () => {
      subscription.remove()
      endPinChange()
    }
  }, [unlockStore])

  // The key discards typed digits when the screen turns off.
  const key = String(lockStore.isScreenOn)
  if (isReplacingPin && !unlockStore.isPinChangeAuthorized) {
    return <CurrentPinStep key={key} skipButton={skipButton} />
  }
  return <NewPinSteps key={key} onSaved={onSaved} skipButton={skipButton} />
})
