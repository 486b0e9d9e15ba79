import { getEnv, type Instance, types } from "mobx-state-tree"
import pLimit from "p-limit"

import type { FingerprintAvailability, LockOptions } from "@core/unlock/lockOptions"
import { logError } from "@/utils/logger"

import type { Environment } from "../environment"

/** Mirrors the options that Kotlin stores. */
const LockOptionsModel = types
  .model("LockOptionsStore")
  .volatile(() => ({
    /** null until read, because the defaults could hide an option that is on. */
    options: null as LockOptions | null,
    hasLoadFailed: false,
    /** null until read. */
    fingerprintAvailability: null as FingerprintAvailability | null,
  }))
  .views((self) => ({
    get isFingerprintEnabled(): boolean {
      return self.options?.isFingerprintEnabled ?? false
    },
  }))
  .actions((self) => ({
    setOptions(options: LockOptions | null): void {
      self.options = options
      self.hasLoadFailed = options === null
    },
    setFingerprintAvailability(availability: FingerprintAvailability): void {
      self.fingerprintAvailability = availability
    },
  }))
  .actions((self) => {
    const { lock } = getEnv<Environment>(self)
    const runExclusively = pLimit(1)

    /** It never rejects. */
    async function loadOptions(): Promise<void> {
      try {
        self.setOptions(await lock.getLockOptions())
      } catch (error) {
        logError("Reading the lock options", error)
        self.setOptions(null)
      }
    }

    /** Applies `changes` once they are stored. Otherwise it rejects and changes nothing. */
    function saveOptions(changes: Partial<LockOptions>): Promise<void> {
      // Kotlin replaces all options at once, so overlapping saves would undo each other.
      return runExclusively(async () => {
        const options = { ...(await lock.getLockOptions()), ...changes }
        await lock.setLockOptions(options)
        self.setOptions(options)
      })
    }

    /** It never rejects. */
    async function refreshFingerprintAvailability(): Promise<void> {
      try {
        self.setFingerprintAvailability(await lock.getFingerprintAvailability())
      } catch (error) {
        logError("Reading the fingerprint availability", error)
        self.setFingerprintAvailability("unavailable")
      }
    }

    return { loadOptions, saveOptions, refreshFingerprintAvailability }
  })

export type LockOptionsStore = Instance<typeof LockOptionsModel>

export function createLockOptionsStore(environment: Environment): LockOptionsStore {
  return LockOptionsModel.create({}, environment)
}
