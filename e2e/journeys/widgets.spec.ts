import { expect } from "@playwright/test"

import { test } from "../support/fixtures"

test("a notification from the panel opens after the unlock", async ({ page, panel, phone }) => {
  await panel.loadSampleOwner()
  await phone.openTab("Appearance", "On the lock screen")
  await phone.tapControl("With text", "radio")
  await panel.turnScreenOffAndOn()
  await panel.clickButton("Post a notification")

  await phone.tapControl("Messages")
  await phone.drawShape("Z")
  await phone.tapControl("Dismiss")

  await expect(page.getByText("Last opened: Maya")).toBeVisible()
})
