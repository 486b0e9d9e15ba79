import { createContext, type ReactNode, use, useCallback, useEffect, useState } from "react"
import { when } from "mobx"
import { observer } from "mobx-react-lite"

import { useRootStore } from "@/models/useRootStore"

import { useAnnouncement } from "../base"

export const HINT_DURATION_MS = 3_000

type LockHint = {
  /** Replaces the lock screen's prompt while it is not null. */
  hintText: string | null
  /** Shows `text` for HINT_DURATION_MS, and has TalkBack speak it. */
  showHint: (text: string) => void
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
  const [hint, setHint] = useState<{ text: string } | null>(null)
  const showHint = useCallback((text: string) => setHint({ text }), [])
  useAnnouncement(hint?.text)

  useEffect(() => {
    if (!hint) return undefined
    const hideHint = (): void => setHint(null)
    const timer = setTimeout(hideHint, HINT_DURATION_MS)
    // The prompt has to report a failed attempt at once.
    const { failedCount } = unlockStore
    const dispose = when(
      () => !lockStore.isScreenOn || unlockStore.failedCount > failedCount,
      hideHint
    )
    return () => {
      clearTimeout(timer)
      dispose()
    }
  }, [hint, lockStore, unlockStore])

  return (
    <LockHintContext value={{ hintText: hint?.text ?? null, showHint }}>{children}</LockHintContext>
  )
})
