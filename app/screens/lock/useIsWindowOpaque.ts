import { useEffect, useState } from "react"

import { useServices } from "@/services/useServices"
import { logRejection } from "@/utils/logger"

/** Whether Android has kept the lock's window opaque after the authentication. */
export function useIsWindowOpaque(isAuthenticated: boolean): boolean {
  const { lock } = useServices()
  const [isOpaque, setIsOpaque] = useState(false)

  useEffect(() => {
    if (!isAuthenticated) return
    const update = lock.isLockTranslucent().then((isTranslucent) => setIsOpaque(!isTranslucent))
    void logRejection("Reading the lock's translucency", update)
  }, [isAuthenticated, lock])

  return isOpaque
}
