import { type ReactNode, useState } from "react"
import { compareStructural } from "mobx"
import { useTranslation } from "react-i18next"

import type { TimePinConfig } from "@core/timePin/timePin"
import type { UnlockMode } from "@core/unlock/unlockMode"
import { showToast } from "@/components/base"
import { useRootStore } from "@/models/helpers/useRootStore"
import { useDiscardGuard } from "@/navigators/useDiscardGuard"
import { useStackNavigation } from "@/navigators/useStackNavigation"
import { useUnlockModeSetup } from "@/navigators/useUnlockModeSetup"

type TimePinDraft = {
  draft: TimePinConfig
  updateDraft: (changes: Partial<TimePinConfig>) => void
  /** Saves the draft and returns to Home. */
  saveDraft: () => void
  discardSheet: ReactNode
}

export function useTimePinDraft(
  initialConfig: TimePinConfig,
  targetMode: UnlockMode | undefined
): TimePinDraft {
  const { t } = useTranslation()
  const { settingsStore, timePinStore } = useRootStore()
  const navigation = useStackNavigation()
  const setUpUnlockMode = useUnlockModeSetup()
  const [draft, setDraft] = useState(initialConfig)
  const { discardSheet, allowExit } = useDiscardGuard(!compareStructural(draft, initialConfig))

  function updateDraft(changes: Partial<TimePinConfig>): void {
    setDraft({ ...draft, ...changes })
  }

  function saveDraft(): void {
    timePinStore.setConfig(draft)
    const isUnused = (targetMode ?? settingsStore.unlockMode) === "gesture"
    showToast("success", t(isUnused ? "timePin.savedUnused" : "timePin.saved"))
    allowExit()
    if (targetMode) setUpUnlockMode(targetMode)
    else navigation.popTo("Home", { screen: "LockTab" })
  }

  return { draft, updateDraft, saveDraft, discardSheet }
}
