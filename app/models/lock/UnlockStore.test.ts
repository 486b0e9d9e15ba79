import { updateDevice } from "@dev/device"
import { createDrawing } from "@dev/samples/drawings"
import { SAMPLE_RECOVERY_PIN } from "@dev/samples/sampleOwner"
import { captureLoggedErrors } from "@test/support/loggedErrors"
import { MINUTE_MS } from "@test/support/ownerState"
import {
  createPendingPromise,
  failAttempts,
  lockPhone,
  rebootDevice,
  restartStores,
  sendDrawing,
  sendPin,
  startStores,
  type TestApp,
} from "@test/support/stores"

import { VERIFICATION_TIMEOUT_MS } from "./UnlockStore"

it("reports each authentication with the id of its own lock", async () => {
  const app = await startStores()
  const reportAuthentication = jest.spyOn(app.services.lock, "reportAuthentication")

  await sendDrawing(app, createDrawing("Z"))
  await lockPhone(app)
  await sendDrawing(app, createDrawing("Z"))

  expect(reportAuthentication.mock.calls).toEqual([[1], [2]])
})

it("stays locked when the screen turns off before the authentication arrives", async () => {
  const app = await startStores()
  const { reportAuthentication } = app.services.lock
  jest.spyOn(app.services.lock, "reportAuthentication").mockImplementation((lockId) => {
    updateDevice(app.device, { isScreenOn: false })
    reportAuthentication(lockId)
  })

  await sendDrawing(app, createDrawing("Z"))

  expect(app.device).toMatchObject({ isScreenOn: false, isLocked: true })
  expect(app.unlockStore.phase).toBe("input")
})

it("counts a guess that was compared just before the process was killed", async () => {
  const app = await startStores({ shapes: ["Z", "X"] })
  await sendDrawing(app, createDrawing("O"))

  const { unlockStore } = await restartStores(app)

  expect(unlockStore.failedCount).toBe(1)
})

describe.each([
  ["rejects", () => Promise.reject(new Error("simulated failure"))],
  ["hangs", createPendingPromise],
])("a PIN verification that %s", (_name, simulateCall) => {
  async function submitRecoveryPin() {
    const loggedErrors = captureLoggedErrors()
    const app = await startStores()
    jest.spyOn(app.services.lock, "verifyRecoveryPin").mockImplementationOnce(simulateCall)
    await sendPin(app, "recovery", SAMPLE_RECOVERY_PIN)
    await jest.advanceTimersByTimeAsync(VERIFICATION_TIMEOUT_MS)
    return { app, loggedErrors }
  }

  it("does not unlock", async () => {
    const { app } = await submitRecoveryPin()

    expect(app.device.isLocked).toBe(true)
  })

  it("does not block the next attempt", async () => {
    const { app } = await submitRecoveryPin()

    await sendPin(app, "recovery", SAMPLE_RECOVERY_PIN)

    expect(app.device.isLocked).toBe(false)
  })

  it("is logged without the PIN", async () => {
    const { loggedErrors } = await submitRecoveryPin()

    expect(loggedErrors).toEqual([expect.not.stringContaining(SAMPLE_RECOVERY_PIN)])
  })
})

describe("a 30 s lockout that has run for 10 s", () => {
  async function startLockout() {
    const app = await startStores()
    await failAttempts(app, 10)
    await jest.advanceTimersByTimeAsync(10_000)
    return app
  }

  function moveClock(app: TestApp, clockOffsetMs: number) {
    app.updateDevice({ clockOffsetMs })
    return app
  }

  describe.each([
    ["nothing changes", (app) => app, 20_000],
    ["the clock moves forward a minute", (app) => moveClock(app, MINUTE_MS), 20_000],
    ["the clock moves back an hour", (app) => moveClock(app, -60 * MINUTE_MS), 20_000],
    ["the process restarts", restartStores, 20_000],
    ["the clock moves before a restart", (app) => restartStores(moveClock(app, MINUTE_MS)), 20_000],
    ["the phone reboots", rebootDevice, 30_000],
    ["the clock moves before a reboot", (app) => rebootDevice(moveClock(app, MINUTE_MS)), 30_000],
  ])("when %s", (_name, applyChange, remainingMs) => {
    it(`still blocks the correct gesture just before ${remainingMs} ms`, async () => {
      const app = await applyChange(await startLockout())
      await jest.advanceTimersByTimeAsync(remainingMs - 1)

      await sendDrawing(app, createDrawing("Z"))

      expect(app.device.isLocked).toBe(true)
    })

    it(`ends after ${remainingMs} ms`, async () => {
      const app = await applyChange(await startLockout())

      await jest.advanceTimersByTimeAsync(remainingMs)

      expect(app.unlockStore.lockout).toBeNull()
    })
  })
})
