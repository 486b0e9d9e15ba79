import type { Page } from "@playwright/test"

import { durationsMs } from "@/theme/timing"
import type { Device } from "@dev/device"

import { pauseClock } from "../support/pageClock"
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
  await pauseClock(page)
  await page.goto(state.isFirstRun ? "/phone.html?reset" : "/phone.html?reset&sampleOwner")
  await page.waitForFunction(() => "preview" in window)
  if (state.device) await updateDevice(page, state.device)
  if (state.failedCount) await page.evaluate(submitWrongFallbackPins, state.failedCount)
  if (state.prepare) await page.evaluate(state.prepare)
  await phone.advanceClock(durationsMs.flourish)
  await state.navigate?.(phone)
  await phone.waitUntilVisible(phone.getText(state.expectedText))
  await phone.advanceClock(durationsMs.shake)
  await phone.getText(state.expectedText).scrollIntoViewIfNeeded()
  // Only a spinner's animation never finishes.
  await page.waitForFunction(() =>
    document.getAnimations().every(({ effect }) => effect?.getTiming().iterations === Infinity)
  )
}

function submitWrongFallbackPins(attemptCount: number) {
  const fallbackAttempts = Array.from({ length: attemptCount }, (_, index) => ({
    ...preview.services.clock.getInstant(),
    id: `attempt-${index}`,
    isAccepted: false,
  }))
  preview.updateDevice({ fallbackAttempts })
}

export async function updateDevice(page: Page, changes: Partial<Device>) {
  await page.evaluate((deviceChanges) => preview.updateDevice(deviceChanges), changes)
  await new Phone(page).waitUntilRendered()
}
