import { fireEvent, screen } from "@testing-library/react-native"

import { createFile } from "@dev/standIns/fileStore"
import {
  changeDevice,
  fillField,
  openTab,
  pressButtons,
  pressControl,
  runAndSettle,
} from "@test/support/input"
import { captureLoggedErrors } from "@test/support/loggedErrors"
import type { OwnerOptions } from "@test/support/ownerState"
import { renderHome } from "@test/support/renderApp"
import { createPendingPromise } from "@test/support/stores"
import { mockGalleryPhoto } from "@test/support/wallpapers"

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
  captureLoggedErrors()
  const app = await openSource("Gallery")
  jest.spyOn(app.services.pickers, "pickImage").mockRejectedValue(new Error("decoding failed"))

  await pressButtons("Your photos")

  expect(screen.getByText(/^That photo couldn’t be used/)).toBeOnTheScreen()
})

it("hides an import's error while another photo is imported", async () => {
  captureLoggedErrors()
  const app = await openSource("Gallery")
  jest
    .spyOn(app.services.pickers, "pickImage")
    .mockRejectedValueOnce(new Error("decoding failed"))
    .mockReturnValueOnce(createPendingPromise())

  await pressButtons("Your photos", "Your photos")

  expect(screen.queryByText(/^That photo couldn’t be used/)).toBeNull()
})

it("hides an import's error when another wallpaper is chosen", async () => {
  captureLoggedErrors()
  const app = await openSource("Gallery")
  jest.spyOn(app.services.pickers, "pickImage").mockRejectedValue(new Error("decoding failed"))
  await pressButtons("Your photos")

  await pressControl("radio", "Ember")

  expect(screen.queryByText(/^That photo couldn’t be used/)).toBeNull()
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

it.each(["Gradient", "Gallery", "Unsplash"])(
  "asks before Back from %s discards an edited gradient",
  async (sectionName) => {
    await openSource("Gradient")
    await pressControl("radio", "Tide")
    await pressControl("radio", sectionName)

    await pressButtons("Back")

    expect(screen.getByText("Your gradient hasn’t been set as the wallpaper.")).toBeOnTheScreen()
  }
)

describe("closing the sheet of a changed colour", () => {
  async function closeChangedColor() {
    await openSource("Gradient")
    await pressButtons("To")
    fillField("Hex code", "f80")
    await pressButtons("Close")
  }

  it("returns to the typed code on Cancel", async () => {
    await closeChangedColor()

    await pressButtons("Cancel")

    expect(screen.getByLabelText("Hex code")).toHaveDisplayValue("f80")
  })

  it("keeps the previous colour on Discard", async () => {
    await closeChangedColor()

    await pressButtons("Discard")

    expect(screen.getByRole("button", { name: "To" })).not.toHaveTextContent(/#FF8800/)
  })
})

it("offers the last photo after a bundled wallpaper is tried", async () => {
  const app = await openSource("Gallery")
  mockGalleryPhoto(app)
  await pressButtons("Your photos", "Set wallpaper")
  await pressControl("radio", "Aurora")

  await pressControl("radio", "Last photo")

  expect(app.wallpaperStore.source.kind).toBe("image")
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

  async function visitGallery() {
    await pressControl("radio", "Gallery")
    await pressControl("radio", "Unsplash")
  }

  it("keeps the results after a visit to another section", async () => {
    await openSource("Unsplash")
    await pressButtons("Mountains")

    await visitGallery()

    expect(screen.getByRole("radio", { name: "Photo by Jane Doe" })).toBeOnTheScreen()
  })

  it("keeps typed text after a visit to another section", async () => {
    await openSource("Unsplash")
    fillField("Search photos", "northern li")

    await visitGallery()

    expect(screen.getByLabelText("Search photos")).toHaveDisplayValue("northern li")
  })

  it("shows the offline message in place of earlier results", async () => {
    const app = await openSource("Unsplash")
    await pressButtons("Mountains")
    await changeDevice(app, { isAirplaneMode: true })

    await visitGallery()

    expect(screen.getByText("Offline – choose from gallery or gradients.")).toBeOnTheScreen()
  })

  it("requests a failed thumbnail again after reconnecting", async () => {
    captureLoggedErrors()
    const app = await openSource("Unsplash")
    await pressButtons("Mountains")
    await changeDevice(app, { isAirplaneMode: true })
    const failedThumbnail = screen.getByTestId("thumbnail-jane-doe")
    fireEvent(failedThumbnail, "error", { nativeEvent: { error: "Unable to resolve host" } })

    await changeDevice(app, { isAirplaneMode: false })

    const isRemounted = screen.getByTestId("thumbnail-jane-doe") !== failedThumbnail
    expect(isRemounted).toBe(true)
  })

  describe("a download that answers with HTML", () => {
    async function downloadHtml() {
      captureLoggedErrors()
      const app = await openSource("Unsplash")
      jest
        .spyOn(app.services.fileStore, "downloadFile")
        .mockResolvedValue(createFile(app.device, "data:text/html,<h1>Sign in to Wi-Fi</h1>"))
      await pressButtons("Mountains")
      await pressControl("radio", "Photo by Jane Doe")
      return app
    }

    it("is reported", async () => {
      await downloadHtml()

      expect(screen.getByText(/^That photo couldn’t be downloaded/)).toBeOnTheScreen()
    })

    it("leaves the wallpaper unchanged", async () => {
      const app = await downloadHtml()

      expect(app.wallpaperStore.source).toEqual({ kind: "bundled", name: "forest" })
    })
  })

  it("does not open the framing step after the owner has left", async () => {
    const app = await openSource("Unsplash", { behaviors: { files: "hang" } })
    await pressButtons("Mountains")
    await pressControl("radio", "Photo by Jane Doe")
    await pressButtons("Back")

    await changeDevice(app, { behaviors: {} })

    expect(screen.queryByText("Drag and pinch to frame")).not.toBeOnTheScreen()
  })

  it("credits the chosen photo on the Appearance tab", async () => {
    await openSource("Unsplash")
    await pressButtons("Mountains")

    await pressControl("radio", "Photo by Jane Doe")
    await pressButtons("Set wallpaper", "Back")

    expect(screen.getByRole("link", { name: "Photo by Jane Doe" })).toBeOnTheScreen()
  })
})
