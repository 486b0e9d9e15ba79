import { test } from "@playwright/test"

import { SCREEN_STATES } from "../states"
import { openState, setTheme, THEMES } from "../states/ScreenState"

const VIEWPORTS = [
  { width: 360, height: 780 },
  { width: 320, height: 568 },
  { width: 780, height: 360 },
]

test.use({ deviceScaleFactor: 2, contextOptions: { reducedMotion: "reduce" } })

for (const viewport of VIEWPORTS) {
  const size = `${viewport.width}x${viewport.height}`

  test.describe(size, () => {
    test.use({ viewport })

    for (const state of SCREEN_STATES) {
      test(state.name, async ({ page }) => {
        await openState(page, state)

        for (const theme of THEMES) {
          await setTheme(page, theme)
          await page.screenshot({ path: `build/screenshots/${size}-${theme}/${state.name}.png` })
        }
      })
    }
  })
}
