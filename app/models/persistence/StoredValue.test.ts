import { captureLoggedErrors } from "@test/support/loggedErrors"
import { restartStores, startStores } from "@test/support/stores"

const WRITE_DURATION_MS = 10

async function startWithSlowWrites() {
  const app = await startStores()
  const { clock, storage } = app.services
  const { setItem } = storage
  const writeSlowly = (key, json) => clock.waitFor(WRITE_DURATION_MS).then(() => setItem(key, json))
  const setItemSpy = jest.spyOn(storage, "setItem").mockImplementation(writeSlowly)
  return { ...app, setItemSpy, writeSlowly }
}

function finishWrites() {
  return jest.advanceTimersByTimeAsync(10 * WRITE_DURATION_MS)
}

it("stores both of two overlapping saves", async () => {
  const app = await startWithSlowWrites()

  void app.lockSettings.saveValue({ shuffleKeypad: true })
  void app.lockSettings.saveValue({ orientationLock: true })
  await finishWrites()

  const { lockSettings } = await restartStores(app)
  expect(lockSettings.value).toMatchObject({ shuffleKeypad: true, orientationLock: true })
})

it("keeps an update of a field that an earlier save is still writing", async () => {
  const app = await startWithSlowWrites()
  void app.lockSettings.saveValue({ unlockMode: "timePin" })
  await jest.advanceTimersByTimeAsync(1)

  app.lockSettings.updateValue({ unlockMode: "gesture" })
  await finishWrites()

  expect((await restartStores(app)).lockSettings.value.unlockMode).toBe("gesture")
})

describe("an update that is made during a save", () => {
  async function updateDuringSave(app, shuffleKeypad: boolean) {
    const saving = Promise.allSettled([app.lockSettings.saveValue({ shuffleKeypad })])
    await jest.advanceTimersByTimeAsync(1)
    app.lockSettings.updateValue({ orientationLock: true })
    await finishWrites()
    await saving
    return (await restartStores(app)).lockSettings.value
  }

  it.each([
    ["changes a field", true],
    ["changes nothing", false],
  ])("is stored when the save %s", async (_name, shuffleKeypad) => {
    const app = await startWithSlowWrites()

    const storedSettings = await updateDuringSave(app, shuffleKeypad)

    expect(storedSettings).toMatchObject({ shuffleKeypad, orientationLock: true })
  })

  it("is stored when the save fails", async () => {
    captureLoggedErrors()
    const app = await startWithSlowWrites()
    app.setItemSpy.mockImplementation(async (key, json) => {
      await app.writeSlowly(key, json)
      if (json.includes('"shuffleKeypad":true')) throw new Error("I/O error")
    })

    const storedSettings = await updateDuringSave(app, true)

    expect(storedSettings).toMatchObject({ shuffleKeypad: false, orientationLock: true })
  })
})
