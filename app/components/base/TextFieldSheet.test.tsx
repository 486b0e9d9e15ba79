import { fireEvent, screen } from "@testing-library/react-native"

import { fillField, openTab, pressButtons, runAndSettle } from "@test/support/input"
import { EMAIL_SETTINGS } from "@test/support/ownerState"
import { renderHome } from "@test/support/renderApp"

import { Sheet } from "./Sheet"
import { Touchable } from "./Touchable"

const FIELD_LABEL = "E-mail address"

async function openSheet() {
  await renderHome({ intruderSettings: EMAIL_SETTINGS })
  await openTab("Intruder", /^Send to/)
}

function pressBackdrop() {
  const [backdrop] = screen.UNSAFE_getByType(Sheet).findAllByType(Touchable)
  return runAndSettle(() => fireEvent.press(backdrop, { nativeEvent: {} }))
}

it("closes on a backdrop press when the text is unchanged", async () => {
  await openSheet()

  await pressBackdrop()

  expect(screen.queryByRole("button", { name: "Close" })).not.toBeOnTheScreen()
})

describe("with changed text", () => {
  async function changeText() {
    await openSheet()
    fillField(FIELD_LABEL, "anna@example.org")
  }

  it("asks before a backdrop press discards it", async () => {
    await changeText()

    await pressBackdrop()

    expect(screen.getByRole("heading", { name: "Discard changes?" })).toBeOnTheScreen()
  })

  it("returns to the text on Cancel", async () => {
    await changeText()

    await pressButtons("Close", "Cancel")

    expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue("anna@example.org")
  })

  it("closes without saving on Discard", async () => {
    await changeText()

    await pressButtons("Close", "Discard")

    expect(screen.queryByRole("button", { name: "Close" })).not.toBeOnTheScreen()
    expect(screen.getByText(EMAIL_SETTINGS.email)).toBeOnTheScreen()
  })
})
