import { type ReactNode, useEffect, useState } from "react"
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

  useEffect(() => () => unlockStore.sendEvent({ type: "pinChangeEnded" }), [unlockStore])

  // The key discards typed digits when the screen turns off.
  const key = String(lockStore.isScreenOn)
  if (isReplacingPin && !unlockStore.isPinChangeAuthorized) {
    return <CurrentPinStep key={key} skipButton={skipButton} />
  }
  return <NewPinSteps key={key} onSaved={onSaved} skipButton={skipButton} />
})
