import { screen } from "@testing-library/react-native"

import { DEFAULT_APPEARANCE } from "@/models/appearance/appearanceSettings"
import { advanceTime, changeDevice, pressButtons, pressControl } from "@test/support/input"
import { captureLoggedErrors } from "@test/support/loggedErrors"
import { renderHome } from "@test/support/renderApp"

async function openScreen() {
  const app = await renderHome()
  await pressButtons("Time PIN")
  return app
}

it("shows each preset's PIN in the chosen hour form", async () => {
  await openScreen()

  await pressControl("switch", "Use 24-hour time")

  expect(screen.getByRole("radio", { name: "Swap" })).toHaveTextContent("Swap3521")
})

it("counts down to the next PIN", async () => {
  await openScreen()

  await advanceTime(18_000)

  expect(screen.getByText("Changes in 42 s")).toBeOnTheScreen()
})

it("previews the next minute's PIN when it begins", async () => {
  await openScreen()

  await advanceTime(60_000)

  expect(screen.getByRole("img", { name: "PIN 0936" })).toBeOnTheScreen()
})

it("saves nothing when the owner discards a change", async () => {
  await openScreen()
  await pressControl("radio", "Swap")

  await pressButtons("Back", "Discard")

  expect(screen.getByRole("button", { name: "Time PIN" })).toHaveTextContent(/Not set/)
})

it("has nothing to discard after the phone's hour format changes", async () => {
  const app = await renderHome({
    settings: { usesPhoneHourFormat: true },
    appearance: { clock: DEFAULT_APPEARANCE.clock },
  })
  await pressButtons("Time PIN")
  await changeDevice(app, { is24Hour: true })

  await pressButtons("Back")

  expect(screen.queryByText("Discard changes?")).toBeNull()
})

it("saves a custom pattern over an unsaved preset without asking", async () => {
  await openScreen()
  await pressControl("radio", "Swap")
  await pressControl("radio", "Custom")

  await pressButtons("Save")

  expect(screen.getByRole("button", { name: "Time PIN" })).toHaveTextContent(/Custom/)
})

it.each([
  [["Back", "Discard"], false],
  [["Save"], true],
])("after %j leaves Shuffle keypad at %s", async (buttonNames, expectedValue) => {
  const app = await openScreen()
  await pressControl("switch", "Shuffle keypad")

  await pressButtons(...buttonNames)

  expect(app.lockSettings.value.shuffleKeypad).toBe(expectedValue)
})

it("leaves Shuffle keypad off when the pattern cannot be stored", async () => {
  captureLoggedErrors()
  const app = await openScreen()
  jest.spyOn(app.timePinSettings, "saveValue").mockRejectedValue(new Error("disk full"))
  await pressControl("switch", "Shuffle keypad")

  await pressButtons("Save")

  expect(app.lockSettings.value.shuffleKeypad).toBe(false)
})

it("turns the 24-hour switch on with the 24-hour preset", async () => {
  await openScreen()

  await pressControl("radio", "24-hour")

  expect(screen.getByRole("switch", { name: "Use 24-hour time" })).toBeChecked()
})

it("leaves the 24-hour preset when the switch is turned off", async () => {
  await openScreen()
  await pressControl("radio", "24-hour")

  await pressControl("switch", "Use 24-hour time")

  expect(screen.getByRole("radio", { name: "Normal" })).toBeChecked()
})

it("says when the PIN and the clock have different hour forms", async () => {
  await openScreen()

  await pressControl("switch", "Use 24-hour time")

  expect(screen.getByText("Your lock screen’s clock shows 12-hour time")).toBeOnTheScreen()
})
