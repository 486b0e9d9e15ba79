import { pressPowerButton } from "@dev/device"
import { SAMPLE_RECOVERY_PIN } from "@dev/samples/sampleOwner"
import { captureLoggedErrors } from "@test/support/loggedErrors"
import { createOwnerState } from "@test/support/ownerState"
import {
  createPendingPromise,
  createTestApp,
  flushPromises,
  sendPin,
  startStores,
} from "@test/support/stores"

import { SOUND_LOAD_TIMEOUT_MS } from "./SoundStore"

it("plays the unlock and lock sounds once each over a cycle", async () => {
  const app = await startStores()

  await sendPin(app, "recovery", SAMPLE_RECOVERY_PIN)
  pressPowerButton(app.device)
  pressPowerButton(app.device)
  await flushPromises()

  expect(app.device.playedSounds).toEqual(["unlock_chime", "lock_click"])
})

it("plays nothing for an event with no sound", async () => {
  const app = await startStores()
  app.soundPickerStore.selectSound("error", null)

  await app.soundStore.playEventSound("error")

  expect(app.device.playedSounds).toEqual([])
})

it("stops a sound 5 s after the latest one started", async () => {
  const app = await startStores()
  const stopSound = jest.spyOn(app.services.soundPlayer, "stopSound").mockImplementation(Date.now)
  await app.soundStore.playEventSound("error")
  await jest.advanceTimersByTimeAsync(4_000)
  const startTime = Date.now()

  await app.soundStore.playEventSound("unlock")
  await jest.advanceTimersByTimeAsync(10_000)

  expect(stopSound.mock.results.map(({ value }) => value - startTime)).toEqual([5_000])
})

it("plays nothing before the appearance has loaded", async () => {
  const app = createTestApp(createOwnerState())

  await app.soundStore.playEventSound("error")

  expect(app.device.playedSounds).toEqual([])
})

describe.each([
  ["fails", () => Promise.reject(new Error("decoding failed"))],
  ["never calls back", createPendingPromise],
])("when the load of the chosen file %s", (_description, playSound) => {
  async function startWithBrokenFile() {
    captureLoggedErrors()
    const sounds = { lock: "lock_click", unlock: "/sounds/bell.mp3", error: null }
    const app = await startStores({ appearance: { sounds } })
    jest.spyOn(app.services.soundPlayer, "playSound").mockImplementationOnce(playSound)
    return app
  }

  it("plays the default", async () => {
    const app = await startWithBrokenFile()

    void app.soundStore.playEventSound("unlock")
    await jest.advanceTimersByTimeAsync(SOUND_LOAD_TIMEOUT_MS)

    expect(app.device.playedSounds).toEqual(["unlock_chime"])
  })

  it("does not interrupt a later sound with the default", async () => {
    const app = await startWithBrokenFile()

    void app.soundStore.playEventSound("unlock")
    void app.soundStore.playEventSound("lock")
    await jest.advanceTimersByTimeAsync(SOUND_LOAD_TIMEOUT_MS)

    expect(app.device.playedSounds).toEqual(["lock_click"])
  })
})
