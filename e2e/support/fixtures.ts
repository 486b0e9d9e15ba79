import { expect, test as baseTest } from "@playwright/test"

import { DevicePanel } from "./DevicePanel"
import { pauseClock } from "./pageClock"
import type { Phone } from "./Phone"

/** A test also fails on an uncaught error, or a console warning or error, in the page. */
export const test = baseTest.extend<{ panel: DevicePanel; phone: Phone }>({
  async panel({ page }, runTest) {
    const problems: string[] = []
    page.on("pageerror", (error) => problems.push(error.message))
    page.on("console", (message) => {
      if (["warning", "error"].includes(message.type())) problems.push(message.text())
    })
    await pauseClock(page)
    await runTest(new DevicePanel(page))
    expect(problems).toEqual([])
  },
  phone: ({ panel }, runTest) => runTest(panel.phone),
})
