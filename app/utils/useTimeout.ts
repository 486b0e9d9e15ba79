import { useEffect, useEffectEvent } from "react"

/** Calls `onTimeout` once `isActive` has been true for `delayMs` without interruption. */
export function useTimeout(onTimeout: () => void, delayMs: number, isActive: boolean): void {
  const handleTimeout = useEffectEvent(onTimeout)

  useEffect(() => {
    if (!isActive) return undefined
    const timerId = setTimeout(() => handleTimeout(), delayMs)
    return () => clearTimeout(timerId)
  }, [delayMs, isActive])
}
