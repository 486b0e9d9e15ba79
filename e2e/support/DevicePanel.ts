import { expect, type Page } from "@playwright/test"

import { Phone } from "./Phone"

/** The dev server sends each module separately, which takes long on a slow machine. */
const RELOAD_TIMEOUT_MS = 90_000

/** Operates the controls beside the simulated phone. */
export class DevicePanel {
  readonly phone: Phone

  constructor(readonly page: Page) {
    this.phone = new Phone(page, page.frameLocator("iframe"))
  }

  clickButton(name: string) {
    return this.page.getByRole("button", { name }).click()
  }

  async loadSampleOwner() {
    await this.page.goto("/")
    await this.clickButton("Load sample owner")
    await expect(this.phone.getText("Lock enabled")).toBeVisible({ timeout: RELOAD_TIMEOUT_MS })
  }

  async rebootPhone() {
    await this.clickButton("Reboot")
    await expect(this.phone.getControl("Call")).toBeVisible({ timeout: RELOAD_TIMEOUT_MS })
  }

  async rotatePhone() {
    await this.clickButton("Rotate")
    await this.phone.waitUntilRendered()
  }

  async turnScreenOffAndOn() {
    await this.clickButton("Power")
    await this.clickButton("Power")
    await expect(this.phone.getControl("Call")).toBeVisible()
  }
}
