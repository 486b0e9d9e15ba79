import { SAMPLE_RECOVERY_PIN } from "@dev/samples/sampleOwner"
import { captureLoggedErrors } from "@test/support/loggedErrors"
import { createOwnerState, EMAIL_SETTINGS, MINUTE_MS, START_TIME } from "@test/support/ownerState"
import { blockReads } from "@test/support/storageFaults"
import {
  createPendingPromise,
  createTestApp,
  failAttempts,
  lockPhone,
  restartStores,
  sendPin,
  startLoading,
  startStores,
  submitFallbackPin,
} from "@test/support/stores"

import { WRITE_TIMEOUT_MS } from "../persistence/StorageWriter"

function listCounts(app) {
  return app.intruderLogStore.events.map((event) => event.attemptCounts)
}

it("logs nothing while capture is off", async () => {
  const app = await startStores({ intruderSettings: { enabled: false } })

  await failAttempts(app, 3)

  expect(listCounts(app)).toEqual([])
})

it.each([
  [3, 1],
  [5, 1],
  [6, 2],
])("gives the event of %i failures %i photos", async (failureCount, photoCount) => {
  const app = await startStores()

  await failAttempts(app, failureCount)

  expect(app.intruderLogStore.latestEvent.photos).toHaveLength(photoCount)
})

it("stores the time of each photo", async () => {
  const app = await startStores()
  await failAttempts(app, 3)
  await jest.advanceTimersByTimeAsync(MINUTE_MS)

  await failAttempts(app, 3)

  expect(app.intruderLogStore.latestEvent.photos).toMatchObject([
    { takenAt: START_TIME },
    { takenAt: START_TIME + MINUTE_MS },
  ])
})

it("reports 5 attempts for three failures and two more after 6 minutes", async () => {
  const app = await startStores()
  await failAttempts(app, 3)
  await jest.advanceTimersByTimeAsync(6 * MINUTE_MS)
  await failAttempts(app, 2)

  await sendPin(app, "recovery", SAMPLE_RECOVERY_PIN)

  expect(app.noticeStore.notice.attemptCounts).toEqual({ gesture: 5 })
})

it("starts a new event after an unlock", async () => {
  const app = await startStores()
  await failAttempts(app, 3)
  await sendPin(app, "recovery", SAMPLE_RECOVERY_PIN)
  await lockPhone(app)

  await failAttempts(app, 3)

  expect(listCounts(app)).toEqual([{ gesture: 3 }, { gesture: 3 }])
})

it("counts a failure on the native keypad that precedes an unlock there", async () => {
  const app = await startStores()
  await failAttempts(app, 2)

  await submitFallbackPin(app, { isAccepted: false })
  await submitFallbackPin(app, { isAccepted: true })

  expect(listCounts(app)).toEqual([{ gesture: 2, recovery: 1 }])
})

it("starts a new event when the open one has been deleted", async () => {
  const app = await startStores()
  await failAttempts(app, 3)
  await app.intruderLogStore.deleteEvents(app.intruderLogStore.events)

  await failAttempts(app, 1)

  expect(listCounts(app)).toEqual([{ gesture: 1 }])
})

describe("after a restart", () => {
  it("keeps the methods of the failures below the threshold", async () => {
    const app = await startStores()
    await failAttempts(app, 2)
    const restartedApp = await restartStores(app)

    await sendPin(restartedApp, "recovery", "0000")

    expect(listCounts(restartedApp)).toEqual([{ gesture: 2, recovery: 1 }])
  })

  it.each([
    [4, [{ gesture: 6 }]],
    [6, [{ gesture: 3 }, { gesture: 3 }]],
  ])("measures %i minutes from the event's start", async (minuteCount, expectedCounts) => {
    const app = await startStores()
    await failAttempts(app, 3)
    await jest.advanceTimersByTimeAsync(minuteCount * MINUTE_MS)
    const restartedApp = await restartStores(app)

    await failAttempts(restartedApp, 3)

    expect(listCounts(restartedApp)).toEqual(expectedCounts)
  })
})

describe("storage that hangs", () => {
  it.each([
    [999, 0],
    [1_000, 1],
  ])("after %i ms, has started %i captures", async (elapsedMs, callCount) => {
    const app = await startStores({ behaviors: { storage: "hang" } })
    const capturePhoto = jest.spyOn(app.services.camera, "capturePhoto")
    await failAttempts(app, 3)

    await jest.advanceTimersByTimeAsync(elapsedMs)

    expect(capturePhoto).toHaveBeenCalledTimes(callCount)
  })

  it.each(["capture", "intruderEvent/", "intruderNotice"])(
    "sends a photo while the read of %s is pending",
    async (keyPrefix) => {
      const app = createTestApp(
        createOwnerState({ events: [{}], intruderSettings: EMAIL_SETTINGS })
      )
      blockReads(app, keyPrefix)
      await startLoading(app)

      await failAttempts(app, 3)
      await jest.advanceTimersByTimeAsync(1_000)

      expect(app.device.outbox).toMatchObject([{ attachmentPath: expect.any(String) }])
    }
  )

  describe("in one write, during ten failures", () => {
    async function failTenTimes() {
      captureLoggedErrors()
      const app = await startStores({ intruderSettings: EMAIL_SETTINGS })
      const { setItem } = app.services.storage
      app.services.storage.setItem = (key, value) =>
        key.startsWith("intruderEvent/") ? createPendingPromise() : setItem(key, value)
      await failAttempts(app, 10)
      await jest.advanceTimersByTimeAsync(5 * WRITE_TIMEOUT_MS)
      return app
    }

    it("takes the photos", async () => {
      expect((await failTenTimes()).intruderLogStore.latestEvent.photos).toHaveLength(3)
    })

    it("sends the alerts", async () => {
      expect((await failTenTimes()).device.outbox).toHaveLength(3)
    })

    it("warns the owner", async () => {
      expect((await failTenTimes()).storageStatusStore.hasUnsavedChanges).toBe(true)
    })
  })
})
