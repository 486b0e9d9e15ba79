import { useCallback, useSyncExternalStore } from "react"
import { reaction } from "mobx"

import { useRootStore } from "@/models/useRootStore"
import { useServices } from "@/services/useServices"

const UNIT_MS = { second: 1_000, minute: 60_000 }

/**
 * Returns the device time, truncated to `unit`, and re-renders when that changes. It runs no timer
 * while the screen is off.
 */
export function useCurrentTime(unit: keyof typeof UNIT_MS): Date {
  const { clock } = useServices()
  const { lockStore } = useRootStore().lock

  const subscribe = useCallback(
    (onChange: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined
      function handleTick(): void {
        clearTimeout(timer)
        if (!lockStore.isScreenOn) return
        timer = setTimeout(handleTick, UNIT_MS.second - (clock.getTime() % UNIT_MS.second))
        onChange()
      }
      const dispose = reaction(() => lockStore.isScreenOn, handleTick, { fireImmediately: true })
      return () => {
        clearTimeout(timer)
        dispose()
      }
    },
    [clock, lockStore]
  )

  const unitCount = useSyncExternalStore(subscribe, () =>
    Math.floor(clock.getTime() / UNIT_MS[unit])
  )
  return new Date(unitCount * UNIT_MS[unit])
}
