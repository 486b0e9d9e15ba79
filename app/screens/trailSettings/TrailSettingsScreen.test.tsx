import { processColor } from "react-native"
import { fireEvent, screen } from "@testing-library/react-native"

import {
  drawShape,
  fillField,
  openTab,
  pressButtons,
  pressControl,
  turnScreenOffAndOn,
} from "@test/support/input"
import { renderHome } from "@test/support/renderApp"

async function openTrailSettings(appearance = {}) {
  const app = await renderHome({ shapes: ["X"], appearance })
  await openTab("Appearance", "Trail")
  return app
}

/** Returns the props of the topmost path of the trail on the real lock screen. */
async function drawTrail(app) {
  await turnScreenOffAndOn(app)
  await drawShape("Z")
  return screen.getByTestId("trail").findAllByType("RNSVGPath").at(-1).props
}

it("draws the trail in a typed colour", async () => {
  const app = await openTrailSettings()
  await pressControl("radio", "Custom colour")

  fillField("Hex code", " f80 ")
  await pressButtons("Use colour")

  expect((await drawTrail(app)).stroke.payload).toBe(processColor("#FF8800"))
})

it.each([
  ["forest", "#8CF5B0"],
  ["peaks", "#30366B"],
])("draws the default trail on %s in %s", async (bundledWallpaper, expectedColor) => {
  const app = await openTrailSettings({ bundledWallpaper })

  expect((await drawTrail(app)).stroke.payload).toBe(processColor(expectedColor))
})

it.each([
  ["Gold", "forest", "#FFD479"],
  ["Bronze", "peaks", "#7A4300"],
])("draws the preset %s on %s in %s", async (swatchName, bundledWallpaper, expectedColor) => {
  const app = await openTrailSettings({ bundledWallpaper })

  await pressControl("radio", swatchName)

  expect((await drawTrail(app)).stroke.payload).toBe(processColor(expectedColor))
})

it("draws a typed colour unchanged when it equals a preset", async () => {
  const app = await openTrailSettings({ bundledWallpaper: "peaks" })
  await pressControl("radio", "Custom colour")

  fillField("Hex code", "fff")
  await pressButtons("Use colour")

  expect((await drawTrail(app)).stroke.payload).toBe(processColor("#FFFFFF"))
})

it("selects a preset that equals the custom colour", async () => {
  await openTrailSettings({ trailColor: "#FFD479", customTrailColor: "#FFD479" })

  await pressControl("radio", "Gold")

  expect(screen.getByRole("radio", { checked: true })).toHaveAccessibleName("Gold")
})

it("draws the trail at the chosen width", async () => {
  const app = await openTrailSettings()

  fireEvent(screen.getByLabelText("Width"), "valueChange", 14)

  expect((await drawTrail(app)).strokeWidth).toBe(14)
})

it("explains an invalid hex code", async () => {
  await openTrailSettings()
  await pressControl("radio", "Custom colour")

  fillField("Hex code", "orange")
  await pressButtons("Use colour")

  expect(screen.getByText(/^Use 3 or 6 characters/)).toBeOnTheScreen()
})

it.each(["Invisible", "Auto", "Gold"])(
  "keeps the custom colour after %s is tried",
  async (swatchName) => {
    await openTrailSettings({ trailColor: "#FF8800" })

    await pressControl("radio", swatchName)
    await pressControl("radio", "Custom colour")

    expect(screen.getByLabelText("Hex code")).toHaveDisplayValue("#FF8800")
  }
)

it("selects the kept custom colour when its swatch is pressed", async () => {
  const app = await openTrailSettings({ trailColor: null, customTrailColor: "#FF8800" })

  await pressControl("radio", "Custom colour")

  expect(app.appearanceSettings.value.trailColor).toBe("#FF8800")
})
