import { type ReactNode, useState } from "react"
import { compareStructural } from "mobx"
import { useTranslation } from "react-i18next"

import type { UnlockMode } from "@core/attempts/unlockMode"
import type { TimePasswordConfig } from "@core/timePin/timePin"
import { showToast } from "@/components/base"
import { useRootStore } from "@/models/helpers/useRootStore"
import { useDiscardGuard } from "@/navigators/useDiscardGuard"
import { useStackNavigation } from "@/navigators/useStackNavigation"
import { useUnlockModeSetup } from "@/navigators/useUnlockModeSetup"

type TimePasswordDraft = {
  draft: TimePasswordConfig
  updateDraft: (changes: Partial<TimePasswordConfig>) => void
  /** Saves the draft and returns to Home. */
  saveDraft: () => void
  discardSheet: ReactNode
}

export function useTimePasswordDraft(
  initialConfig: TimePasswordConfig,
  targetMode: UnlockMode | undefined
): TimePasswordDraft {
  const { t } = useTranslation()
  const { settingsStore, timePasswordStore } = useRootStore()
  const navigation = useStackNavigation()
  const setUpUnlockMode = useUnlockModeSetup()
  const [draft, setDraft] = useState(initialConfig)
  const { discardSheet, allowExit } = useDiscardGuard(!compareStructural(draft, initialConfig))

  function updateDraft(changes: Partial<TimePasswordConfig>): void {
    setDraft({ ...draft, ...changes })
  }

  function saveDraft(): void {
    timePasswordStore.setConfig(draft)
    const isUnused = (targetMode ?? settingsStore.unlockMode) === "gesture"
    showToast("success", t(isUnused ? "timePassword.savedUnused" : "timePassword.saved"))
    allowExit()
    if (targetMode) setUpUnlockMode(targetMode)
    else navigation.popTo("Home", { screen: "LockTab" })
  }

  return { draft, updateDraft, saveDraft, discardSheet }
}
