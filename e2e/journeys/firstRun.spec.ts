import { expect } from "@playwright/test"

import { test } from "../support/fixtures"
import type { Phone } from "../support/Phone"

/** Runs in the page. A finger that moves no more than 10 dp is a tap, and otherwise a stroke. */
function installTapCounter() {
  let firstTouch: Touch
  let hasMoved = false
  window.tapCount = 0
  const listeners = {
    touchstart({ changedTouches: [touch] }) {
      firstTouch = touch
      hasMoved = false
    },
    touchmove({ changedTouches: [{ clientX, clientY }] }) {
      hasMoved ||= Math.hypot(clientX - firstTouch.clientX, clientY - firstTouch.clientY) > 10
    },
    touchend() {
      if (!hasMoved) window.tapCount += 1
    },
  }
  for (const [type, listener] of Object.entries(listeners)) {
    window.addEventListener(type, listener, { capture: true })
  }
}

async function allowPermissions(phone: Phone) {
  await phone.tapButtons("Get started", "Allow display over apps", "Turn on accessibility", "Agree")
  await phone.tapButtons("Allow camera", "Allow notifications")
}

async function chooseRecoveryPin(phone: Phone) {
  await phone.submitPin("1234")
  await phone.submitPin("1234")
}

/** Waits for the end of the first run, unlocked and on Home, and returns the taps that it took. */
async function countTapsUntilProtected(phone: Phone) {
  await phone.finishDrawing()
  await expect(phone.getControl("Call")).toBeHidden()
  await expect(phone.getText("You’re protected")).toBeVisible()
  return phone.screen.locator("body").evaluate(() => window.tapCount)
}

test.beforeEach(async ({ page }) => {
  await page.addInitScript(installTapCounter)
  await page.goto("/")
})

test("a gesture protects the phone after 20 taps", async ({ panel, phone }) => {
  await allowPermissions(phone)
  await chooseRecoveryPin(phone)
  await phone.recordSamples("Z", "Z", "Z")
  await phone.tapControl("Turn the lock on")
  await panel.turnScreenOffAndOn()
  await phone.drawShape("Z")

  expect(await countTapsUntilProtected(phone)).toBe(20)
})

test("a time PIN protects the phone after 22 taps", async ({ panel, phone }) => {
  await allowPermissions(phone)
  await chooseRecoveryPin(phone)
  await phone.tapButtons("Use Time PIN", "Turn the lock on")
  await panel.turnScreenOffAndOn()
  await phone.tapButtons(..."0935")

  expect(await countTapsUntilProtected(phone)).toBe(22)
})

test("Xiaomi's two settings and the fingerprint add 4 taps", async ({ page, panel, phone }) => {
  await page.getByLabel("maker").selectOption("Xiaomi")

  await allowPermissions(phone)
  await phone.tapButtons("Allow pop-up windows", "Allow Autostart", "I’ve done this")
  await chooseRecoveryPin(phone)
  await phone.recordSamples("Z", "Z", "Z")
  await phone.tapControl("Fingerprint", "switch")
  await phone.tapControl("Turn the lock on")
  await panel.turnScreenOffAndOn()
  await phone.drawShape("Z")

  expect(await countTapsUntilProtected(phone)).toBe(24)
})
