import { createContext, type ReactNode, use, useEffect, useState } from "react"
import type { ParseKeys } from "i18next"
import { compareShallow, reaction } from "mobx"
import { useTranslation } from "react-i18next"

import { useRootStore } from "@/models/useRootStore"

import { useAnnouncement } from "../base"

type LockHint = {
  /** Replaces the lock screen's prompt while it is not null. */
  hintText: string | null
  /** Shows a string until the next attempt, and has TalkBack speak it. null restores the prompt. */
  setHintKey: (key: ParseKeys | null) => void
}

const LockHintContext = createContext<LockHint>({ hintText: null, setHintKey: () => undefined })

export function useLockHint(): LockHint {
  return use(LockHintContext)
}

export function LockHintProvider({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation()
  const { lockStore, unlockStore } = useRootStore().lock
  const [hintKey, setHintKey] = useState<ParseKeys | null>(null)
  const hintText = hintKey && t(hintKey)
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
        () => setHintKey(null),
        { equals: compareShallow }
      ),
      reaction(
        () => unlockStore.hasAttempt,
        (hasAttempt) => hasAttempt && setHintKey(null)
      ),
    ]
    return () => disposers.forEach((dispose) => dispose())
  }, [lockStore, unlockStore])

  return <LockHintContext value={{ hintText, setHintKey }}>{children}</LockHintContext>
}
