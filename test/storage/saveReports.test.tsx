import { screen } from "@testing-library/react-native"

import { WRITE_TIMEOUT_MS } from "@/models/persistence/StorageWriter"

import {
  advanceTime,
  changeDevice,
  pressButtons,
  pressControl,
  recordSamples,
} from "../support/input"
import { captureLoggedErrors } from "../support/loggedErrors"
import { renderHome } from "../support/renderApp"

async function saveGesture() {
  await pressButtons(/^Gestures/, "Add gesture")
  await recordSamples("O", "O", "O")
  await pressButtons("Save")
}

async function saveTimePin() {
  await pressControl("radio", "Time PIN")
  await pressButtons("Save")
}

it("hides the error of a failed save during the next save", async () => {
  captureLoggedErrors()
  const app = await renderHome({ behaviors: { storage: "fail" } })
  await saveTimePin()
  await changeDevice(app, { behaviors: { storage: "hang" } })

  await pressButtons("Save")

  expect(screen.queryByText(/^That change couldn’t be saved/)).toBeNull()
})

describe.each([
  ["Gesture saved", saveGesture],
  ["Time PIN saved", saveTimePin],
])("the message %j", (message, saveChange) => {
  async function saveWithStorage(behavior: string) {
    captureLoggedErrors()
    const app = await renderHome()
    await changeDevice(app, { behaviors: { storage: behavior } })
    await saveChange()
    return app
  }

  it("appears only once a slow write has completed", async () => {
    const app = await saveWithStorage("hang")
    expect(screen.queryByText(message)).toBeNull()

    await changeDevice(app, { behaviors: {} })

    expect(screen.getByText(message)).toBeOnTheScreen()
  })

  it("is replaced by an error that outlasts a successful rollback", async () => {
    captureLoggedErrors()
    const { clock, storage } = (await renderHome()).services
    const { setItem } = storage
    const finishRollback = () => clock.waitFor(10)
    storage.removeItem = finishRollback
    storage.setItem = async (key, json) => {
      if (/"samples"|"preset"/.test(json)) throw new Error("disk full")
      await (key === "timePin" ? finishRollback() : setItem(key, json))
    }

    await saveChange()
    await advanceTime(1_000)

    expect(screen.getByText(/^That change couldn’t be saved/)).toBeOnTheScreen()
  })

  it.each(["fail", "hang"])("is replaced by an error when writes %s", async (behavior) => {
    await saveWithStorage(behavior)

    await advanceTime(WRITE_TIMEOUT_MS)

    expect(screen.getByText(/^That change couldn’t be saved/)).toBeOnTheScreen()
  })
})
