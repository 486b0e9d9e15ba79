import { screen } from "@testing-library/react-native"

import { doubleTapButtons, pressButtons, pressControl } from "@test/support/input"
import { renderHome } from "@test/support/renderApp"

async function editPattern(...buttonNames: string[]) {
  const app = await renderHome()
  await pressButtons("Time PIN")
  await pressControl("radio", "Custom")
  await pressButtons(...buttonNames)
  return app
}

it.each(["Move up Minute, part 2", "Move down Hour, part 1"])(
  "reorders the parts on %j",
  async (buttonName) => {
    await editPattern(buttonName)

    expect(screen.getByRole("img", { name: "PIN 3509" })).toBeOnTheScreen()
  }
)

it.each([
  [["Add Filler"], "At 9:35 pm this PIN has 6 digits, not 4. Change the length or the parts."],
  [["Remove Hour, part 1"], "At 1:05 am this PIN has only 2 of the 4 digits it needs. Add a part."],
  [
    ["Remove Minute, part 2", "Remove Hour, part 1"],
    "This PIN would never change. Add the hour or the minute.",
  ],
])("refuses to save after %j", async (buttonNames, expectedMessage) => {
  await editPattern(...buttonNames, "Save")

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen()
})

it("removes one of two equal parts for a double tap", async () => {
  await editPattern("Add Filler", "Add Filler")

  await doubleTapButtons("Remove Filler, part 3", "Remove Filler, part 3")

  expect(screen.getByRole("img", { name: "PIN 093500" })).toBeOnTheScreen()
})

it("offers the length that makes the pattern valid", async () => {
  const app = await editPattern("Add Filler", "Save", "Use 6", "Save")

  expect(app.timePinSettings.value.config).toMatchObject({ parts: ["H", "M", "F"], length: 6 })
})

describe("an unpadded pattern that was saved when it had 4 digits", () => {
  async function reopenPattern() {
    const timePin = { preset: "custom", parts: ["H", "F", "F", "M"], padding: false, length: 4 }
    await renderHome({ timePin, settings: { unlockMode: "both" } })
    await pressButtons("Time PIN")
    await pressControl("radio", "Custom")
  }

  it("states the range of its length", async () => {
    await reopenPattern()

    expect(screen.getByText(/has 4 to 6 digits through the day/)).toBeOnTheScreen()
  })

  it("still saves at a time when it has 5", async () => {
    await reopenPattern()

    await pressButtons("Save")

    expect(screen.getByText("Time PIN saved")).toBeOnTheScreen()
  })
})
