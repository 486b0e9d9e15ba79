import { useCallback, useEffect, useEffectEvent, useRef, useState } from "react"
import { useFocusEffect } from "@react-navigation/native"

import { useRootStore } from "@/models/useRootStore"
import type { Permission } from "@/services/permissions/PermissionService"

/** Long enough to read the grant status. */
export const ADVANCE_DELAY_MS = 900

/**
 * Calls `onAdvance` shortly after `permission` is granted, and returns whether that call is due.
 * A step that is already granted when Back returns to it stays. Call it from an observer.
 */
export function useAdvanceOnGrant(permission: Permission, onAdvance: () => void): boolean {
  const { permissionStore } = useRootStore().lock
  const [canAdvance, setCanAdvance] = useState(true)
  const isFirstVisit = useRef(true)
  const isAdvancing = canAdvance && permissionStore.isGranted(permission)
  const handleTimeout = useEffectEvent(onAdvance)

  useFocusEffect(
    useCallback(() => {
      setCanAdvance(isFirstVisit.current || !permissionStore.isGranted(permission))
      isFirstVisit.current = false
      return () => setCanAdvance(false)
    }, [permission, permissionStore])
  )

  useEffect(() => {
    if (!isAdvancing) return
    const timer = setTimeout(() => handleTimeout(), ADVANCE_DELAY_MS)
    return () => clearTimeout(timer)
  }, [isAdvancing])

  return isAdvancing
}
