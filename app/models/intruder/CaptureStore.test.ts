import { ALL_GRANTS, SAMPLE_RECOVERY_PIN } from "@dev/samples/sampleOwner"
import { captureLoggedErrors } from "@test/support/loggedErrors"
import { EMAIL_SETTINGS, MINUTE_MS } from "@test/support/ownerState"
import {
  failAttempts,
  flushPromises,
  lockPhone,
  restartStores,
  sendPin,
  startStores,
} from "@test/support/stores"

import { PHOTO_TIMEOUT_MS } from "./CameraStore"

const PHOTO_PATH = expect.stringMatching(/^\/photos\//)

it("logs nothing below the threshold", async () => {
  const app = await startStores()

  await failAttempts(app, 2)

  expect(app.intruderLogStore.events).toEqual([])
})

it("logs nothing while capture is off", async () => {
  const app = await startStores({ intruderSettings: { enabled: false } })

  await failAttempts(app, 3)

  expect(app.intruderLogStore.events).toEqual([])
})

it.each([
  [3, [PHOTO_PATH]],
  [5, [PHOTO_PATH]],
  [6, [PHOTO_PATH, PHOTO_PATH]],
])(
  "keeps %i failures in one event, with a photo for each threshold multiple",
  async (attempts, photoPaths) => {
    const app = await startStores()

    await failAttempts(app, attempts)

    expect(app.intruderLogStore.events).toMatchObject([{ attempts, photoPaths }])
  }
)

it("puts the failures after 5 minutes in a new event", async () => {
  const app = await startStores()
  await failAttempts(app, 4)
  await jest.advanceTimersByTimeAsync(5 * MINUTE_MS + 1)

  await failAttempts(app, 2)

  expect(app.intruderLogStore.events).toMatchObject([{ attempts: 2 }, { attempts: 4 }])
})

it("starts a new event after an unlock", async () => {
  const app = await startStores()
  await failAttempts(app, 3)
  await sendPin(app, "recovery", SAMPLE_RECOVERY_PIN)
  await lockPhone(app)

  await failAttempts(app, 3)

  expect(app.intruderLogStore.events).toMatchObject([{ attempts: 3 }, { attempts: 3 }])
})

it("continues an event after a restart", async () => {
  const app = await startStores()
  await failAttempts(app, 3)
  const restartedApp = await restartStores(app)

  await failAttempts(restartedApp, 1)

  expect(restartedApp.intruderLogStore.events).toMatchObject([{ attempts: 4 }])
})

it("does not start the camera before the event is stored", async () => {
  const app = await startStores({ behaviors: { storage: "hang" } })
  const capturePhoto = jest.spyOn(app.services.camera, "capturePhoto")

  await failAttempts(app, 3)

  expect(capturePhoto).not.toHaveBeenCalled()
})

it("unlocks while the camera hangs", async () => {
  const app = await startStores({ behaviors: { camera: "hang" } })
  await failAttempts(app, 3)

  await sendPin(app, "recovery", SAMPLE_RECOVERY_PIN)

  expect(app.device.isLocked).toBe(false)
})

describe.each([
  ["a missing permission", { grants: { ...ALL_GRANTS, camera: false } }, "noPermission"],
  ["a busy camera", { behaviors: { camera: "fail" } }, "cameraError"],
  ["a camera that hangs", { behaviors: { camera: "hang" } }, "cameraError"],
  ["a full disk", { behaviors: { files: "fail", storage: "fail" } }, "storageError"],
] as const)("with %s", (_name, deviceState, photoFailure) => {
  async function reachThreshold() {
    captureLoggedErrors()
    const app = await startStores({ ...deviceState, intruderSettings: EMAIL_SETTINGS })
    await failAttempts(app, 3)
    await jest.advanceTimersByTimeAsync(PHOTO_TIMEOUT_MS)
    return app
  }

  it("logs the event with the reason that it has no photo", async () => {
    const app = await reachThreshold()

    expect(app.intruderLogStore.events).toMatchObject([{ photoPaths: [], photoFailure }])
  })

  it("still sends the alert", async () => {
    const app = await reachThreshold()

    expect(app.device.outbox).toMatchObject([{ attachmentPath: null }])
  })
})

describe("a photo that arrives late", () => {
  it.each([
    [
      "its event was deleted",
      (app) => app.intruderLogStore.deleteEvents(app.intruderLogStore.events),
    ],
    ["the timeout", () => jest.advanceTimersByTimeAsync(PHOTO_TIMEOUT_MS)],
  ])("leaves no file after %s", async (_name, interruptCapture) => {
    const app = await startStores({ behaviors: { camera: "hang" } })
    await failAttempts(app, 3)
    await interruptCapture(app)

    app.updateDevice({ behaviors: {} })
    await flushPromises()

    expect(Object.keys(app.device.files)).toEqual([])
  })
})
