import { reaction } from "mobx"
import { getEnv, type Instance, types } from "mobx-state-tree"

import { findMaker, type Maker } from "@core/protection/makers"
import type { TimePinConfig } from "@core/timePin/timePin"
import type { UnlockMethod } from "@core/unlock/unlockMode"
import { SETUP_PERMISSIONS } from "@/services/permissions/PermissionService"

import type { Environment } from "./environment"
import type { LockDomain } from "./lock/lockDomain"

const ONBOARDING_STEPS = [
  ...SETUP_PERMISSIONS,
  "maker",
  "recoveryPin",
  "gesture",
  "enableLock",
  "trial",
] as const
export type OnboardingStep = (typeof ONBOARDING_STEPS)[number]

/** The period from enabling the lock until its first unlock. It ends with the process. */
type Trial = { previousLockId: number | null }

type Dependencies = Environment & LockDomain

/** Orders the steps of the first run. No position is stored: it follows from what is set up. */
const OnboardingModel = types
  .model("OnboardingStore")
  .volatile(() => ({
    /** It outlives a failed read of the system status, which would renumber the steps. */
    maker: undefined as Maker | undefined,
    trial: null as Trial | null,
    /** The lock whose unlock passed the trial. */
    passedLockId: undefined as number | undefined,
  }))
  .views((self) => {
    const { lockSettings, lockStore, permissionStore, protectionStore, recoveryPinStore } =
      getEnv<Dependencies>(self)

    function isStepPending(step: OnboardingStep): boolean {
      switch (step) {
        case "maker":
          return (self.maker?.steps ?? []).some(
            (id) => !protectionStore.confirmedSteps.includes(id)
          )
        case "recoveryPin":
          return !recoveryPinStore.isPinSet
        case "gesture":
        case "enableLock":
        case "trial":
          return true
        default:
          return !permissionStore.isGranted(step)
      }
    }

    return {
      get isComplete(): boolean {
        return lockSettings.value.isOnboardingComplete && self.trial === null
      },
      get steps(): OnboardingStep[] {
        return ONBOARDING_STEPS.filter((step) => step !== "maker" || self.maker)
      },
      /** The result of the lock test, once a lock of the trial has been released. */
      get trialResult(): "pending" | "passed" | "failed" {
        const lockTest = protectionStore.status?.lockTest
        const hasLocked = self.trial && self.trial.previousLockId !== lockStore.latestLockId
        if (!hasLocked || lockStore.isLocked || !lockTest) return "pending"
        return lockTest.isPassed ? "passed" : "failed"
      },
      /** True from the unlock that passed the trial until the next lock. */
      get hasJustPassedTrial(): boolean {
        return self.passedLockId === lockStore.latestLockId
      },
      /** Returns the first step after `step` that has something left to do. */
      findNextStep(step: OnboardingStep): OnboardingStep {
        const laterSteps = ONBOARDING_STEPS.slice(ONBOARDING_STEPS.indexOf(step) + 1)
        return laterSteps.find(isStepPending) ?? step
      },
    }
  })
  .actions((self) => {
    const { lockSettings, lockStore, timePinSettings } = getEnv<Dependencies>(self)
    return {
      setManufacturer(manufacturer: string | undefined): void {
        if (manufacturer !== undefined) self.maker = findMaker(manufacturer)
      },
      /**
       * Call it before enabling the lock. It stores onboarding as complete, so that `unlockMode`
       * also unlocks in the next process. It rejects when that cannot be stored.
       */
      async startTrial(unlockMode: UnlockMethod, timePinConfig: TimePinConfig): Promise<void> {
        self.trial = { previousLockId: lockStore.latestLockId }
        if (unlockMode === "timePin") await timePinSettings.saveValue({ config: timePinConfig })
        await lockSettings.saveValue({ unlockMode, isOnboardingComplete: true })
      },
      completeOnboarding(): void {
        if (self.trialResult === "passed") self.passedLockId = lockStore.latestLockId ?? undefined
        self.trial = null
        lockSettings.updateValue({ isOnboardingComplete: true })
      },
    }
  })
  .actions((self) => ({
    afterCreate(): void {
      const { protectionStore, unlockStore } = getEnv<Dependencies>(self)
      reaction(() => protectionStore.status?.manufacturer, self.setManufacturer)
      reaction(
        () => self.trialResult,
        (result) => result === "passed" && self.completeOnboarding()
      )
      // The navigator has the requested route only after onboarding.
      reaction(
        () => self.trial !== null && unlockStore.requestedRoute !== null,
        (isRouteRequested) => isRouteRequested && self.completeOnboarding()
      )
    },
  }))

export type OnboardingStore = Instance<typeof OnboardingModel>

export function createOnboardingStore(dependencies: Dependencies): OnboardingStore {
  return OnboardingModel.create({}, dependencies)
}
