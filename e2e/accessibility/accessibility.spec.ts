import AxeBuilder from "@axe-core/playwright"
import { expect, type Page, test } from "@playwright/test"

import { LANGUAGE_LOADERS } from "@/i18n/languages"

import { SCREEN_STATES } from "../states"
import { openState, updateDevice } from "../states/ScreenState"
import { findTextFaults } from "../support/textLayout"

const CONTROL_SELECTOR = ["button", "link", "radio", "switch", "tab"]
  .map((role) => `[role=${role}]`)
  .join()

/** The screens that leave the least space for text. */
const SMALLEST_SCREENS = [
  { width: 360, height: 780, fontScale: 2 },
  { width: 320, height: 568, fontScale: 1 },
  { width: 568, height: 320, fontScale: 1 },
]

test.use({ viewport: { width: 360, height: 780 }, contextOptions: { reducedMotion: "reduce" } })

async function findSeriousViolations(page: Page) {
  // The simulated status bar and keyboard scrolling belong to the preview, not to the app.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .exclude(".status-bar")
    .disableRules("scrollable-region-focusable")
    .analyze()
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`))
}

function findSmallTargets(page: Page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((controls: HTMLElement[]) =>
      controls
        .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < 48)
        .map((control) => control.ariaLabel ?? control.textContent)
    )
}

for (const state of SCREEN_STATES) {
  test.describe(state.name, () => {
    // Opening a state takes longer than checking it, so its tests run in order on one page.
    test.describe.configure({ mode: "default" })
    let page: Page

    test.beforeAll(async ({ browser }) => {
      page = await browser.newPage()
      await openState(page, state)
    })

    test.afterAll(() => page.close())

    test("has touch targets of 48 dp", async () => {
      expect(await findSmallTargets(page)).toEqual([])
    })

    test("has no serious axe violation in either theme", async () => {
      const violations = []
      for (const isDarkMode of [true, false]) {
        await updateDevice(page, { isDarkMode })
        violations.push(...(await findSeriousViolations(page)))
      }

      expect(violations).toEqual([])
    })

    test("shows its text in full in every language", async () => {
      const faults = []
      for (const { width, height, fontScale } of SMALLEST_SCREENS) {
        await page.setViewportSize({ width, height })
        for (const languageTag of Object.keys(LANGUAGE_LOADERS)) {
          await updateDevice(page, { languageTag, fontScale })
          const variant = `${width}x${height}, fontScale ${fontScale}, ${languageTag}`
          faults.push(...(await findTextFaults(page)).map((fault) => `${variant}: ${fault}`))
        }
      }

      expect(faults).toEqual([])
    })
  })
}
