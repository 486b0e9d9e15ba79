import { useRoute } from "@react-navigation/native"

import type { UnlockMode } from "@core/unlock/unlockMode"
import { useRootStore } from "@/models/useRootStore"

import { useStackNavigation } from "./useStackNavigation"

/**
 * Returns a function that applies an unlock mode and returns to Home. If one of the mode's methods
 * is not set up, it opens that method's screen instead, which calls it again after saving.
 */
export function useUnlockModeSetup(): (targetMode: UnlockMode) => void {
  const { lockStore, lockSettings } = useRootStore().lock
  const navigation = useStackNavigation()
  const isInRecorder = useRoute().name === "GestureRecorder"

  return function setUpUnlockMode(targetMode) {
    const method = lockStore.findUnconfiguredMethod(targetMode)
    if (method === undefined) {
      lockSettings.updateValue({ unlockMode: targetMode })
      navigation.popTo("Home", { screen: "LockTab" })
      return
    }
    const screen = method === "gesture" ? "GestureRecorder" : "TimePin"
    // Back must not return to a recorder that has already saved.
    if (isInRecorder) navigation.replace(screen, { targetMode })
    else navigation.navigate(screen, { targetMode })
  }
}
