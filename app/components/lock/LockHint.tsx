import { createContext, type ReactNode, use, useCallback, useEffect, useState } from "react"
import { compareShallow, reaction } from "mobx"
import { observer } from "mobx-react-lite"

import { useRootStore } from "@/models/useRootStore"

import { useAnnouncement } from "../base"

export const HINT_DURATION_MS = 3_000

type HintOptions = {
  /** Keeps the hint after HINT_DURATION_MS. */
  isPersistent?: boolean
}

type LockHint = {
  /** Replaces the lock screen's prompt while it is not null. */
  hintText: string | null
  /** Shows `text` until the next attempt at the latest, and has TalkBack speak it. */
  showHint: (text: string, options?: HintOptions) => void
}

const LockHintContext = createContext<LockHint>({ hintText: null, showHint: () => undefined })

export function useLockHint(): LockHint {
  return use(LockHintContext)
}

export const LockHintProvider = observer(function LockHintProvider({
  children,
}: {
  children: ReactNode
}) {
  const { lockStore, unlockStore } = useRootStore().lock
  // The state is an object, so that the same text again restarts the timer.
  const [hint, setHint] = useState<({ text: string } & HintOptions) | null>(null)
  const showHint = useCallback(
    (text: string, options?: HintOptions) => setHint({ text, ...options }),
    []
  )
  useAnnouncement(hint?.text)

  useEffect(() => {
    if (!hint) return undefined
    const hideHint = (): void => setHint(null)
    const timer = hint.isPersistent ? undefined : setTimeout(hideHint, HINT_DURATION_MS)
    const disposers = [
      // Each of these changes what the prompt has to say.
      reaction(
        () => [
          lockStore.isScreenOn,
          unlockStore.phase,
          unlockStore.method,
          unlockStore.failedCount,
        ],
        hideHint,
        { equals: compareShallow }
      ),
      reaction(
        () => unlockStore.hasAttempt,
        (hasAttempt) => hasAttempt && hideHint()
      ),
    ]
    return () => {
      clearTimeout(timer)
      for (const dispose of disposers) dispose()
    }
  }, [hint, lockStore, unlockStore])

  return (
    <LockHintContext value={{ hintText: hint?.text ?? null, showHint }}>{children}</LockHintContext>
  )
})
