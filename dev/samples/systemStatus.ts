import type { SystemStatus } from "@core/protection/checks"

export const FACTORY_SYSTEM_STATUS: SystemStatus = {
  manufacturer: "Google",
  isServiceBound: true,
  lockTest: null,
  battery: "optimized",
  isDeviceSecure: true,
  lastSystemStopMs: null,
}

/** Returns the status of a phone that passes every check. */
export function createProtectedStatus(lockTestMs: number): SystemStatus {
  const lockTest = { isPassed: true, finishedAtMs: lockTestMs }
  return { ...FACTORY_SYSTEM_STATUS, lockTest, battery: "unrestricted" }
}
