import type { FileChooser } from "@playwright/test"

import type { Phone } from "../support/Phone"
import { BEACH_URI, createPatternUri, setPhotoWallpaper } from "../support/pictures"
import type { ScreenState } from "./ScreenState"

function openAppearanceTab(...buttonNames: string[]) {
  return (phone: Phone) => phone.openTab("Appearance", ...buttonNames)
}

function chooseSoundFile(file: Parameters<FileChooser["setFiles"]>[0]) {
  return async (phone: Phone) => {
    const fileChooser = phone.page.waitForEvent("filechooser")
    await phone.openTab("Appearance", "Error sound", "Choose a file")
    await (await fileChooser).setFiles(file)
  }
}

function setSerifOnPeaks() {
  const { appearance, lock } = preview.rootStore
  lock.lockSettings.updateValue({ unlockMode: "gesture" })
  appearance.appearanceSettings.updateValue({ bundledWallpaper: "peaks", clockStyle: "serif" })
}

function setCenteredClockWithTimePin() {
  const { appearanceSettings } = preview.rootStore.appearance
  preview.rootStore.lock.lockSettings.updateValue({ unlockMode: "timePin" })
  appearanceSettings.updateValue({
    bundledWallpaper: "petals",
    clock: { ...appearanceSettings.value.clock, position: "center" },
  })
}

export const appearanceStates: ScreenState[] = [
  {
    name: "appearance",
    prepare: setSerifOnPeaks,
    navigate: openAppearanceTab(),
    expectedText: "Wallpaper",
  },
  {
    name: "appearance-options",
    prepare: () =>
      preview.rootStore.appearance.appearanceSettings.updateValue({
        trailColor: null,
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
    navigate: openAppearanceTab("On the lock screen", "Message"),
    expectedText: "Lock screen message",
  },
  {
    name: "appearance-color-picker",
    async navigate(phone) {
      await phone.openTab("Appearance", "Trail")
      await phone.tapControl("Custom colour", "radio")
    },
    expectedText: "Use colour",
  },
  {
    name: "appearance-animation",
    navigate: openAppearanceTab("Unlock animation"),
    expectedText: "Slide up",
  },
  { name: "appearance-trail", navigate: openAppearanceTab("Trail"), expectedText: "Width" },
  {
    name: "appearance-trail-invisible",
    prepare: setSerifOnPeaks,
    async navigate(phone) {
      await phone.openTab("Appearance", "Trail")
      await phone.tapControl("Invisible", "radio")
    },
    expectedText: /^Nothing appears as you draw/,
  },
  {
    name: "appearance-clock",
    prepare: setSerifOnPeaks,
    navigate: openAppearanceTab("Clock"),
    expectedText: "Style",
  },
  {
    name: "appearance-clock-stacked",
    prepare: () => preview.rootStore.appearance.wallpaperStore.selectBundledWallpaper("orbit"),
    async navigate(phone) {
      await phone.openTab("Appearance", "Clock")
      await phone.tapControl("Stacked", "radio")
      await phone.tapControl("24-hour clock", "switch")
    },
    expectedText: "Style",
  },
  {
    name: "appearance-clock-fallback",
    prepare: () =>
      preview.rootStore.appearance.appearanceSettings.updateValue({ clockColor: "orange" }),
    async navigate(phone) {
      await setPhotoWallpaper(phone.page, await createPatternUri(phone.page, "midGrey"))
      await phone.openTab("Appearance", "Clock")
    },
    expectedText: /^Your colour is hard to read/,
  },
  {
    name: "appearance-clock-time-pin",
    prepare: setCenteredClockWithTimePin,
    navigate: openAppearanceTab("Clock"),
    expectedText: /^The keypad needs the room/,
  },
  {
    name: "appearance-preview",
    prepare: () => preview.rootStore.appearance.wallpaperStore.selectBundledWallpaper("aurora"),
    navigate: openAppearanceTab("Preview"),
    expectedText: "Draw to unlock",
  },
  {
    name: "appearance-preview-time-pin",
    prepare: setCenteredClockWithTimePin,
    async navigate(phone) {
      await setPhotoWallpaper(phone.page, BEACH_URI)
      await phone.openTab("Appearance", "Preview")
    },
    expectedText: "Enter PIN",
  },
  { name: "sounds", navigate: openAppearanceTab("Unlock sound"), expectedText: "Sparkle" },
  {
    name: "sounds-imported",
    navigate: chooseSoundFile("android/app/src/main/res/raw/error_drop.wav"),
    expectedText: "error_drop.wav",
  },
  {
    name: "sounds-error",
    navigate: chooseSoundFile({
      name: "notes.mp3",
      mimeType: "audio/mpeg",
      buffer: Buffer.from("text"),
    }),
    expectedText: /^That file can’t be played/,
  },
]
