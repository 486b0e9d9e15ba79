import { screen } from "@testing-library/react-native"

import { durationsMs } from "@/theme"
import { advanceTime, openTab, pressControl } from "@test/support/input"
import { renderHome } from "@test/support/renderApp"

async function openAppearanceTab(...buttonNames: string[]) {
  const app = await renderHome()
  await openTab("Appearance", ...buttonNames)
  return app
}

it("sets the unlock animation", async () => {
  const app = await openAppearanceTab("Unlock animation")

  await pressControl("radio", "Zoom")

  expect(app.appearanceSettings.value.animation).toBe("zoom")
})

it.each([
  ["gesture", "Draw to unlock"],
  ["timePin", "Enter PIN"],
])("previews the unlock mode %s", async (unlockMode, expectedPrompt) => {
  await renderHome({ settings: { unlockMode }, timePin: {} })

  await openTab("Appearance", "Preview")

  expect(screen.getByText(expectedPrompt)).toBeOnTheScreen()
})

it("passes the portrait lock to the native side", async () => {
  const app = await openAppearanceTab()

  await pressControl("switch", "Keep in portrait")

  expect(app.device.isPortraitLocked).toBe(true)
})

it("returns from the full-screen preview", async () => {
  await openAppearanceTab("Preview", "Close preview")

  await advanceTime(durationsMs.unlock)

  expect(screen.getByRole("heading", { name: "Appearance" })).toBeOnTheScreen()
})
