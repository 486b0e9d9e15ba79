import AxeBuilder from "@axe-core/playwright"
import { expect, type Page, test } from "@playwright/test"

import { SCREEN_STATES } from "../states"
import { openState, setTheme, THEMES } from "../states/ScreenState"

const CONTROL_SELECTOR = ["button", "link", "radio", "switch", "tab"]
  .map((role) => `[role=${role}]`)
  .join()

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
  test(`${state.name} has touch targets of 48 dp`, async ({ page }) => {
    await openState(page, state)

    expect(await findSmallTargets(page)).toEqual([])
  })

  test(`${state.name} has no serious axe violation`, async ({ page }) => {
    await openState(page, state)

    const findings = []
    for (const theme of THEMES) {
      await setTheme(page, theme)
      findings.push(...(await findSeriousViolations(page)))
    }

    expect(findings).toEqual([])
  })
}
