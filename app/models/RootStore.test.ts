import { SAMPLE_RECOVERY_PIN } from "@dev/samples/sampleOwner"
import { createOwnerState } from "@test/support/ownerState"
import { createTestApp, failAttempts, flushPromises } from "@test/support/stores"

/** Starts the stores with an intruder log that loads only when `finishLoading` is called. */
async function startWithPendingLog() {
  const app = createTestApp(createOwnerState({ events: [{ attempts: 4, seen: false }] }))
  const { getMany } = app.services.storage
  let resolveLog
  const logRead = new Promise((resolve) => (resolveLog = resolve))
  jest.spyOn(app.services.storage, "getMany").mockImplementation(async (keys) => {
    if (keys[0].startsWith("intruderEvent/")) await logRead
    return getMany(keys)
  })
  void app.rootStore.loadStores()
  await flushPromises()

  async function finishLoading() {
    resolveLog()
    await flushPromises()
  }
  return { ...app, finishLoading }
}

describe("before the intruder log has loaded", () => {
  it("unlocks", async () => {
    const app = await startWithPendingLog()

    app.unlockStore.submitRecoveryPin(SAMPLE_RECOVERY_PIN)

    expect(app.device.isLocked).toBe(false)
  })

  it("defers the notice instead of losing it", async () => {
    const app = await startWithPendingLog()
    app.unlockStore.submitRecoveryPin(SAMPLE_RECOVERY_PIN)

    await app.finishLoading()

    expect(app.unlockStore.phase).toMatchObject({ name: "notice", notice: { attemptCount: 4 } })
  })

  it("withholds a deferred notice once the phone has locked again", async () => {
    const app = await startWithPendingLog()
    app.unlockStore.submitRecoveryPin(SAMPLE_RECOVERY_PIN)
    app.services.lock.requestLock()

    await app.finishLoading()

    expect(app.unlockStore.phase).toEqual({ name: "input" })
  })

  it("adds a new event beside the stored ones", async () => {
    const app = await startWithPendingLog()
    await failAttempts(app, 3)

    await app.finishLoading()

    expect(app.intruderLogStore.events).toMatchObject([{ attempts: 3 }, { attempts: 4 }])
  })
})
