import type { ShapeName } from "@dev/samples/drawings"
import { createLandscapeUri } from "@dev/samples/pictures"
import { SAMPLE_RECOVERY_PIN } from "@dev/samples/sampleOwner"

import type { Phone } from "../support/Phone"
import { createPatternUri, setPhotoWallpaper } from "../support/pictures"
import { lockPhone } from "./commonSteps"
import type { ScreenState } from "./ScreenState"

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

function failGesturesAndRecover(failureCount: number) {
  return async (phone: Phone) => {
    await phone.tapControl("Lock now")
    for (let index = 0; index < failureCount; index++) {
      await phone.drawShape("O")
      await phone.finishDrawing()
    }
    await phone.tapControl("Use recovery PIN")
    await phone.submitPin(SAMPLE_RECOVERY_PIN)
  }
}

function markEventsSeen() {
  preview.rootStore.intruder.noticeStore.consumeNotice()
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
  {
    name: "lock-warning",
    failedCount: 7,
    navigate: lockPhone(),
    expectedText: "3 attempts left before a 30-second wait",
  },
  {
    name: "lock-warning-keypad",
    failedCount: 8,
    navigate: lockPhone("Enter PIN", "1", "Submit"),
    expectedText: "1 attempt left before a 30-second wait",
  },
  {
    name: "lock-warning-after-lockout",
    failedCount: 10,
    async navigate(phone) {
      await phone.advanceClock(31_000)
      await phone.tapButtons("Lock now", "Use recovery PIN")
    },
    expectedText: "Another mistake means a 1-minute wait",
  },
  {
    name: "lock-rerecord-offer",
    prepare: markEventsSeen,
    navigate: failGesturesAndRecover(1),
    expectedText: "Forgot your gesture?",
  },
  {
    name: "lock-rerecord-offer-with-notice",
    prepare: markEventsSeen,
    navigate: failGesturesAndRecover(3),
    expectedText: "Forgot your gesture?",
  },
  {
    name: "recovery-pin-warning",
    failedCount: 7,
    navigate: (phone) => phone.tapButtons("Recovery PIN", "1", "Submit"),
    expectedText: "2 attempts left before a 30-second wait",
  },
  {
    name: "recovery-pin-weak",
    async navigate(phone) {
      await phone.tapControl("Recovery PIN")
      await phone.submitPin(SAMPLE_RECOVERY_PIN)
      await phone.submitPin("1234")
    },
    expectedText: "Digits in order are easy to guess",
  },
]
