import { SAMPLE_POSITION } from "@dev/samples/position"
import { ALL_GRANTS, SAMPLE_RECOVERY_PIN } from "@dev/samples/sampleOwner"
import { captureLoggedErrors } from "@test/support/loggedErrors"
import { EMAIL_SETTINGS } from "@test/support/ownerState"
import { createPendingPromise, failAttempts, sendPin, startStores } from "@test/support/stores"

function startWithLocation(deviceState = {}) {
  const intruderSettings = { ...EMAIL_SETTINGS, locationEnabled: true }
  return startStores({ intruderSettings, ...deviceState })
}

/** The coarse fix arrives at once, and the fine one after 20 s. */
async function startWithSlowFineLocation() {
  const app = await startWithLocation()
  jest.spyOn(app.services.location, "requestLocation").mockImplementation(async (accuracy) => {
    if (accuracy === "fine") await app.services.clock.waitFor(20_000)
    const accuracyM = accuracy === "fine" ? 5 : 900
    return { kind: "found", ...SAMPLE_POSITION, accuracyM, locatedAt: Date.now() }
  })
  return app
}

it("requests no location by default", async () => {
  const app = await startStores()
  const requestLocation = jest.spyOn(app.services.location, "requestLocation")

  await failAttempts(app, 3)

  expect(requestLocation).not.toHaveBeenCalled()
})

it("adds the position to the event", async () => {
  const app = await startWithLocation()

  await failAttempts(app, 3)

  expect(app.intruderLogStore.latestEvent.location).toMatchObject(SAMPLE_POSITION)
})

it.each([
  ["noPermission", { grants: { ...ALL_GRANTS, location: false } }],
  ["turnedOff", { behaviors: { location: "fail" } }],
  ["timeout", { behaviors: { location: "hang" } }],
])("stores the reason %s", async (reason, deviceState) => {
  const app = await startWithLocation(deviceState)

  await failAttempts(app, 3)
  await jest.advanceTimersByTimeAsync(60_000)

  expect(app.intruderLogStore.latestEvent.location).toEqual({ kind: "missing", reason })
})

describe("while the location hangs", () => {
  async function reachThreshold() {
    captureLoggedErrors()
    const app = await startWithLocation()
    jest.spyOn(app.services.location, "requestLocation").mockImplementation(createPendingPromise)
    await failAttempts(app, 3)
    return app
  }

  it.each([
    [9_999, 0],
    [10_000, 1],
  ])("after %i ms, has sent %i alerts", async (elapsedMs, alertCount) => {
    const app = await reachThreshold()

    await jest.advanceTimersByTimeAsync(elapsedMs)

    expect(app.device.outbox).toHaveLength(alertCount)
  })

  it("takes the photo at once", async () => {
    expect((await reachThreshold()).intruderLogStore.latestEvent.photos).toHaveLength(1)
  })

  it("unlocks at once", async () => {
    const app = await reachThreshold()

    await sendPin(app, "recovery", SAMPLE_RECOVERY_PIN)

    expect(app.device.isLocked).toBe(false)
  })
})

it.each([
  [10_000, 900],
  [20_000, 5],
])("after %i ms, has stored a fix that is accurate to %i m", async (elapsedMs, accuracyM) => {
  const app = await startWithSlowFineLocation()

  await failAttempts(app, 3)
  await jest.advanceTimersByTimeAsync(elapsedMs)

  expect(app.intruderLogStore.latestEvent.location).toMatchObject({ accuracyM })
})

it("does not interrupt a pending request at the next capture", async () => {
  const app = await startWithSlowFineLocation()

  await failAttempts(app, 6)

  const accuracies = app.services.location.requestLocation.mock.calls.map(([accuracy]) => accuracy)
  expect(accuracies).toEqual(["coarse", "fine"])
})
