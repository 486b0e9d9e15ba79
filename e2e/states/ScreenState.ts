import { expect, type Page } from "@playwright/test"

import type { Device } from "@dev/device"

import { Phone } from "../support/Phone"

export type ScreenState = {
  name: string
  /** Starts from a new installation instead of the sample owner's phone. */
  isFirstRun?: boolean
  device?: Partial<Device>
  /** The number of wrong PINs that have been entered on the native keypad. */
  failedCount?: number
  /** Runs in the page, where `preview` is defined. */
  prepare?: () => unknown
  navigate?: (phone: Phone) => Promise<unknown>
  /** Text that is on screen once the state is reached. */
  expectedText: string | RegExp
}

export async function openState(page: Page, state: ScreenState) {
  const phone = new Phone(page)
  await page.clock.setSystemTime(new Date("2027-01-08T21:35:00Z"))
  await page.goto(state.isFirstRun ? "/phone.html?reset" : "/phone.html?reset&sampleOwner")
  await page.waitForFunction(() => "preview" in window)
  await page.evaluate((changes) => preview.updateDevice(changes), state.device ?? {})
  if (state.failedCount) await page.evaluate(submitWrongFallbackPins, state.failedCount)
  if (state.prepare) await page.evaluate(state.prepare)
  await state.navigate?.(phone)
  await expect(phone.getText(state.expectedText)).toBeVisible()
  await page.evaluate(waitForLayout)
  await phone.getText(state.expectedText).scrollIntoViewIfNeeded()
  // Only a spinner's animation never finishes.
  await page.waitForFunction(() =>
    document.getAnimations().every(({ effect }) => effect?.getTiming().iterations === Infinity)
  )
}

/** react-native-web reports a layout a frame late, and each report can cause another render. */
async function waitForLayout() {
  const maxRoundCount = 10
  let hasChanged = true
  const observer = new MutationObserver(() => (hasChanged = true))
  observer.observe(document.body, { subtree: true, childList: true, attributeFilter: ["style"] })
  for (let round = 0; hasChanged && round < maxRoundCount; round++) {
    hasChanged = false
    for (let frame = 0; frame < 2; frame++) {
      // Playwright's clock fakes requestAnimationFrame, but a ResizeObserver awaits a real frame.
      await new Promise((resolve) => new ResizeObserver(resolve).observe(document.body))
      await new Promise((resolve) => setTimeout(resolve, 1))
    }
  }
  observer.disconnect()
}

function submitWrongFallbackPins(attemptCount: number) {
  const fallbackAttempts = Array.from({ length: attemptCount }, (_, index) => ({
    ...preview.services.clock.getInstant(),
    id: `attempt-${index}`,
    isAccepted: false,
  }))
  preview.updateDevice({ fallbackAttempts })
}

export const THEMES = ["light", "dark"] as const

export function setTheme(page: Page, theme: (typeof THEMES)[number]) {
  return page.evaluate((isDarkMode) => preview.updateDevice({ isDarkMode }), theme === "dark")
}
