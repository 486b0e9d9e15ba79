import { useRef, useState } from "react"

type AsyncAction = () => Promise<void>

/** Returns `action`, changed to ignore calls while one is pending, and whether one is pending. */
export function useAsyncAction(action: AsyncAction): [runAction: AsyncAction, isPending: boolean] {
  const [isPending, setIsPending] = useState(false)
  // A second tap can arrive before the state above has rendered.
  const isPendingRef = useRef(false)

  async function runAction(): Promise<void> {
    if (isPendingRef.current) return
    isPendingRef.current = true
    setIsPending(true)
    try {
      await action()
    } finally {
      isPendingRef.current = false
      setIsPending(false)
    }
  }

  return [runAction, isPending]
}
