import { screen } from "@testing-library/react-native"

import { advanceTime, pressButtons, pressControl } from "@test/support/input"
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

it("saves a custom pattern over an unsaved preset without asking", async () => {
  await openScreen()
  await pressControl("radio", "Swap")
  await pressControl("radio", "Custom")

  await pressButtons("Save")

  expect(screen.getByRole("button", { name: "Time PIN" })).toHaveTextContent(/Custom/)
})
