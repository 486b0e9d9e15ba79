import { StyleSheet } from "react-native"
import { screen } from "@testing-library/react-native"
import { getAnimatedStyle } from "react-native-reanimated"

import { durationsMs } from "@/theme"
import { advanceTime, drawShape, turnScreenOffAndOn } from "@test/support/input"
import { renderLockScreen } from "@test/support/renderApp"

const COVERING_STYLE = { opacity: 1, transform: [{ translateY: 0 }, { scale: 1 }] }

function getTransition() {
  return screen.getByTestId("unlock-transition")
}

function listBackgroundColors(element) {
  if (!element) return []
  const backgroundColor = StyleSheet.flatten(element.props.style)?.backgroundColor
  return [backgroundColor, ...listBackgroundColors(element.parent)].filter(Boolean)
}

it("has no background behind the part of the lock that it removes", async () => {
  await renderLockScreen()

  expect(listBackgroundColors(getTransition())).toEqual([])
})

it("keeps the lock opaque under a photo that has not loaded", async () => {
  await renderLockScreen({
    files: { "/wallpapers/photo": "photo" },
    appearance: { wallpaperType: "gallery", wallpaperPath: "/wallpapers/photo" },
  })

  expect(listBackgroundColors(screen.getByTestId("lock-backdrop"))[0]).toMatch(/^#[0-9A-F]{6}$/)
})

describe.each(["fade", "slide", "zoom"])("the animation %s", (animation) => {
  it("does not start after a wrong gesture", async () => {
    await renderLockScreen({ appearance: { animation } })

    await drawShape("O")
    await advanceTime(durationsMs.unlock / 2)

    expect(getTransition()).toHaveAnimatedStyle(COVERING_STYLE)
  })

  it("uncovers the app after a correct gesture", async () => {
    await renderLockScreen({ appearance: { animation } })

    await drawShape("Z")
    await advanceTime(durationsMs.unlock / 2)

    expect(getTransition()).not.toHaveAnimatedStyle(COVERING_STYLE)
  })

  it("covers the app again when the phone locks half-way", async () => {
    const app = await renderLockScreen({ appearance: { animation } })
    await drawShape("Z")
    await advanceTime(durationsMs.unlock / 2)

    await turnScreenOffAndOn(app)

    expect(getTransition()).toHaveAnimatedStyle(COVERING_STYLE)
  })
})

describe("in a window that Android keeps opaque", () => {
  async function unlockInOpaqueWindow(elapsedMs: number) {
    const app = await renderLockScreen()
    jest.spyOn(app.services.lock, "isLockTranslucent").mockResolvedValue(false)
    await drawShape("Z")
    await advanceTime(elapsedMs)
    return app
  }

  it("keeps the wallpaper", async () => {
    await unlockInOpaqueWindow(120)

    expect(getAnimatedStyle(getTransition())).toMatchObject(COVERING_STYLE)
  })

  it("animates the content", async () => {
    await unlockInOpaqueWindow(120)

    expect(getAnimatedStyle(screen.getByTestId("content-transition")).opacity).toBeLessThan(1)
  })

  it("closes the lock afterwards", async () => {
    const app = await unlockInOpaqueWindow(1_000)

    expect(app.device.isLockVisible).toBe(false)
  })
})
