import fc from "fast-check"

import { sumAttempts } from "@core/intruder/attemptCounts"
import { computeLockoutWarning } from "@core/unlock/lockout"
import { DEFAULT_INTRUDER_SETTINGS } from "@/models/intruder/intruderSettings"
import { SAMPLE_RECOVERY_PIN } from "@dev/samples/sampleOwner"

import { actionSequences, lockOptionSets } from "./unlockActions"
import { type Step, UnlockSimulation } from "./UnlockSimulation"

const LOCKOUTS_MS = [30_000, 60_000, 120_000, 240_000]
const TEST_TIMEOUT_MS = 300_000

jest.setTimeout(TEST_TIMEOUT_MS)

/** Runs 100 sequences from `seed`. A failure prints the shortest sequence that still fails. */
function checkSequences(seed: number, checkRun) {
  const property = fc.asyncProperty(
    actionSequences,
    lockOptionSets,
    async (actions, lockOptions) => {
      checkRun(await UnlockSimulation.runActions(actions, lockOptions))
    }
  )
  return fc.assert(property, { seed, numRuns: 100 })
}

function countFailures({ endedInput, isAccepted, expectedRelease, fallbackResult }: Step) {
  const isInputAccepted = isAccepted && expectedRelease === null
  return (
    Number(Boolean(endedInput?.isCompared) && !isInputAccepted) +
    Number(fallbackResult === "rejected")
  )
}

/** Returns 0 unless the step counted a tenth or later failure. */
function getNewLockoutMs({ previousFailedCount, failedCount }: Step) {
  if (failedCount <= previousFailedCount || failedCount < 10) return 0
  return LOCKOUTS_MS[failedCount - 10] ?? 300_000
}

function isCountReset({ isAccepted, fallbackResult }: Step) {
  return isAccepted || fallbackResult === "accepted"
}

it("unlocks only for a correct secret, an enabled fingerprint or a wake within the delay", () =>
  checkSequences(1, ({ steps }) => {
    const wrongUnlocks = steps.filter(
      (step) =>
        step.isAccepted &&
        !((step.endedInput?.isCorrect || step.expectedRelease) && step.isScreenOn)
    )

    expect(wrongUnlocks).toEqual([])
  }))

it("unlocks for every correct single-stroke gesture and time PIN outside a lockout", () =>
  checkSequences(6, ({ steps }) => {
    expect(steps.filter((step) => step.isUnlockDue && !step.isAccepted)).toEqual([])
  }))

it("unlocks for every valid fingerprint, unless the guess that it ends starts a lockout", () =>
  checkSequences(5, ({ steps }) => {
    const refusedSteps = steps.filter(
      (step) => step.expectedRelease === "fingerprint" && !step.isAccepted && !step.isLockedOut
    )

    expect(refusedSteps).toEqual([])
  }))

it("counts every compared attempt once", () =>
  checkSequences(2, ({ steps }) => {
    const miscountedSteps = steps.filter((step) => {
      const expectedCount = isCountReset(step) ? 0 : step.previousFailedCount + countFailures(step)
      return step.failedCount !== expectedCount
    })

    expect(miscountedSteps).toEqual([])
  }))

it("shortens no lockout", () =>
  checkSequences(3, ({ steps }) => {
    let lockoutEndMs = 0
    const openSteps = steps.filter((step) => {
      // A timeout counts its failure during a wait, so the wait's start is a lower bound.
      if (getNewLockoutMs(step) > 0) lockoutEndMs = step.startMs + getNewLockoutMs(step)
      return step.endMs < lockoutEndMs && !step.isLockedOut
    })

    expect(openSteps).toEqual([])
  }))

it("ends every lockout on time, counted from its failure or the latest reboot", () =>
  checkSequences(7, ({ steps }) => {
    let lockoutStartMs = 0
    let lockoutMs = 0
    const blockedSteps = steps.filter((step) => {
      if (getNewLockoutMs(step) > 0) lockoutMs = getNewLockoutMs(step)
      if (getNewLockoutMs(step) > 0 || step.action.type === "reboot") lockoutStartMs = step.endMs
      return step.isLockedOut && step.endMs >= lockoutStartMs + lockoutMs
    })

    expect(blockedSteps).toEqual([])
  }))

it("puts every failure of a run that reaches the threshold in one event", () =>
  checkSequences(4, ({ steps, app }) => {
    const runLengths = [0]
    for (const step of steps) {
      runLengths[runLengths.length - 1] += countFailures(step)
      if (isCountReset(step)) runLengths.push(0)
    }
    const expectedCount = runLengths
      .filter((length) => length >= DEFAULT_INTRUDER_SETTINGS.threshold)
      .reduce((total, length) => total + length, 0)

    const { events } = app.intruderLogStore
    const count = events.reduce((total, event) => total + sumAttempts(event.attemptCounts), 0)
    expect(count).toBe(expectedCount)
  }))

it("starts no lockout without a warning of its duration", () =>
  checkSequences(8, ({ steps }) => {
    const unannouncedSteps = steps.filter(
      (step) =>
        getNewLockoutMs(step) > 0 &&
        computeLockoutWarning(step.failedCount - 1)?.durationMs !== step.lockoutMs
    )

    expect(unannouncedSteps).toEqual([])
  }))

it("offers to record again exactly when the recovery PIN follows a failed gesture", async () => {
  let offerCount = 0

  await checkSequences(9, ({ steps }) => {
    let hasGestureFailed = false
    let isOfferExpected = false
    const wrongSteps = steps.filter((step) => {
      const { action, endedInput, isAccepted, isLocked, isScreenOn } = step
      const isRecoveryPinAccepted = isAccepted && endedInput?.digits === SAMPLE_RECOVERY_PIN
      const isInterrupted = !isScreenOn || ["restartProcess", "reboot"].includes(action.type)
      isOfferExpected ||= hasGestureFailed && isRecoveryPinAccepted && !step.expectedRelease
      hasGestureFailed ||= endedInput?.strokeNames.length > 0
      if (isLocked || isInterrupted) isOfferExpected = false
      if (isCountReset(step)) hasGestureFailed = false
      return step.isRerecordOffered !== isOfferExpected
    })
    offerCount += Number(steps.some((step) => step.isRerecordOffered))

    expect(wrongSteps).toEqual([])
  })

  expect(offerCount).toBeGreaterThan(0)
})
