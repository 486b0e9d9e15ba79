import { expect, type Page, test } from "@playwright/test"

import { BUNDLED_WALLPAPER_NAMES } from "@/config/appearance"

import { SCREEN_STATES } from "../states"
import { openState } from "../states/ScreenState"
import { Phone } from "../support/Phone"
import { BEACH_URI, createPatternUri, setPhotoWallpaper, TEST_PATTERNS } from "../support/pictures"
import { measureTextContrasts } from "../support/textContrast"

const VIEWPORTS = [
  { width: 360, height: 780 },
  { width: 320, height: 568 },
  { width: 780, height: 360 },
]

/** Together, these show every text and card of the lock screen. */
const STATE_NAMES = [
  "lock-widgets-icons",
  "lock-widgets-crowded",
  "lock-widgets-keypad",
  "lock-lockout",
  "lock-centered-clock",
]

/** Its five minutes outlast the test. */
const LONGEST_LOCKOUT_FAILED_COUNT = 14

const GRADIENTS = [
  { from: "#FBC2EB", to: "#A6C1EE", angle: 160 },
  { from: "#FF0000", to: "#00FF00", angle: 45 },
]

function updateAppearance(page: Page, changes: object) {
  return page.evaluate(
    (values) => preview.rootStore.appearance.appearanceSettings.updateValue(values),
    changes
  )
}

const WALLPAPERS: [name: string, setWallpaper: (page: Page) => Promise<void>][] = [
  ...BUNDLED_WALLPAPER_NAMES.map((name) => [
    name,
    (page) => updateAppearance(page, { wallpaperType: "default", bundledWallpaper: name }),
  ]),
  ...GRADIENTS.map((gradient) => [
    `${gradient.from} to ${gradient.to}`,
    (page) => updateAppearance(page, { wallpaperType: "gradient", gradient }),
  ]),
  ...TEST_PATTERNS.map((pattern) => [
    pattern,
    async (page) => setPhotoWallpaper(page, await createPatternUri(page, pattern)),
  ]),
  ["beach", (page) => setPhotoWallpaper(page, BEACH_URI)],
]

async function listUnreadableTexts(page: Page, wallpaperName: string) {
  const lines = await measureTextContrasts(page, page.getByTestId("lock-screen"))
  expect(lines.length).toBeGreaterThan(3)
  return lines
    .filter(({ isClock, minContrast }) => minContrast < (isClock ? 3 : 4.5))
    .map(({ text, minContrast }) => `${wallpaperName}: "${text}" has ${minContrast.toFixed(2)}:1`)
}

test.use({ contextOptions: { reducedMotion: "reduce" } })

for (const viewport of VIEWPORTS) {
  test.describe(`${viewport.width}x${viewport.height}`, () => {
    test.use({ viewport })

    for (const stateName of STATE_NAMES) {
      test(`every text of ${stateName} is readable on every wallpaper`, async ({ page }) => {
        const state = SCREEN_STATES.find(({ name }) => name === stateName)
        await openState(page, {
          ...state,
          failedCount: state.failedCount && LONGEST_LOCKOUT_FAILED_COUNT,
        })
        // Of the clock's colours, this one is the nearest to mid-grey.
        await updateAppearance(page, { clockColor: "orange" })

        const unreadableTexts = []
        for (const [wallpaperName, setWallpaper] of WALLPAPERS) {
          await setWallpaper(page)
          unreadableTexts.push(...(await listUnreadableTexts(page, wallpaperName)))
        }

        expect(unreadableTexts).toEqual([])
        await expect(new Phone(page).getText(state.expectedText)).toBeVisible()
      })
    }
  })
}
