import { StyleSheet } from "react-native"
import { screen } from "@testing-library/react-native"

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
