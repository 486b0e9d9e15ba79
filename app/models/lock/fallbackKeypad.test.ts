import { captureLoggedErrors } from "@test/support/loggedErrors"
import { createOwnerState, START_TIME } from "@test/support/ownerState"
import {
  createPendingPromise,
  createTestApp,
  failAttempts,
  loadTestApp,
  lockPhone,
  restartStores,
  startStores,
  submitFallbackPin,
} from "@test/support/stores"

/** Attempts that the fallback keypad stored while JavaScript was not running. */
function createAttempts(...results: ("accepted" | "rejected")[]) {
  return results.map((result, index) => ({
    id: `attempt-${index}`,
    isAccepted: result === "accepted",
    epochMs: START_TIME,
    bootCount: 1,
    elapsedMs: 0,
  }))
}

it.each([
  [["accepted"], 0],
  [["rejected"], 10],
  [["rejected", "accepted"], 0],
  [["accepted", "rejected"], 1],
] as const)("replays %j after nine failures to a count of %i", async (results, expectedCount) => {
  const fallbackAttempts = createAttempts(...results)

  const { unlockStore } = await startStores({ attempts: { failedCount: 9 }, fallbackAttempts })

  expect(unlockStore.failedCount).toBe(expectedCount)
})

it("logs one event for failures on both keypads that end in a fallback unlock", async () => {
  const app = await startStores()
  await failAttempts(app, 2)

  void submitFallbackPin(app, { isAccepted: false })
  await submitFallbackPin(app, { isAccepted: true })

  expect(app.intruderLogStore.events).toHaveLength(1)
})

it("discards the owner's wrong drawings at a fallback unlock", async () => {
  const app = await startStores()
  await failAttempts(app, 2)

  await submitFallbackPin(app, { isAccepted: true })

  expect(app.device.storage.capture).not.toContain('"x"')
})

it("takes no photo of whoever holds the phone at the replay", async () => {
  const fallbackAttempts = createAttempts("rejected", "rejected", "rejected")

  const app = await startStores({ fallbackAttempts })

  expect(app.intruderLogStore.events).toMatchObject([{ photoFailure: "fallback" }])
})

it("removes the attempts once their count is stored", async () => {
  const app = await startStores({ fallbackAttempts: createAttempts("rejected") })

  expect(app.device.fallbackAttempts).toHaveLength(0)
})

it("counts an attempt once when the process is killed before its removal", async () => {
  const app = await startStores()
  jest.spyOn(app.services.lock, "removeFallbackAttempts").mockImplementation(createPendingPromise)
  await submitFallbackPin(app, { isAccepted: false })

  const { unlockStore } = await restartStores(app)

  expect(unlockStore.failedCount).toBe(1)
})

it("counts an attempt once when its count could not be stored", async () => {
  captureLoggedErrors()
  const app = await startStores({ behaviors: { storage: "fail" } })
  await submitFallbackPin(app, { isAccepted: false })

  const { unlockStore } = await restartStores(app)

  expect(unlockStore.failedCount).toBe(1)
})

it("replays an attempt that is added during the first read", async () => {
  const app = createTestApp(createOwnerState({ attempts: { failedCount: 9 } }))
  jest.spyOn(app.services.lock, "getAttemptLog").mockImplementationOnce(async () => {
    app.updateDevice({ fallbackAttempts: createAttempts("rejected") })
    return { failedCount: 9, lockoutRemainingMs: 0, fallbackAttempts: [] }
  })

  await loadTestApp(app)

  expect(app.unlockStore.failedCount).toBe(10)
})

it("keeps the failures that follow a success whose first replay failed", async () => {
  captureLoggedErrors()
  const app = await startStores()
  const readSpy = jest.spyOn(app.services.lock, "getAttemptLog")
  readSpy.mockRejectedValue(new Error("simulated failure"))
  await submitFallbackPin(app, { isAccepted: true })
  readSpy.mockRestore()
  await lockPhone(app)
  await failAttempts(app, 10)

  const { unlockStore } = await restartStores(app)

  expect(unlockStore.failedCount).toBe(10)
})

it("reports a new lockout to the fallback keypad", async () => {
  const app = await startStores({ attempts: { failedCount: 9 } })
  const reportFailedCount = jest.spyOn(app.services.lock, "reportFailedCount")

  await failAttempts(app, 1)

  expect(reportFailedCount).toHaveBeenLastCalledWith(10, 30_000)
})

it("counts an attempt once when Kotlin's count includes it", async () => {
  const fallbackAttempts = createAttempts("rejected")

  const app = await startStores({
    attempts: { failedCount: 4 },
    reportedFailedCount: 5,
    fallbackAttempts,
  })

  expect(app.unlockStore.failedCount).toBe(5)
})

describe("a restart after failures that could not be stored", () => {
  async function failAndRestart() {
    captureLoggedErrors()
    const app = await startStores({ behaviors: { storage: "fail" } })
    await failAttempts(app, 10)
    await jest.advanceTimersByTimeAsync(10_000)
    return restartStores(app)
  }

  it("takes the count from Kotlin", async () => {
    const { unlockStore } = await failAndRestart()

    expect(unlockStore.failedCount).toBe(10)
  })

  it("takes the rest of the lockout from Kotlin", async () => {
    const { unlockStore } = await failAndRestart()

    expect(unlockStore.lockout).toMatchObject({ durationMs: 20_000 })
  })
})
