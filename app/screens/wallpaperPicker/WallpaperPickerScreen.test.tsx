import { fireEvent, screen } from "@testing-library/react-native"

import {
  changeDevice,
  fillField,
  openTab,
  pressButtons,
  pressControl,
  runAndSettle,
} from "@test/support/input"
import type { OwnerOptions } from "@test/support/ownerState"
import { renderHome } from "@test/support/renderApp"

async function openSource(name: string, options?: OwnerOptions) {
  const app = await renderHome(options)
  await openTab("Appearance", "Wallpaper")
  await pressControl("radio", name)
  return app
}

it("sets a bundled wallpaper", async () => {
  const app = await openSource("Gallery")

  await pressControl("radio", "Ember")

  expect(app.wallpaperStore.source).toEqual({ kind: "bundled", name: "ember" })
})

it("reports a gallery photo that cannot be read", async () => {
  const app = await openSource("Gallery")
  jest.spyOn(app.services.pickers, "pickImage").mockRejectedValue(new Error("decoding failed"))

  await pressButtons("Your photos")

  expect(screen.getByText(/^That photo couldn’t be used/)).toBeOnTheScreen()
})

it("sets an edited gradient", async () => {
  const app = await openSource("Gradient")

  await pressControl("radio", "Tide")
  await pressButtons("To")
  fillField("Hex code", "fff")
  await pressButtons("Use colour")
  fireEvent(screen.getByLabelText("Angle"), "valueChange", 45)
  await pressButtons("Set wallpaper")

  expect(app.wallpaperStore.source).toEqual({
    kind: "gradient",
    gradient: { from: "#050F2B", to: "#FFFFFF", angle: 45 },
  })
})

describe("Unsplash", () => {
  it.each([
    ["empty", "No photos found"],
    ["timeout", "Offline – choose from gallery or gradients."],
    ["timeout", "Unsplash took too long to answer."],
    ["forbidden", "Offline – choose from gallery or gradients."],
    ["forbidden", /^The search limit has been reached/],
  ] as const)("for the response %s, shows %s", async (response, expectedText) => {
    const app = await openSource("Unsplash")
    app.services.wallpaperSearch.response = response

    await pressButtons("Mountains")

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
  })

  it("adds the next page at the end of the grid", async () => {
    await openSource("Unsplash")
    await pressButtons("Mountains")

    await runAndSettle(() => fireEvent(screen.getByText("Jane Doe"), "endReached"))

    expect(screen.getByRole("link", { name: "Mary Major" })).toBeOnTheScreen()
  })

  it("recovers by itself when the phone comes online", async () => {
    const app = await openSource("Unsplash", { isAirplaneMode: true })

    await changeDevice(app, { isAirplaneMode: false })

    expect(screen.getByText("Try a topic")).toBeOnTheScreen()
  })

  it("credits the chosen photo on the Appearance tab", async () => {
    await openSource("Unsplash")
    await pressButtons("Mountains")

    await pressControl("radio", "Photo by Jane Doe")
    await pressButtons("Back")

    expect(screen.getByRole("link", { name: "Photo by Jane Doe" })).toBeOnTheScreen()
  })
})
