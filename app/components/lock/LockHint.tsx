import { createContext, type ReactNode, use, useEffect, useState } from "react"
import { compareShallow, reaction } from "mobx"

import { useRootStore } from "@/models/useRootStore"

import { useAnnouncement } from "../base"

type LockHint = {
  /** Replaces the lock screen's prompt while it is not null. */
  hintText: string | null
  /** Shows `text` until the next attempt, and has TalkBack speak it. null restores the prompt. */
  setHintText: (text: string | null) => void
}

const LockHintContext = createContext<LockHint>({ hintText: null, setHintText: () => undefined })

export function useLockHint(): LockHint {
  return use(LockHintContext)
}

export function LockHintProvider({ children }: { children: ReactNode }): ReactNode {
  const { lockStore, unlockStore } = useRootStore().lock
  const [hintText, setHintText] = useState<string | null>(null)
  useAnnouncement(hintText)

  useEffect(() => {
    const disposers = [
      // Each of these changes what the prompt has to say.
      reaction(
        () => [
          lockStore.isScreenOn,
          unlockStore.phase,
          unlockStore.method,
          unlockStore.failedCount,
          unlockStore.lockout,
        ],
        () => setHintText(null),
        { equals: compareShallow }
      ),
      reaction(
        () => unlockStore.hasAttempt,
        (hasAttempt) => hasAttempt && setHintText(null)
      ),
    ]
    return () => disposers.forEach((dispose) => dispose())
  }, [lockStore, unlockStore])

  return <LockHintContext value={{ hintText, setHintText }}>{children}</LockHintContext>
}
