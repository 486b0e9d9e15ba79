import { useEffect, useEffectEvent } from "react"
import { reaction } from "mobx"

import type { AttemptMethod } from "@core/unlock/attempt"
import { useRootStore } from "@/models/useRootStore"

import { type FailureFeedback, useFailureFeedback } from "./useFailureFeedback"

/** Signals each attempt with `method` that is rejected while the component is mounted. */
export function useRejectionFeedback(
  method: AttemptMethod,
  message: string
): FailureFeedback["shakeStyle"] {
  const { unlockStore } = useRootStore().lock
  const { shakeStyle, signalFailure } = useFailureFeedback()
  const handleRejection = useEffectEvent(() => signalFailure(message))

  useEffect(
    () =>
      reaction(
        () => unlockStore.rejection,
        (rejection) => rejection?.method === method && handleRejection()
      ),
    [unlockStore, method]
  )

  return shakeStyle
}
