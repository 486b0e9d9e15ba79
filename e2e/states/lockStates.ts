import type { ShapeName } from "@dev/samples/drawings"
import { createLandscapeUri } from "@dev/samples/pictures"

import type { Phone } from "../support/Phone"
import { createPatternUri, setPhotoWallpaper } from "../support/pictures"
import type { ScreenState } from "./ScreenState"

function lockPhone(...buttonNames: string[]) {
  return (phone: Phone) => phone.tapButtons("Lock now", ...buttonNames)
}

function drawOnLock(shape: ShapeName, shouldEndTouch = true) {
  return async (phone: Phone) => {
    await phone.tapControl("Lock now")
    await phone.drawShape(shape, { shouldEndTouch })
  }
}

function lockWithWhitePhoto(...buttonNames: string[]) {
  return async (phone: Phone) => {
    await setPhotoWallpaper(phone.page, await createPatternUri(phone.page, "white"))
    await phone.tapButtons("Lock now", ...buttonNames)
  }
}

export const lockStates: ScreenState[] = [
  {
    name: "lock-drawing",
    prepare: () => preview.rootStore.lock.lockSettings.updateValue({ unlockMode: "gesture" }),
    navigate: drawOnLock("loops", false),
    expectedText: "Draw to unlock",
  },
  {
    name: "lock-wrong-gesture",
    prepare: () => preview.rootStore.appearance.wallpaperStore.selectBundledWallpaper("dusk"),
    navigate: drawOnLock("O"),
    expectedText: "Not recognised. Try again.",
  },
  {
    name: "lock-keypad",
    prepare: () => preview.rootStore.appearance.wallpaperStore.selectBundledWallpaper("ocean"),
    navigate: lockPhone("Enter PIN", ..."123"),
    expectedText: "Draw instead",
  },
  {
    name: "lock-shuffled-wrong-pin",
    prepare() {
      preview.rootStore.lock.lockSettings.updateValue({ unlockMode: "timePin" })
      preview.rootStore.lock.lockSettings.updateValue({ shuffleKeypad: true })
      preview.rootStore.appearance.appearanceSettings.updateValue({
        message: "Found this phone? Please hand it in at the front desk. Thank you!",
      })
      preview.rootStore.appearance.wallpaperStore.selectBundledWallpaper("ember")
    },
    navigate: lockPhone(..."1111"),
    expectedText: "Wrong PIN. Try again.",
  },
  {
    name: "lock-recovery",
    prepare: () => preview.rootStore.appearance.wallpaperStore.selectBundledWallpaper("mist"),
    navigate: lockPhone("Use recovery PIN"),
    expectedText: "Enter recovery PIN",
  },
  {
    name: "lock-lockout",
    failedCount: 10,
    prepare() {
      preview.rootStore.appearance.appearanceSettings.updateValue({
        message: "If found, please call Wilhelmina on 020 7946 0018. Thank you!",
      })
    },
    navigate: lockPhone(),
    expectedText: "Too many attempts",
  },
  { name: "lock-notice", navigate: drawOnLock("Z"), expectedText: "View" },
  {
    name: "lock-centered-clock",
    prepare: () =>
      preview.rootStore.appearance.appearanceSettings.updateValue({
        wallpaperType: "gradient",
        clock: { h24: true, showSeconds: true, dateStyle: "short", position: "center" },
        message: "If found, please call Wilhelmina on 020 7946 0018. There is a reward. Thank you!",
      }),
    navigate: lockPhone(),
    expectedText: "Fri 8 Jan",
  },
  {
    name: "lock-white-photo",
    navigate: lockWithWhitePhoto(),
    expectedText: "Draw to unlock",
  },
  {
    name: "lock-white-photo-keypad",
    navigate: lockWithWhitePhoto("Enter PIN"),
    expectedText: "Draw instead",
  },
  { name: "lock-idle", navigate: lockPhone(), expectedText: "Draw to unlock" },
  {
    name: "lock-photo-drawing",
    async navigate(phone) {
      await setPhotoWallpaper(phone.page, createLandscapeUri(4))
      await drawOnLock("Z", false)(phone)
    },
    expectedText: "Draw to unlock",
  },
  {
    name: "lock-notice-no-photo",
    device: { files: {} },
    navigate: drawOnLock("Z"),
    expectedText: "View",
  },
]
