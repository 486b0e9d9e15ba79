import { useEffect } from "react"

import type { FingerprintAvailability } from "@core/unlock/lockOptions"
import { useRootStore } from "@/models/useRootStore"
import { useServices } from "@/services/useServices"

/** `availability` is null until it has been read. */
type SensorStatus = { availability: FingerprintAvailability | null; hasWorkingSensor: boolean }

/** Follows the fingerprints that the owner adds in Android's Settings. Call it from an observer. */
export function useFingerprintAvailability(): SensorStatus {
  const { lockOptionsStore } = useRootStore().lock
  const { protection } = useServices()
  const availability = lockOptionsStore.fingerprintAvailability

  useEffect(() => {
    void lockOptionsStore.refreshFingerprintAvailability()
    return protection.addChangeListener(lockOptionsStore.refreshFingerprintAvailability)
  }, [lockOptionsStore, protection])

  return {
    availability,
    hasWorkingSensor: availability === "available" || availability === "notEnrolled",
  }
}
