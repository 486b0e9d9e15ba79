import { createDrawing } from "@dev/samples/drawings"
import { captureLoggedErrors } from "@test/support/loggedErrors"
import { createOwnerState, type OwnerOptions } from "@test/support/ownerState"
import { blockReads } from "@test/support/storageFaults"
import {
  createPendingPromise,
  createTestApp,
  failAttempts,
  lockPhone,
  sendDrawing,
  startLoading,
} from "@test/support/stores"

/** Starts the stores. Reads of the keys with `keyPrefix` complete only at `finishReading`. */
async function startWithPendingRead(keyPrefix: string, options?: OwnerOptions) {
  const app = createTestApp(createOwnerState(options))
  const finishReading = blockReads(app, keyPrefix)
  await startLoading(app)
  return { ...app, finishReading }
}

it.each(["intruderEvent/", "intruderSettings", "capture", "appearance"])(
  "dismisses the lock while the read of %s hangs",
  async (keyPrefix) => {
    const app = await startWithPendingRead(keyPrefix, { events: [{}] })

    await sendDrawing(app, createDrawing("Z"))

    expect(app.unlockStore.phase).toBe("dismissing")
  }
)

describe.each([
  ["rejects", () => Promise.reject(new Error("simulated failure"))],
  ["hangs", createPendingPromise],
])("a call that %s at the start", (_name, simulateCall) => {
  it.each([
    ["permissions", "getGrants"],
    ["permissions", "consumeRequestedPermission"],
    ["secretStore", "getSecret"],
    ["fileStore", "listFiles"],
    ["storage", "getAllKeys"],
    ["network", "isOnline"],
  ])("leaves the lock usable when it is %s.%s", async (serviceName, methodName) => {
    captureLoggedErrors()
    const app = createTestApp(createOwnerState())
    jest.spyOn(app.services[serviceName], methodName).mockImplementation(simulateCall)
    await startLoading(app)

    await sendDrawing(app, createDrawing("Z"))

    expect(app.device.isLocked).toBe(false)
  })
})

it("logs a permission that could not be read", async () => {
  const loggedErrors = captureLoggedErrors()
  const app = createTestApp(createOwnerState())
  jest.spyOn(app.services.permissions, "getGrants").mockRejectedValue(new Error("no Activity"))

  await app.rootStore.startup.loadStores()

  expect(loggedErrors).toContainEqual(expect.stringContaining("no Activity"))
})

it("adds an event that is created before the log has loaded to the stored ones", async () => {
  const app = await startWithPendingRead("intruderEvent/", { events: [{}] })
  await failAttempts(app, 3)

  await app.finishReading()

  expect(app.intruderLogStore.events).toHaveLength(2)
})

it("applies the stored threshold to failures made before it has loaded", async () => {
  const app = await startWithPendingRead("intruderSettings", { intruderSettings: { threshold: 1 } })
  await failAttempts(app, 1)

  await app.finishReading()

  expect(app.intruderLogStore.events).toHaveLength(1)
})

it("accepts input for a lock that engages while the first status is being read", async () => {
  const app = createTestApp(createOwnerState())
  const { clock, lock } = app.services
  app.updateDevice({ isLocked: false })
  const unlockedStatus = await lock.getLockStatus()
  jest.spyOn(lock, "getLockStatus").mockReturnValue(clock.waitFor(10).then(() => unlockedStatus))
  void app.rootStore.startup.loadStores()
  await lockPhone(app)
  await jest.advanceTimersByTimeAsync(10)

  await sendDrawing(app, createDrawing("Z"))

  expect(app.device.isLocked).toBe(false)
})
