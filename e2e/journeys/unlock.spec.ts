import { expect } from "@playwright/test"

import { test } from "../support/fixtures"

test("the time PIN unlocks in landscape", async ({ page, panel, phone }) => {
  await panel.loadSampleOwner()
  await panel.rotatePhone()
  await panel.turnScreenOffAndOn()
  await page.getByLabel("Clock").fill("10:47")

  await phone.tapButtons("Enter PIN", ..."7401")

  await expect(phone.getControl("Dismiss")).toBeVisible()
})

test("a key responds while another is still held down", async ({ panel, phone }) => {
  await panel.loadSampleOwner()
  await phone.tapButtons("Lock now", "Enter PIN")

  await phone.holdButtons("5", "3")

  await expect(phone.getControl("2 digits entered", "img")).toBeVisible()
})

test("a gesture unlocks after a reboot", async ({ panel, phone }) => {
  await panel.loadSampleOwner()
  await panel.rebootPhone()

  await phone.drawShape("Z")

  await expect(phone.getControl("Dismiss")).toBeVisible()
})

test("the lock is back after the Call shortcut", async ({ panel, phone }) => {
  await panel.loadSampleOwner()
  await phone.tapButtons("Lock now", "Call")

  await phone.tapControl("Back")

  await expect(phone.getText("Draw to unlock")).toBeVisible()
})
