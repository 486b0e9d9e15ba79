import { test } from "@playwright/test"

import { SCREEN_STATES } from "../states"
import { openState } from "../states/ScreenState"

const VIEWPORTS = [
  { width: 360, height: 780 },
  { width: 320, height: 568 },
  { width: 780, height: 360 },
]

for (const viewport of VIEWPORTS) {
  for (const colorScheme of ["light", "dark"] as const) {
    const variant = `${viewport.width}x${viewport.height}-${colorScheme}`

    test.describe(variant, () => {
      test.use({
        viewport,
        deviceScaleFactor: 2,
        contextOptions: { reducedMotion: "reduce" },
      })

      for (const state of SCREEN_STATES) {
        test(state.name, async ({ page }) => {
          await openState(page, state, colorScheme)

          await page.screenshot({
            path: `build/screenshots/${variant}/${state.name}.png`,
            animations: "disabled",
          })
        })
      }
    })
  }
}
