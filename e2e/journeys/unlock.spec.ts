import { expect } from "@playwright/test"

import { test } from "../support/fixtures"

test("a new owner sets Paraph up and unlocks by drawing", async ({ page, panel, phone }) => {
  await page.goto("/")
  await phone.tapButtons("Get started", "Allow display over apps", "Continue")
  await phone.tapButtons("Turn on accessibility", "Agree", "Continue")
  await phone.tapButtons("Allow camera", "Continue", "Allow notifications", "Continue")
  await phone.submitPin("1234")
  await phone.submitPin("1234")
  await phone.tapControl("Draw your first gesture")
  await phone.recordSamples("Z", "Z", "Z")
  await phone.tapControl("Save")
  await phone.tapControl("Lock enabled", "switch")
  await panel.turnScreenOffAndOn()

  await phone.drawShape("Z")

  await expect(phone.getControl("Call")).toBeHidden()
  await expect(phone.getControl("Lock enabled", "switch")).toBeChecked()
})

test("the time PIN unlocks in landscape", async ({ page, panel, phone }) => {
  await panel.loadSampleOwner()
  await panel.rotatePhone()
  await panel.turnScreenOffAndOn()
  await page.getByLabel("Clock").fill("21:35")

  await phone.tapButtons("Enter PIN", ..."5390")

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
