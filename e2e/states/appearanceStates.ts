import type { Phone } from "../support/Phone"
import type { ScreenState } from "./ScreenState"

function openAppearanceTab(...buttonNames: string[]) {
  return (phone: Phone) => phone.openTab("Appearance", ...buttonNames)
}

export const appearanceStates: ScreenState[] = [
  { name: "appearance", navigate: openAppearanceTab(), expectedText: "Wallpaper" },
  {
    name: "appearance-options",
    prepare: () =>
      preview.rootStore.appearance.appearanceSettings.updateValue({
        trailColor: null,
        message: "If found, call 020 7946 0018",
      }),
    navigate: openAppearanceTab(),
    expectedText: "Keep in portrait",
  },
  {
    name: "appearance-missing-file",
    prepare: () =>
      preview.rootStore.appearance.appearanceSettings.updateValue({
        wallpaperType: "gallery",
        wallpaperPath: "/wallpapers/missing",
      }),
    navigate: openAppearanceTab(),
    expectedText: "Your wallpaper is missing",
  },
  {
    name: "appearance-message",
    navigate: openAppearanceTab("Message"),
    expectedText: "Lock screen message",
  },
  {
    name: "appearance-color-picker",
    async navigate(phone) {
      await phone.openTab("Appearance")
      await phone.tapControl("Custom colour", "radio")
    },
    expectedText: "Use colour",
  },
  {
    name: "appearance-clock",
    navigate: openAppearanceTab("Date and time"),
    expectedText: "24-hour clock",
  },
  {
    name: "appearance-preview",
    navigate: openAppearanceTab("Preview"),
    expectedText: "Close preview",
  },
  { name: "sounds", navigate: openAppearanceTab("Unlock sound"), expectedText: "Sparkle" },
  {
    name: "sounds-error",
    async navigate(phone) {
      const fileChooser = phone.page.waitForEvent("filechooser")
      await phone.openTab("Appearance", "Error sound", "Choose a file")
      await (
        await fileChooser
      ).setFiles({ name: "notes.mp3", mimeType: "audio/mpeg", buffer: Buffer.from("text") })
    },
    expectedText: /^That file can’t be played/,
  },
]
