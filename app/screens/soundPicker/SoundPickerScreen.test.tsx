import { screen } from "@testing-library/react-native"

import {
  drawShape,
  openTab,
  pressButtons,
  pressControl,
  turnScreenOffAndOn,
} from "@test/support/input"
import { captureLoggedErrors } from "@test/support/loggedErrors"
import { renderHome } from "@test/support/renderApp"
import { mockAudioFile } from "@test/support/sounds"

async function openErrorSounds() {
  const app = await renderHome()
  await openTab("Appearance", "Error sound")
  return app
}

function chooseFile(app, sizeBytes: number) {
  mockAudioFile(app, { sizeBytes })
  return pressButtons("Choose a file")
}

it("previews a sound without choosing it", async () => {
  const app = await openErrorSounds()

  await pressButtons("Play Buzz")

  expect(app.device.playedSounds).toEqual(["error_buzz"])
  expect(screen.getByRole("radio", { name: "Knock" })).toBeChecked()
})

it("plays the chosen sound on the lock screen", async () => {
  const app = await openErrorSounds()
  await pressControl("radio", "Drop")
  await turnScreenOffAndOn(app)

  await drawShape("O")

  expect(app.device.playedSounds.at(-1)).toBe("error_drop")
})

it("chooses an imported file", async () => {
  const app = await openErrorSounds()

  await chooseFile(app, 1_000)

  expect(screen.getByRole("radio", { name: "bell.mp3" })).toBeChecked()
})

it("says why a large file is refused", async () => {
  const app = await openErrorSounds()

  await chooseFile(app, 25_000_000)

  expect(screen.getByText("That file is over 20 MB. Choose a smaller one.")).toBeOnTheScreen()
})

it("says why an undecodable file is refused", async () => {
  captureLoggedErrors()
  const app = await openErrorSounds()
  jest.spyOn(app.services.soundPlayer, "playSound").mockRejectedValue(new Error("decoding failed"))

  await chooseFile(app, 1_000)

  expect(screen.getByText(/^That file can’t be played/)).toBeOnTheScreen()
})

it.each(["None", "Buzz"])("clears a refusal when %s is chosen", async (optionName) => {
  const app = await openErrorSounds()
  await chooseFile(app, 25_000_000)

  await pressControl("radio", optionName)

  expect(screen.queryByText(/^That file is over/)).not.toBeOnTheScreen()
})

it("does not carry a refusal to another event's screen", async () => {
  const app = await openErrorSounds()
  await chooseFile(app, 25_000_000)

  await pressButtons("Back", "Lock sound")

  expect(screen.queryByText(/^That file is over/)).not.toBeOnTheScreen()
})

it("removes an imported file from the list", async () => {
  const app = await openErrorSounds()
  await chooseFile(app, 1_000)

  await pressButtons("Remove bell.mp3")

  expect(screen.queryByRole("radio", { name: "bell.mp3" })).not.toBeOnTheScreen()
})

it("returns to the default when the chosen file is removed", async () => {
  const app = await openErrorSounds()
  await chooseFile(app, 1_000)

  await pressButtons("Remove bell.mp3")

  expect(screen.getByRole("radio", { name: "Knock" })).toBeChecked()
})
