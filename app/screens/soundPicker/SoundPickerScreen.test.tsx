import { screen } from "@testing-library/react-native"

import { createFile } from "@dev/standIns/fileStore"
import {
  drawShape,
  openTab,
  pressButtons,
  pressControl,
  turnScreenOffAndOn,
} from "@test/support/input"
import { renderHome } from "@test/support/renderApp"

async function openErrorSounds() {
  const app = await renderHome()
  await openTab("Appearance", "Error sound")
  return app
}

function chooseFile(app, sizeBytes: number) {
  const copyToCache = async () => createFile(app.device, "audio")
  jest
    .spyOn(app.services.pickers, "pickAudio")
    .mockResolvedValue({ name: "bell.mp3", sizeBytes, copyToCache })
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
  const app = await openErrorSounds()
  jest.spyOn(app.services.soundPlayer, "playSound").mockRejectedValue(new Error("decoding failed"))

  await chooseFile(app, 1_000)

  expect(screen.getByText(/^That file can’t be played/)).toBeOnTheScreen()
})
