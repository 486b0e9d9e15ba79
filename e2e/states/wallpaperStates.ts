import { expect } from "@playwright/test"

import type { Phone } from "../support/Phone"
import { BEACH_URI, stubGalleryPhoto } from "../support/pictures"
import type { ScreenState } from "./ScreenState"

const SCROLL_DURATION_MS = 200
const OFFLINE_MESSAGE = "Offline – choose from gallery or gradients."

function openSource(source: string, ...buttonNames: string[]) {
  return async (phone: Phone) => {
    await phone.openTab("Appearance", "Wallpaper")
    await phone.tapControl(source, "radio")
    await phone.tapButtons(...buttonNames)
  }
}

const searchTopic = openSource("Unsplash", "Mountains")

async function selectFirstPhoto(phone: Phone) {
  await searchTopic(phone)
  await phone.tapElement(phone.screen.getByRole("radio", { name: "Photo by" }).first())
}

async function pickBeachPhoto(phone: Phone) {
  await stubGalleryPhoto(phone.page, BEACH_URI)
  await phone.openTab("Appearance", "Wallpaper", "Your photos")
}

async function scrollUntilVisible(phone: Phone, text: string | RegExp) {
  await phone.screen.getByRole("radio", { name: "Photo by" }).first().hover()
  await expect(async () => {
    await phone.page.mouse.wheel(0, 10_000)
    await phone.advanceClock(SCROLL_DURATION_MS)
    await expect(phone.getText(text)).toBeInViewport({ timeout: 500 })
  }).toPass()
}

export const wallpaperStates: ScreenState[] = [
  { name: "wallpaper-gallery", navigate: openSource("Gallery"), expectedText: "Aurora" },
  { name: "wallpaper-framing", navigate: pickBeachPhoto, expectedText: "Drag and pinch to frame" },
  {
    name: "wallpaper-framing-discard",
    async navigate(phone) {
      await pickBeachPhoto(phone)
      await phone.tapElement(phone.screen.getByRole("slider"))
      await phone.tapButtons("Cancel")
    },
    expectedText: "Discard changes?",
  },
  {
    name: "wallpaper-last-photo",
    async navigate(phone) {
      await pickBeachPhoto(phone)
      await phone.tapControl("Set wallpaper")
    },
    expectedText: "Last photo",
  },
  { name: "wallpaper-gradient", navigate: openSource("Gradient"), expectedText: "Set wallpaper" },
  {
    name: "wallpaper-gradient-error",
    async navigate(phone) {
      await openSource("Gradient", "From")(phone)
      await phone.fillField("Hex code", "purple")
      await phone.tapControl("Use colour")
    },
    expectedText: /^Use 3 or 6/,
  },
  {
    name: "wallpaper-color-discard",
    async navigate(phone) {
      await openSource("Gradient", "From")(phone)
      await phone.fillField("Hex code", "f80")
      await phone.tapControl("Close")
    },
    expectedText: "This colour hasn’t been applied.",
  },
  { name: "unsplash-topics", navigate: openSource("Unsplash"), expectedText: "Try a topic" },
  {
    name: "unsplash-loading",
    device: { behaviors: { search: "hang" } },
    navigate: searchTopic,
    expectedText: "Unsplash",
  },
  { name: "unsplash-results", navigate: searchTopic, expectedText: "Unsplash" },
  {
    name: "unsplash-downloading",
    device: { behaviors: { files: "hang" } },
    navigate: selectFirstPhoto,
    expectedText: "40%",
  },
  {
    name: "unsplash-download-error",
    device: { behaviors: { files: "fail" } },
    navigate: selectFirstPhoto,
    expectedText: /couldn’t be downloaded/,
  },
  { name: "unsplash-framing", navigate: selectFirstPhoto, expectedText: "Drag and pinch to frame" },
  {
    name: "unsplash-thumbnail-error",
    async navigate(phone) {
      await searchTopic(phone)
      await phone.screen.getByRole("radio", { name: "Photo by" }).first().waitFor()
      await phone.page.evaluate(() => {
        const { markThumbnailFailed, photos } = preview.rootStore.appearance.wallpaperSearchStore
        markThumbnailFailed(photos[1].id)
      })
    },
    expectedText: "Unsplash",
  },
  {
    name: "unsplash-credit",
    async navigate(phone) {
      await selectFirstPhoto(phone)
      await phone.tapButtons("Set wallpaper", "Back")
    },
    expectedText: "on Unsplash",
  },
  {
    name: "unsplash-no-results",
    async navigate(phone) {
      await openSource("Unsplash")(phone)
      await phone.fillField("Search photos", "m0untains")
      await phone.page.keyboard.press("Enter")
    },
    expectedText: "No photos found",
  },
  {
    name: "unsplash-last-page",
    async navigate(phone) {
      await searchTopic(phone)
      await scrollUntilVisible(phone, /^That’s every photo/)
    },
    expectedText: /^That’s every photo/,
  },
  {
    name: "unsplash-page-error",
    async navigate(phone) {
      await searchTopic(phone)
      await phone.page.evaluate(() => preview.updateDevice({ isAirplaneMode: true }))
      await scrollUntilVisible(phone, "Try again")
    },
    expectedText: "More photos couldn’t be loaded.",
  },
  {
    name: "unsplash-offline",
    device: { isAirplaneMode: true },
    navigate: openSource("Unsplash"),
    expectedText: OFFLINE_MESSAGE,
  },
  {
    name: "unsplash-refused",
    device: { behaviors: { search: "fail" } },
    navigate: searchTopic,
    expectedText: /^The search limit/,
  },
]
