import { expect, test as baseTest } from "@playwright/test"

import { DevicePanel } from "./DevicePanel"
import type { Phone } from "./Phone"

/** A test also fails on an uncaught error in the page. */
export const test = baseTest.extend<{ panel: DevicePanel; phone: Phone }>({
  async panel({ page }, runTest) {
    await runTest(new DevicePanel(page))
    expect(await page.pageErrors()).toEqual([])
  },
  phone: ({ panel }, runTest) => runTest(panel.phone),
})
