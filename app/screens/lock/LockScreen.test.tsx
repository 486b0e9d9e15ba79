import { fireEvent, screen, within } from "@testing-library/react-native"
import { getAnimatedStyle } from "react-native-reanimated"

import {
  advanceTime,
  drawShape,
  pressButtons,
  runAndSettle,
  turnScreenOffAndOn,
} from "@test/support/input"
import { captureLoggedErrors } from "@test/support/loggedErrors"
import { MINUTE_MS, START_TIME } from "@test/support/ownerState"
import { renderApp, renderLockScreen } from "@test/support/renderApp"
import { failAttempts, startStores } from "@test/support/stores"

function getWallpaper(name: string) {
  return within(screen.getByTestId("lock-screen")).getByTestId(`wallpaper-${name}`, {
    includeHiddenElements: true,
  })
}

describe("the clock", () => {
  it.each([
    [{}, "9:35"],
    [{}, "Friday, 8 January"],
    [{ h24: true }, "21:35"],
    [{ showSeconds: true }, "9:35:00"],
    [{ dateStyle: "short" }, "Fri 8 Jan"],
  ])("with the settings %j shows %s", async (settings, expectedText) => {
    const clock = {
      h24: false,
      showSeconds: false,
      dateStyle: "long",
      position: "top",
      ...settings,
    }

    await renderLockScreen({ appearance: { clock } })

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
  })

  it("is right when the screen comes on, before any timer runs", async () => {
    const app = await renderLockScreen()
    jest.setSystemTime(START_TIME + 70 * MINUTE_MS)

    await turnScreenOffAndOn(app)

    expect(screen.getByText("10:45")).toBeOnTheScreen()
  })
})

describe("a lockout", () => {
  async function renderLockout() {
    const app = await startStores()
    await failAttempts(app, 10)
    return renderApp(app)
  }

  it("counts down", async () => {
    await renderLockout()

    await advanceTime(6_000)

    expect(screen.getByRole("timer")).toHaveTextContent("0:24")
  })

  it("ends with the canvas", async () => {
    await renderLockout()

    await advanceTime(30_000)

    expect(screen.getByRole("img", { name: "Drawing area" })).toBeOnTheScreen()
  })

  it.each([
    ["Call", "call"],
    ["Alarm", "alarm"],
  ])("leaves %s working", async (label, expectedShortcut) => {
    const app = await renderLockout()

    await pressButtons(label)

    expect(app.device.openShortcut).toBe(expectedShortcut)
  })
})

describe("the unlock animation", () => {
  it.each([
    ["none", 0],
    ["fade", 250],
  ])("%s dismisses the lock within %i ms", async (animation, durationMs) => {
    const app = await renderLockScreen({ appearance: { animation } })

    await drawShape("Z")
    await advanceTime(durationMs)

    expect(app.device.isLockVisible).toBe(false)
  })

  it.each([
    ["fade", ({ opacity }) => 1 - opacity],
    ["slide", ({ transform }) => -transform[0].translateY],
    ["zoom", ({ transform }) => transform[1].scale - 1],
  ])("%s is under way after 120 ms", async (animation, getProgress) => {
    await renderLockScreen({ appearance: { animation } })

    await drawShape("Z")
    await advanceTime(120)

    expect(getProgress(getAnimatedStyle(screen.getByTestId("unlock-transition")))).toBeGreaterThan(
      0
    )
  })
})

it("shows the default wallpaper when the chosen image cannot be read", async () => {
  captureLoggedErrors()
  await renderLockScreen({
    files: { "/wallpapers/corrupt": "photo" },
    appearance: { wallpaperType: "gallery", wallpaperPath: "/wallpapers/corrupt" },
  })

  await runAndSettle(() => fireEvent(getWallpaper("image"), "error", { nativeEvent: {} }))

  expect(getWallpaper("forest")).toBeOnTheScreen()
})
