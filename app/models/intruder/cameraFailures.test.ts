import { ALL_GRANTS, SAMPLE_RECOVERY_PIN } from "@dev/samples/sampleOwner"
import { captureLoggedErrors } from "@test/support/loggedErrors"
import { EMAIL_SETTINGS } from "@test/support/ownerState"
import {
  failAttempts,
  flushPromises,
  restartStores,
  sendPin,
  startStores,
} from "@test/support/stores"

import { PHOTO_TIMEOUT_MS } from "./CameraStore"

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
  ["a file system that hangs", { behaviors: { files: "hang" } }, "storageError"],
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

    expect(app.intruderLogStore.events).toMatchObject([{ photos: [], photoFailure }])
  })

  it("still sends the alert", async () => {
    const app = await reachThreshold()

    expect(app.device.outbox).toMatchObject([{ attachmentPath: null }])
  })
})

describe("a camera failure", () => {
  async function failCapture() {
    captureLoggedErrors()
    const app = await startStores({ behaviors: { camera: "fail" } })
    await failAttempts(app, 3)
    return restartStores(app)
  }

  it("is still known after a restart", async () => {
    expect((await failCapture()).cameraStore.lastFailure).toBe("cameraError")
  })

  it("is cleared by a test photo", async () => {
    const { cameraStore } = await failCapture()

    await cameraStore.captureTemporaryPhoto()

    expect(cameraStore.lastFailure).toBeNull()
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
    captureLoggedErrors()
    const app = await startStores({ behaviors: { camera: "hang" } })
    await failAttempts(app, 3)
    await interruptCapture(app)

    app.updateDevice({ behaviors: {} })
    await flushPromises()

    expect(Object.keys(app.device.files)).toEqual([])
  })
})
