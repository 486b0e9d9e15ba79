import { useCallback, useSyncExternalStore } from "react"

import { useServices } from "@/services/useServices"

const UNIT_MS = { second: 1_000, minute: 60_000 }

/** Returns the device time, truncated to `unit`, and re-renders when that changes. */
export function useCurrentTime(unit: keyof typeof UNIT_MS): Date {
  const { clock, lock } = useServices()

  const subscribe = useCallback(
    (onChange: () => void) => {
      let timer: ReturnType<typeof setTimeout>
      function handleTick(): void {
        timer = setTimeout(handleTick, UNIT_MS.second - (clock.getTime() % UNIT_MS.second))
        onChange()
      }
      handleTick()
      // Timers stop while the screen is off, so the time is also read when it comes on.
      const removeListener = lock.addStatusListener(onChange)
      return () => {
        clearTimeout(timer)
        removeListener()
      }
    },
    [clock, lock]
  )

  const unitCount = useSyncExternalStore(subscribe, () =>
    Math.floor(clock.getTime() / UNIT_MS[unit])
  )
  return new Date(unitCount * UNIT_MS[unit])
}
