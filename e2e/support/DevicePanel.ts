import { expect, type Page } from "@playwright/test"

import { Phone } from "./Phone"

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
    await expect(this.phone.getText("Lock enabled")).toBeVisible()
  }

  async turnScreenOffAndOn() {
    await this.clickButton("Power")
    await this.clickButton("Power")
    await expect(this.phone.getControl("Call")).toBeVisible()
  }
}
