import { expect } from "@playwright/test"

import { SAMPLE_RECOVERY_PIN } from "@dev/samples/sampleOwner"

import { test } from "../support/fixtures"

test("failed attempts reach the notice, the log and the outbox", async ({ page, panel, phone }) => {
  const summary = "Someone tried to unlock your phone (3 attempts)"
  await panel.loadSampleOwner()
  await phone.openTab("Intruder", "All records", "Delete all", "Delete")
  await page.getByLabel("Airplane mode").check()
  await panel.turnScreenOffAndOn()

  await phone.tapControl("Use recovery PIN")
  for (const pin of ["1111", "2222", "3333", SAMPLE_RECOVERY_PIN]) await phone.submitPin(pin)
  await expect(phone.getText(summary)).toBeVisible()

  await phone.tapControl("Dismiss")
  await expect(phone.getControl("Front-camera photo")).toContainText("E-mail queued")

  await page.getByLabel("Airplane mode").uncheck()
  await expect(phone.getText("E-mail sent")).toBeVisible()
  await expect(page.getByRole("group", { name: "Outbox" })).toContainText(summary)
})

test("a swipe on a record's photo selects the next one", async ({ panel, phone }) => {
  await panel.loadSampleOwner()
  await phone.openTab("Intruder", "All records")
  await phone.tapText("PIN · 6 attempts")
  await expect(phone.getControl("Photo 1 of 2", "radio")).toBeChecked()
  const { x, y } = await phone.findCenter("Front-camera photo")

  await phone.drawStroke([90, 70, 40, 0, -40, -90].map((offset) => ({ x: x + offset, y })))

  await expect(phone.getControl("Photo 2 of 2", "radio")).toBeChecked()
})
