import { screen } from "@testing-library/react-native"

import { createFile } from "@dev/standIns/fileStore"

import { openTab, pressButtons, pressControl } from "../support/input"
import { renderHome } from "../support/renderApp"

describe("acceptance check 11: offline wallpaper", () => {
  async function openUnsplashOffline() {
    const app = await renderHome({ isAirplaneMode: true })
    await openTab("Appearance", "Wallpaper")
    await pressControl("radio", "Unsplash")
    return app
  }

  it("shows the offline message in the Unsplash section", async () => {
    await openUnsplashOffline()

    expect(screen.getByText("Offline – choose from gallery or gradients.")).toBeOnTheScreen()
  })

  it("still sets a photo from the gallery", async () => {
    const app = await openUnsplashOffline()
    jest.spyOn(app.services.pickers, "pickImage").mockResolvedValue(createFile(app.device, "photo"))

    await pressControl("radio", "Gallery")
    await pressButtons("Your photos", "Set wallpaper")

    expect(app.wallpaperStore.source.kind).toBe("image")
  })

  it("still sets a gradient", async () => {
    const app = await openUnsplashOffline()

    await pressControl("radio", "Gradient")
    await pressButtons("Set wallpaper")

    expect(app.wallpaperStore.source.kind).toBe("gradient")
  })
})
