import { processColor } from "react-native"
import { fireEvent, screen } from "@testing-library/react-native"

import { durationsMs } from "@/theme"
import {
  advanceTime,
  drawShape,
  fillField,
  openTab,
  pressButtons,
  pressControl,
  turnScreenOffAndOn,
} from "@test/support/input"
import { renderHome } from "@test/support/renderApp"

async function openAppearanceTab(...buttonNames: string[]) {
  const app = await renderHome({ shapes: ["X"] })
  await openTab("Appearance", ...buttonNames)
  return app
}

/** Returns the props of the topmost path of the trail on the real lock screen. */
async function drawTrail(app) {
  await turnScreenOffAndOn(app)
  await drawShape("Z")
  return screen.getByTestId("trail").findAllByType("RNSVGPath").at(-1).props
}

it("draws the trail in a typed colour", async () => {
  const app = await openAppearanceTab()
  await pressControl("radio", "Custom colour")

  fillField("Hex code", " f80 ")
  await pressButtons("Use colour")

  expect((await drawTrail(app)).stroke.payload).toBe(processColor("#FF8800"))
})

it("draws the trail at the chosen width", async () => {
  const app = await openAppearanceTab()

  fireEvent(screen.getByLabelText("Width"), "valueChange", 14)

  expect((await drawTrail(app)).strokeWidth).toBe(14)
})

it("explains an invalid hex code", async () => {
  await openAppearanceTab()
  await pressControl("radio", "Custom colour")

  fillField("Hex code", "orange")
  await pressButtons("Use colour")

  expect(screen.getByText(/^Use 3 or 6 characters/)).toBeOnTheScreen()
})

it("puts the owner's message on the lock screen", async () => {
  const app = await openAppearanceTab("Message")

  fillField("Message", " If found,\ncall home ")
  await pressButtons("Save")
  await turnScreenOffAndOn(app)

  expect(screen.getByText("If found, call home")).toBeOnTheScreen()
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
