import { expect } from "@playwright/test"

import { test } from "../support/fixtures"

test("a dot is added to the drawing", async ({ panel, phone }) => {
  await panel.loadSampleOwner()
  await phone.tapButtons("Gestures", "Add gesture")
  await phone.tapControl("Several strokes", "radio")
  await phone.drawShape("Z")

  await phone.tapControl("Drawing area", "img")

  // A dot is a line from a position to itself.
  const lastPath = phone.screen.getByTestId("trail").locator("path").last()
  await expect(lastPath).toHaveAttribute("d", /^M(.+)L\1$/)
})

test("a stroke that rotation cuts off is not a failure", async ({ page, panel, phone }) => {
  await panel.loadSampleOwner()
  await phone.tapControl("Lock now")
  await phone.drawShape("O", { shouldEndTouch: false })

  await page.getByRole("button", { name: "Rotate" }).dispatchEvent("click")
  await expect(phone.screen.getByTestId("trail").locator("path")).toHaveCount(0)
  await phone.endTouch()
  await phone.finishDrawing()

  await expect(phone.getText("Draw to unlock")).toBeVisible()
})

test("a gesture unlocks while another finger rests on the edge", async ({ panel, phone }) => {
  await panel.loadSampleOwner()
  await phone.tapControl("Lock now")

  await phone.drawShape("Z", { hasRestingFinger: true })

  await expect(phone.getText(/^Someone tried/)).toBeVisible()
})
