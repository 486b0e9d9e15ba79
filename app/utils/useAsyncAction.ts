import { useRef, useState } from "react"

/** Returns `action`, changed to ignore calls while one is pending, and whether one is pending. */
export function useAsyncAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => Promise<void>
): [runAction: (...parameters: Parameters) => Promise<void>, isPending: boolean] {
  const [isPending, setIsPending] = useState(false)
  // A second tap can arrive before the state above has rendered.
  const isPendingRef = useRef(false)

  async function runAction(...parameters: Parameters): Promise<void> {
    if (isPendingRef.current) return
    isPendingRef.current = true
    setIsPending(true)
    try {
      await action(...parameters)
    } finally {
      isPendingRef.current = false
      setIsPending(false)
    }
  }

  return [runAction, isPending]
}
