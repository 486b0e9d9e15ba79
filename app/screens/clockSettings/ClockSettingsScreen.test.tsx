import { screen } from "@testing-library/react-native"

import { openTab, pressButtons, pressControl, turnScreenOffAndOn } from "@test/support/input"
import type { OwnerOptions } from "@test/support/ownerState"
import { renderHome, renderLockScreen } from "@test/support/renderApp"

const MID_GREY = {
  wallpaperType: "gradient",
  gradient: { from: "#858585", to: "#858585", angle: 0 },
}

async function openClockSettings(options?: OwnerOptions) {
  const app = await renderHome(options)
  await openTab("Appearance", "Clock")
  return app
}

it.each([
  ["Classic", "9:35", "Inter-SemiBold"],
  ["Light", "9:35", "Inter-Regular"],
  ["Stacked", "09 35", "Inter-Bold"],
  ["Serif", "9:35", "Fraunces-SemiBold"],
])("shows the style %s on the lock as %j in %s", async (styleName, text, fontFamily) => {
  const app = await openClockSettings()

  await pressControl("radio", styleName)
  await turnScreenOffAndOn(app)

  expect(screen.getByText(text)).toHaveStyle({ fontFamily })
})

it("says that the style Stacked can fall back to one line", async () => {
  await openClockSettings()

  await pressControl("radio", "Stacked")

  expect(screen.getByText(/^The time takes one line/)).toBeOnTheScreen()
})

describe("the colour", () => {
  it("applies to the lock's clock", async () => {
    const app = await openClockSettings({ appearance: { bundledWallpaper: "peaks" } })

    await pressControl("radio", "Wine")
    await turnScreenOffAndOn(app)

    expect(screen.getByText("9:35")).toHaveStyle({ color: "#7A2440" })
  })

  it.each([
    ["a dark wallpaper", { bundledWallpaper: "forest" }],
    ["mid-grey", MID_GREY],
  ])("Wine is not offered on %s", async (_name, appearance) => {
    await openClockSettings({ appearance })

    expect(screen.queryByRole("radio", { name: "Wine" })).not.toBeOnTheScreen()
  })

  it.each([
    ["its light shade on a dark wallpaper", { bundledWallpaper: "forest" }, "#A6F2C0"],
    ["the text colour on mid-grey", MID_GREY, "#1A1A1A"],
  ])("falls back to %s", async (_description, wallpaper, color) => {
    await renderLockScreen({ appearance: { ...wallpaper, clockColor: "green" } })

    expect(screen.getByText("9:35")).toHaveStyle({ color })
  })

  it("is explained when it has fallen back", async () => {
    await openClockSettings({ appearance: { ...MID_GREY, clockColor: "pink" } })

    expect(screen.getByText(/^Your colour is hard to read/)).toBeOnTheScreen()
  })
})

it.each([
  ["timePin", /^The keypad needs the room/],
  ["both", /^The clock moves to the top while a keypad/],
])("says in mode %s when the keypad displaces a centred clock", async (unlockMode, note) => {
  await openClockSettings({ settings: { unlockMode }, timePin: {} })

  await pressButtons(/^Position/)
  await pressControl("radio", "Centre")

  expect(screen.getByText(note)).toBeOnTheScreen()
})
