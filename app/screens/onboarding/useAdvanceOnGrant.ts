import { useCallback, useRef, useState } from "react"
import { useFocusEffect } from "@react-navigation/native"

import { useRootStore } from "@/models/useRootStore"
import type { Permission } from "@/services/permissions/PermissionService"
import { useTimeout } from "@/utils/useTimeout"

/** Long enough to read the grant status. */
export const ADVANCE_DELAY_MS = 900

/**
 * Calls `onAdvance` shortly after `permission` is granted, and returns whether that call is due.
 * An earlier grant counts only at the first visit, and only with `canSkipIfGranted`. Call it from
 * an observer.
 */
export function useAdvanceOnGrant(
  permission: Permission,
  onAdvance: () => void,
  { canSkipIfGranted }: { canSkipIfGranted: boolean }
): boolean {
  const { permissionStore } = useRootStore().lock
  const [canAdvance, setCanAdvance] = useState(canSkipIfGranted)
  const isFirstVisit = useRef(true)
  const isAdvancing = canAdvance && permissionStore.isGranted(permission)

  useFocusEffect(
    useCallback(() => {
      const canSkip = canSkipIfGranted && isFirstVisit.current
      setCanAdvance(canSkip || !permissionStore.isGranted(permission))
      isFirstVisit.current = false
      return () => setCanAdvance(false)
    }, [canSkipIfGranted, permission, permissionStore])
  )

  useTimeout(onAdvance, ADVANCE_DELAY_MS, isAdvancing)

  return isAdvancing
}
