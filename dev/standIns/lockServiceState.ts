import type { Deadline } from "@core/time/deadline"
import {
  DEFAULT_LOCK_OPTIONS,
  type FingerprintAvailability,
  type FingerprintResult,
  type LockOptions,
} from "@core/unlock/lockOptions"

export type LockServiceState = {
  lockOptions: LockOptions
  reportedFailedCount: number
  reportedLockout: Deadline | null
  fingerprintAvailability: FingerprintAvailability
  /** How Android's prompt ends. While it is "pending", the prompt stays open. */
  fingerprintResult: FingerprintResult | "pending"
}

export const FACTORY_LOCK_SERVICE_STATE: LockServiceState = {
  lockOptions: DEFAULT_LOCK_OPTIONS,
  reportedFailedCount: 0,
  reportedLockout: null,
  fingerprintAvailability: "available",
  fingerprintResult: "accepted",
}
