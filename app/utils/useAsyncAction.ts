import { useRef, useState } from "react"

export type AsyncAction<Arguments extends unknown[]> = (...values: Arguments) => Promise<void>

/** Returns `action`, changed to ignore calls while one is pending, and whether one is pending. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: AsyncAction<Arguments>
): [runAction: AsyncAction<Arguments>, isPending: boolean] {
  const [isPending, setIsPending] = useState(false)
  // A second tap can arrive before the state above has rendered.
  const isPendingRef = useRef(false)

  async function runAction(...values: Arguments): Promise<void> {
    if (isPendingRef.current) return
    isPendingRef.current = true
    setIsPending(true)
    try {
      await action(...values)
    } finally {
      isPendingRef.current = false
      setIsPending(false)
    }
  }

  return [runAction, isPending]
}
