import { pressPowerButton } from "@dev/device"
import { SAMPLE_RECOVERY_PIN } from "@dev/samples/sampleOwner"
import { createFile } from "@dev/standIns/fileStore"
import { flushPromises, sendPin, startStores, type TestApp } from "@test/support/stores"

function importFile(app: TestApp, sizeBytes = 1_000) {
  const copyToCache = async () => createFile(app.device, "audio")
  jest
    .spyOn(app.services.pickers, "pickAudio")
    .mockResolvedValue({ name: "bell.mp3", sizeBytes, copyToCache })
  return app.soundStore.importSoundFile("unlock")
}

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
  app.soundStore.selectSound("error", null)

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

it("plays the default when the chosen file has become unreadable", async () => {
  const app = await startStores()
  await importFile(app)
  jest
    .spyOn(app.services.soundPlayer, "playSound")
    .mockRejectedValueOnce(new Error("decoding failed"))

  await app.soundStore.playEventSound("unlock")

  expect(app.device.playedSounds.at(-1)).toBe("unlock_chime")
})

describe("importSoundFile", () => {
  it.each([
    [20_000_000, "imported"],
    [20_000_001, "tooLarge"],
  ])("reports a file of %i bytes as %s", async (sizeBytes, expectedResult) => {
    expect(await importFile(await startStores(), sizeBytes)).toBe(expectedResult)
  })

  it("keeps no copy of a file that cannot be played", async () => {
    const app = await startStores()
    jest
      .spyOn(app.services.soundPlayer, "playSound")
      .mockRejectedValue(new Error("decoding failed"))

    await importFile(app)

    expect(Object.keys(app.device.files)).toEqual([])
  })

  it("reports a copy that fails", async () => {
    expect(await importFile(await startStores({ behaviors: { files: "fail" } }))).toBe("copyFailed")
  })

  it("removes the file that it replaces", async () => {
    const app = await startStores()
    await importFile(app)

    await importFile(app)

    expect(Object.keys(app.device.files)).toEqual([app.appearanceSettings.value.sounds.unlock])
  })
})
