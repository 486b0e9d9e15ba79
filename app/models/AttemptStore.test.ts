import { SAMPLE_RECOVERY_PIN } from "@dev/samples/sampleOwner"
import { MINUTE_MS, START_TIME } from "@test/support/ownerState"
import { failAttempts, flushPromises, restartStores, startStores } from "@test/support/stores"

async function startLockout() {
  const app = await startStores()
  await failAttempts(app, 10)
  return app
}

it("accepts the recovery PIN after nine failures", async () => {
  const app = await startStores()
  await failAttempts(app, 9)

  expect(app.unlockStore.submitRecoveryPin(SAMPLE_RECOVERY_PIN)).toBe("accepted")
})

it("resets the count on success", async () => {
  const app = await startStores()
  await failAttempts(app, 2)

  app.unlockStore.submitRecoveryPin(SAMPLE_RECOVERY_PIN)

  expect(app.attemptStore.failedCount).toBe(0)
})

describe("a lockout", () => {
  it.each([
    [29_999, "ignored"],
    [30_000, "accepted"],
  ])("treats the recovery PIN after %i ms as %s", async (elapsedMs, expectedOutcome) => {
    const app = await startLockout()

    await jest.advanceTimersByTimeAsync(elapsedMs)

    expect(app.unlockStore.submitRecoveryPin(SAMPLE_RECOVERY_PIN)).toBe(expectedOutcome)
  })

  it("does not count the attempts made during it", async () => {
    const app = await startLockout()

    await failAttempts(app, 1)

    expect(app.attemptStore.failedCount).toBe(10)
  })

  it("doubles with the next failure", async () => {
    const app = await startLockout()
    await jest.advanceTimersByTimeAsync(30_000)

    await failAttempts(app, 1)

    expect(app.attemptStore.lockoutRemainingMs).toBe(60_000)
  })

  it("survives a restart", async () => {
    const app = await startLockout()
    await jest.advanceTimersByTimeAsync(10_000)

    const { attemptStore } = await restartStores(app)

    expect(attemptStore.lockoutRemainingMs).toBe(20_000)
  })

  it("ends on time when the clock is set back", async () => {
    const app = await startLockout()
    await jest.advanceTimersByTimeAsync(20_000)
    app.attemptStore.refreshLockout()

    app.updateDevice({ clockOffsetMs: -60 * MINUTE_MS })
    app.attemptStore.refreshLockout()
    await jest.advanceTimersByTimeAsync(10_000)

    expect(app.unlockStore.submitRecoveryPin(SAMPLE_RECOVERY_PIN)).toBe("accepted")
  })

  it("lasts at most its duration when the clock is set back before a restart", async () => {
    const app = await startLockout()

    const { attemptStore } = await restartStores(app, { clockOffsetMs: -60 * MINUTE_MS })

    expect(attemptStore.lockoutRemainingMs).toBe(30_000)
  })
})

describe("the native overlay's keypad", () => {
  const fallbackFailures = [3, 2, 1].map((ageMinutes) => START_TIME - ageMinutes * MINUTE_MS)

  it("has its failures counted once across restarts", async () => {
    const app = await startStores({ fallbackFailures })

    const { attemptStore } = await restartStores(app)

    expect(attemptStore.failedCount).toBe(3)
  })

  it("has its failures logged without a photo of whoever holds the phone later", async () => {
    const app = await startStores({ fallbackFailures })

    expect(app.intruderLogStore.events).toMatchObject([
      { method: "recovery", photoPaths: [], photoFailure: "fallback" },
    ])
  })

  it("resets the count when it unlocks", async () => {
    const app = await startStores({ fallbackFailures })

    app.updateDevice({ isLocked: false })
    await flushPromises()

    expect(app.attemptStore.failedCount).toBe(0)
  })
})
