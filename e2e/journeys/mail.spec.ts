import { expect } from "@playwright/test"

import { test } from "../support/fixtures"

test("saving the account scrolls to an error that is off screen", async ({ panel, phone }) => {
  await panel.loadSampleOwner()
  await panel.rotatePhone()
  await phone.openTab("Intruder", "Sending account")
  await phone.fillField("Alerts are sent from", "anna@example.org")
  await phone.fillField("SMTP server", "smtp.example.org 587")
  await phone.fillField("Password", "secret")
  await expect(phone.getText("SMTP server")).not.toBeInViewport()

  await phone.tapButtons("Save and send test")

  await expect(phone.getText(/^A server name can’t contain a space/)).toBeInViewport({ ratio: 0.9 })
})
