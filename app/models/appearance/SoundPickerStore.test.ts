import { captureLoggedErrors } from "@test/support/loggedErrors"
import { mockAudioFile } from "@test/support/sounds"
import {
  createPendingPromise,
  flushPromises,
  restartStores,
  startStores,
} from "@test/support/stores"

import { SOUND_LOAD_TIMEOUT_MS } from "./SoundStore"

function importFile(app, file?) {
  mockAudioFile(app, file)
  void app.soundPickerStore.importSoundFile("unlock")
  return flushPromises()
}

it.each([
  [20_000_000, null],
  [20_000_001, "tooLarge"],
])("gives a file of %i bytes the error %s", async (sizeBytes, expectedError) => {
  const app = await startStores()

  await importFile(app, { sizeBytes })

  expect(app.soundPickerStore.error).toBe(expectedError)
})

it("opens the picker once for a double tap", async () => {
  const app = await startStores()

  await Promise.all([importFile(app), importFile(app)])

  expect(app.services.pickers.pickAudio).toHaveBeenCalledTimes(1)
})

describe.each([
  ["fails", () => Promise.reject(new Error("decoding failed"))],
  ["never calls back", createPendingPromise],
])("a file whose load %s", (_description, playSound) => {
  async function importUnplayableFile() {
    captureLoggedErrors()
    const app = await startStores()
    jest.spyOn(app.services.soundPlayer, "playSound").mockImplementation(playSound)
    await importFile(app)
    await jest.advanceTimersByTimeAsync(SOUND_LOAD_TIMEOUT_MS)
    return app
  }

  it("is refused", async () => {
    expect((await importUnplayableFile()).soundPickerStore.error).toBe("unplayable")
  })

  it("leaves no copy", async () => {
    expect((await importUnplayableFile()).device.files).toEqual({})
  })
})

it("reports a copy that fails", async () => {
  captureLoggedErrors()
  const app = await startStores({ behaviors: { files: "fail" } })

  await importFile(app)

  expect(app.soundPickerStore.error).toBe("copyFailed")
})

it("removes the file that an import replaces", async () => {
  const app = await startStores()
  await importFile(app)

  await importFile(app)

  expect(Object.keys(app.device.files)).toEqual([app.appearanceSettings.value.sounds.unlock])
})

it("leaves no file after a kill during an import", async () => {
  const app = await startStores()
  jest.spyOn(app.services.soundPlayer, "playSound").mockImplementation(createPendingPromise)
  await importFile(app)

  const { device } = await restartStores(app)

  expect(device.files).toEqual({})
})

describe("a slow import", () => {
  async function finishImportAfter(chooseSound, behavior = "succeed") {
    const app = await startStores({ behaviors: { files: "hang" } })
    await importFile(app)
    await chooseSound(app)
    app.updateDevice({ behaviors: { files: behavior } })
    await flushPromises()
    return app
  }

  function chooseBubble(app) {
    app.soundPickerStore.selectSound("unlock", "unlock_bubble")
  }

  it("does not replace a later choice", async () => {
    const app = await finishImportAfter(chooseBubble)

    expect(app.appearanceSettings.value.sounds.unlock).toBe("unlock_bubble")
  })

  it("does not replace a later import", async () => {
    const app = await finishImportAfter((app) => importFile(app, { name: "gong.mp3" }))

    expect(app.appearanceSettings.value.soundFiles.unlock.name).toBe("gong.mp3")
  })

  it("does not play after a later choice", async () => {
    const app = await finishImportAfter(chooseBubble)

    expect(app.device.playedSounds).toEqual(["unlock_bubble"])
  })

  it("leaves no file after a later choice", async () => {
    const app = await finishImportAfter(chooseBubble)

    expect(app.device.files).toEqual({})
  })

  it("shows no error when it fails after a later choice", async () => {
    captureLoggedErrors()

    const app = await finishImportAfter(chooseBubble, "fail")

    expect(app.soundPickerStore.error).toBeNull()
  })
})

describe("removeSoundFile", () => {
  it("removes the copy", async () => {
    const app = await startStores()
    await importFile(app)

    app.soundPickerStore.removeSoundFile("unlock")
    await flushPromises()

    expect(app.device.files).toEqual({})
  })

  it("keeps another chosen sound", async () => {
    const app = await startStores()
    await importFile(app)
    app.soundPickerStore.selectSound("unlock", null)

    app.soundPickerStore.removeSoundFile("unlock")

    expect(app.appearanceSettings.value.sounds.unlock).toBeNull()
  })
})
