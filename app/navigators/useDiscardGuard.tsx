import { type ReactNode, useRef, useState } from "react"
import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native"
import { useTranslation } from "react-i18next"

import { ConfirmSheet } from "@/components/base"

type DiscardGuard = {
  /** Render this in the screen. */
  discardSheet: ReactNode
  /** Call this after saving, before leaving the screen. */
  allowExit: () => void
}

/**
 * Asks before the header's Back or hardware Back leaves a screen that has unsaved changes. A screen
 * that has saved its other changes names the unsaved one in `message`.
 */
export function useDiscardGuard(hasChanges: boolean, message?: string): DiscardGuard {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null)
  const isExitAllowed = useRef(false)

  usePreventRemove(hasChanges, ({ data }) => {
    // An unfocused screen is removed by popTo from a screen that has saved.
    if (isExitAllowed.current || !navigation.isFocused()) navigation.dispatch(data.action)
    else setBlockedAction(data.action)
  })

  function allowExit(): void {
    isExitAllowed.current = true
  }

  const discardSheet = blockedAction && (
    <ConfirmSheet
      title={t("common.discardTitle")}
      message={message ?? t("common.discardMessage")}
      confirmLabel={t("common.discard")}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  )

  return { discardSheet, allowExit }
}
