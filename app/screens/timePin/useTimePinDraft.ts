import { type ReactNode, useState } from "react"
import { compareStructural } from "mobx"
import { useTranslation } from "react-i18next"

import type { TimePinConfig } from "@core/timePin/timePin"
import type { UnlockMode } from "@core/unlock/unlockMode"
import { useSaveAction } from "@/components/storage/useSaveAction"
import { useRootStore } from "@/models/useRootStore"
import { useDiscardGuard } from "@/navigators/useDiscardGuard"
import { useStackNavigation } from "@/navigators/useStackNavigation"
import { useUnlockModeSetup } from "@/navigators/useUnlockModeSetup"

type Draft = TimePinConfig & { shuffleKeypad: boolean }

type TimePinDraft = {
  draft: Draft
  updateDraft: (changes: Partial<Draft>) => void
  /** Saves the draft and returns to Home. */
  saveDraft: () => void
  isSaving: boolean
  discardSheet: ReactNode
}

export function useTimePinDraft(
  initialDraft: Draft,
  targetMode: UnlockMode | undefined
): TimePinDraft {
  const { t } = useTranslation()
  const { lockSettings, timePinSettings } = useRootStore().lock
  const navigation = useStackNavigation()
  const setUpUnlockMode = useUnlockModeSetup()
  // A first pattern follows the phone's hour format, so `initialDraft` can change without an edit.
  const [uneditedDraft] = useState(initialDraft)
  const [draft, setDraft] = useState(initialDraft)
  const { discardSheet, allowExit } = useDiscardGuard(!compareStructural(draft, uneditedDraft))

  function updateDraft(changes: Partial<Draft>): void {
    setDraft({ ...draft, ...changes })
  }

  function exitScreen(): void {
    allowExit()
    if (targetMode) setUpUnlockMode(targetMode)
    else navigation.popTo("Home", { screen: "LockTab" })
  }

  const isUnused = (targetMode ?? lockSettings.value.unlockMode) === "gesture"
  const [saveDraft, isSaving] = useSaveAction({
    async save() {
      const { shuffleKeypad, ...config } = draft
      const previousShuffleKeypad = lockSettings.value.shuffleKeypad
      await lockSettings.saveValue({ shuffleKeypad })
      try {
        await timePinSettings.saveValue({ config })
      } catch (error) {
        lockSettings.updateValue({ shuffleKeypad: previousShuffleKeypad })
        throw error
      }
    },
    successMessage: t(isUnused ? "timePin.savedUnused" : "timePin.saved"),
    onSaved: exitScreen,
  })

  return { draft, updateDraft, saveDraft, isSaving, discardSheet }
}
