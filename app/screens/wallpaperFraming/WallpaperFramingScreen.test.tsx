import { fireEvent, screen } from "@testing-library/react-native"

import { changeDevice, doubleTap, openTab, pressButtons } from "@test/support/input"
import { captureLoggedErrors } from "@test/support/loggedErrors"
import { renderHome } from "@test/support/renderApp"
import { mockGalleryPhoto, mockPictureLevel } from "@test/support/wallpapers"

async function openFraming({ level = 0, size = undefined } = {}) {
  const app = await renderHome()
  mockGalleryPhoto(app)
  mockPictureLevel(app, level, size)
  await openTab("Appearance", "Wallpaper", "Your photos")
  return app
}

function setDim(percent: number) {
  fireEvent(screen.getByLabelText("Dim"), "valueChange", percent)
}

function getTopmostElement(testId: string) {
  return screen.getAllByTestId(testId, { includeHiddenElements: true }).at(-1)
}

it("sets the photo with the chosen dim", async () => {
  const app = await openFraming()

  setDim(30)
  await pressButtons("Set wallpaper")

  expect(app.wallpaperStore.source.photo.framing.dim).toBe(0.3)
})

it("keeps the file of the photo that it set", async () => {
  const app = await openFraming()

  await doubleTap("button", "Set wallpaper")

  expect(Object.keys(app.device.files)).toEqual([app.wallpaperStore.source.photo.path])
})

it.each([
  [0, "#1A1A1A"],
  [70, "#FFFFFF"],
])("shows the clock over white dimmed by %d%% in %s", async (percent, color) => {
  await openFraming({ level: 255 })

  setDim(percent)

  expect(getTopmostElement("clock-face")).toHaveStyle({ color })
})

it.each([
  [{ width: 2400, height: 3200 }, "none"],
  [{ width: 8000, height: 2400 }, "resize"],
])("shows a photo of %j with the resize method %s", async (size, resizeMethod) => {
  await openFraming({ size })

  expect(getTopmostElement("wallpaper-image")).toHaveProp("resizeMethod", resizeMethod)
})

it("keeps the wallpaper on Cancel", async () => {
  const app = await openFraming()

  await pressButtons("Cancel")

  expect(app.wallpaperStore.source).toEqual({ kind: "bundled", name: "forest" })
})

it("asks before Cancel discards a changed framing", async () => {
  await openFraming()
  setDim(30)

  await pressButtons("Cancel")

  expect(screen.getByText("Discard changes?")).toBeOnTheScreen()
})

it("removes the new file on Cancel", async () => {
  const app = await openFraming()

  await pressButtons("Cancel")

  expect(app.device.files).toEqual({})
})

it("keeps the file when adjusting the current photo is cancelled", async () => {
  const app = await openFraming()

  await pressButtons("Set wallpaper", "Adjust photo", "Cancel")

  expect(Object.keys(app.device.files)).toEqual([app.wallpaperStore.source.photo.path])
})

it.each(["hang", "fail"])("reports no success while storage is set to %s", async (storage) => {
  captureLoggedErrors()
  const app = await openFraming()
  await changeDevice(app, { behaviors: { storage } })

  await pressButtons("Set wallpaper")

  expect(screen.queryByText("Wallpaper set")).not.toBeOnTheScreen()
})
