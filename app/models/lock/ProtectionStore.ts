import { reaction } from "mobx"
import { getEnv, type Instance, types } from "mobx-state-tree"
import pLimit from "p-limit"

import {
  type Check,
  type CheckInput,
  type Confirmations,
  findProblems,
  runLockChecks,
  runRecommendedChecks,
  type SystemStatus,
} from "@core/protection/checks"
import { findMaker, isMakerStep, type MakerStep } from "@core/protection/makers"
import { applyTimeout } from "@/services/clock/applyTimeout"
import { createRequestTracker } from "@/utils/createRequestTracker"
import { logError } from "@/utils/logger"

import type { Environment } from "../environment"
import type { StoredValue } from "../persistence/StoredValue"
import type { LockSettings } from "./lockSettings"
import type { LockStore } from "./LockStore"
import type { PermissionStore } from "./PermissionStore"

export const STATUS_TIMEOUT_MS = 3_000

export type Verdict = "off" | "checking" | "needsAttention" | "protected"

type Dependencies = Environment & {
  lockSettings: StoredValue<LockSettings>
  lockStore: LockStore
  permissionStore: PermissionStore
}

/** Runs the checks of core/protection on what Android reports. */
const ProtectionModel = types
  .model("ProtectionStore")
  .volatile(() => ({
    loadStatus: "loading" as "loading" | "ready" | "failed",
    /** null unless the latest read succeeded, so that an old result is never shown as current. */
    status: null as SystemStatus | null,
  }))
  .views((self) => {
    const { lockSettings, lockStore, permissionStore } = getEnv<Dependencies>(self)

    function getCheckInput(): CheckInput {
      return {
        grants: self.status ? permissionStore.grants : null,
        status: self.status,
        confirmations: lockSettings.value.makerStepConfirmations,
      }
    }

    return {
      get lockChecks(): Check[] {
        return runLockChecks(getCheckInput())
      },
      get recommendedChecks(): Check[] {
        return runRecommendedChecks(getCheckInput())
      },
      get problems(): Check[] {
        return findProblems(this.lockChecks)
      },
      get verdict(): Verdict {
        if (!lockStore.isEnabled) return "off"
        if (self.loadStatus === "loading") return "checking"
        return this.problems.length > 0 ? "needsAttention" : "protected"
      },
      get makerName(): string | undefined {
        return findMaker(self.status?.manufacturer ?? "")?.name
      },
      /** Includes the confirmations that a system stop has invalidated. */
      get confirmations(): Confirmations {
        return lockSettings.value.makerStepConfirmations
      },
      get confirmedSteps(): MakerStep[] {
        return this.lockChecks
          .filter(({ result }) => result === "confirmed")
          .map(({ id }) => id)
          .filter(isMakerStep)
      },
    }
  })
  .actions((self) => ({
    setStatus(status: SystemStatus | null): void {
      self.status = status
      self.loadStatus = status ? "ready" : "failed"
    },
  }))
  .actions((self) => {
    const { clock, lockSettings, lockStore, permissionStore, protection } =
      getEnv<Dependencies>(self)
    const beginRead = createRequestTracker()
    const runExclusively = pLimit(1)

    async function readStatus(): Promise<SystemStatus | null> {
      try {
        const reads = Promise.all([protection.getSystemStatus(), permissionStore.refreshGrants()])
        const [status] = await applyTimeout(reads, STATUS_TIMEOUT_MS, clock)
        return status
      } catch (error) {
        logError("Reading the system status", error)
        return null
      }
    }

    /** It never rejects. */
    async function refreshStatus(): Promise<void> {
      const isLatest = beginRead()
      const status = await readStatus()
      if (isLatest()) self.setStatus(status)
    }

    /** The reads would compete with the lock screen at each wake. */
    function refreshUnlessLocked(): void {
      if (!lockStore.isLocked) void refreshStatus()
    }

    /** Keeps `status` current until the returned function is called. */
    function watchStatus(): () => void {
      const disposers = [
        reaction(() => lockStore.isLocked, refreshUnlessLocked, { fireImmediately: true }),
        protection.addChangeListener(refreshUnlessLocked),
      ]
      return () => disposers.forEach((dispose) => dispose())
    }

    /** Rejects, and changes nothing, when the confirmation cannot be stored. */
    function saveConfirmation(step: MakerStep, isConfirmed: boolean): Promise<void> {
      const lastSystemStopMs = self.status?.lastSystemStopMs ?? null
      const confirmation = isConfirmed ? { lastSystemStopMs } : null
      // All confirmations are one field, so overlapping saves would undo each other.
      return runExclusively(() => {
        const makerStepConfirmations = { ...self.confirmations, [step]: confirmation }
        return lockSettings.saveValue({ makerStepConfirmations })
      })
    }

    return { refreshStatus, watchStatus, saveConfirmation }
  })

export type ProtectionStore = Instance<typeof ProtectionModel>

export function createProtectionStore(dependencies: Dependencies): ProtectionStore {
  return ProtectionModel.create({}, dependencies)
}
