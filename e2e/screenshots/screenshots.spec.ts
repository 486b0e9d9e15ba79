import { test } from "@playwright/test"

import { SCREEN_STATES } from "../states"
import { openState, updateDevice } from "../states/ScreenState"

const light = { isDarkMode: false, fontScale: 1, languageTag: "en-GB" }
const dark = { ...light, isDarkMode: true }
const largeText = { ...light, fontScale: 2 }
const german = { ...light, languageTag: "de-DE" }

const PHONES = [
  { viewport: { width: 360, height: 780 }, variants: { light, dark, largeText } },
  { viewport: { width: 320, height: 568 }, variants: { dark, german } },
  { viewport: { width: 780, height: 360 }, variants: { dark } },
  { viewport: { width: 568, height: 320 }, variants: { light, german } },
]

test.use({ deviceScaleFactor: 2, contextOptions: { reducedMotion: "reduce" } })

for (const { viewport, variants } of PHONES) {
  const size = `${viewport.width}x${viewport.height}`

  test.describe(size, () => {
    test.use({ viewport })

    for (const state of SCREEN_STATES) {
      test(state.name, async ({ page }) => {
        await openState(page, state)

        for (const [variant, settings] of Object.entries(variants)) {
          await updateDevice(page, settings)
          await page.screenshot({ path: `build/screenshots/${size}-${variant}/${state.name}.png` })
        }
      })
    }
  })
}
