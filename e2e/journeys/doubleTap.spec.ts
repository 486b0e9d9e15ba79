import { expect, type Locator } from "@playwright/test"

import { DOUBLE_TAP_TIMEOUT_MS } from "@/components/base/doubleTap"

import { test } from "../support/fixtures"
import type { Phone } from "../support/Phone"

const TAP_INTERVAL_MS = 150

/** Taps `control`, and then the centre of the `replacement` that it opens. */
async function doubleTap(phone: Phone, control: Locator, replacement: Locator) {
  await phone.waitUntilVisible(control)
  await control.tap()
  await phone.advanceClock(TAP_INTERVAL_MS)
  await tapCenter(phone, replacement)
}

/** Locator.tap would wait until `element` accepts touches. */
async function tapCenter(phone: Phone, element: Locator) {
  const { x, y, width, height } = await element.boundingBox()
  await phone.page.touchscreen.tap(x + width / 2, y + height / 2)
  await phone.advanceClock(2 * DOUBLE_TAP_TIMEOUT_MS)
}

test.beforeEach(({ panel }) => panel.loadSampleOwner())

test.describe("the colour picker", () => {
  test.beforeEach(({ phone }) => phone.openTab("Appearance", "Trail"))

  test("ignores the double tap that opens it", async ({ phone }) => {
    const shadePanel = phone.screen.getByLabel("Saturation and brightness")

    await doubleTap(phone, phone.getControl("Custom colour", "radio"), shadePanel)

    await expect(phone.getControl("Hex code", "textbox")).toHaveValue("#8CF5B0")
  })

  test("accepts a later tap", async ({ phone }) => {
    await phone.tapControl("Custom colour", "radio")

    await tapCenter(phone, phone.screen.getByLabel("Saturation and brightness"))

    await expect(phone.getControl("Hex code", "textbox")).not.toHaveValue("#8CF5B0")
  })
})

test("a slider ignores the double tap that opens its screen", async ({ phone }) => {
  const slider = phone.getControl("Width", "slider")
  await phone.openTab("Appearance")

  await doubleTap(phone, phone.getControl("Trail"), slider)

  await expect(slider).toHaveAttribute("aria-valuenow", "6")
})

test("the photo viewer keeps its bars after the double tap that opens it", async ({ phone }) => {
  await phone.openTab("Intruder", "All records")
  await phone.tapText("Gesture · 3 attempts")

  await doubleTap(phone, phone.getControl("Front-camera photo"), phone.screen.locator("body"))

  await expect(phone.getText(/^Pinch/)).toBeVisible()
})
