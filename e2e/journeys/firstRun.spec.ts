import { expect } from "@playwright/test"

import { test } from "../support/fixtures"
import type { Phone } from "../support/Phone"

/** Runs in the page. A finger that moves no more than 10 dp is a tap, and otherwise a stroke. */
function installTouchLog() {
  window.touchLog = []

  function recordTouch({ pointerType, x, y }: PointerEvent) {
    if (pointerType === "touch") window.touchLog.push({ x, y, isStroke: false })
  }

  function markStroke({ pointerType, x, y }: PointerEvent) {
    if (pointerType !== "touch") return
    const touch = window.touchLog.at(-1)
    touch.isStroke ||= Math.hypot(x - touch.x, y - touch.y) > 10
  }

  // A key acts at pointerdown, and can be unmounted before its touchstart reaches the window.
  window.addEventListener("pointerdown", recordTouch, { capture: true })
  window.addEventListener("pointermove", markStroke, { capture: true })
}

async function allowPermissions(phone: Phone) {
  await phone.tapButtons("Get started", "Allow display over apps", "Agree and continue")
  await phone.tapButtons("Allow camera", "Allow notifications")
}

async function chooseRecoveryPin(phone: Phone) {
  await phone.submitPin("1234")
  await phone.tapButtons(..."1234")
}

/** Waits for the end of the first run, unlocked and on Home, and returns the taps that it took. */
async function countTapsUntilProtected(phone: Phone) {
  await phone.finishDrawing()
  await expect(phone.getControl("Call")).toBeHidden()
  await expect(phone.getText("You’re protected")).toBeVisible()
  const touches = await phone.screen.locator("body").evaluate(() => window.touchLog)
  return touches.filter(({ isStroke }) => !isStroke).length
}

test.beforeEach(async ({ panel }) => {
  await panel.page.addInitScript(installTouchLog)
  await panel.page.goto("/")
})

test("a gesture protects the phone after 18 taps", async ({ panel, phone }) => {
  await allowPermissions(phone)
  await chooseRecoveryPin(phone)
  await phone.recordSamples("Z", "Z", "Z")
  await phone.tapControl("Turn the lock on")
  await panel.turnScreenOffAndOn()
  await phone.drawShape("Z")

  expect(await countTapsUntilProtected(phone)).toBe(18)
})

test("a time PIN protects the phone after 20 taps", async ({ panel, phone }) => {
  await allowPermissions(phone)
  await chooseRecoveryPin(phone)
  await phone.tapButtons("Use Time PIN", "Turn the lock on")
  await panel.turnScreenOffAndOn()
  await phone.tapButtons(..."0935")

  expect(await countTapsUntilProtected(phone)).toBe(20)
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

  expect(await countTapsUntilProtected(phone)).toBe(22)
})
