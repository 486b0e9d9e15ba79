import { type Browser, test } from "@playwright/test"

import { SCREEN_STATES } from "../states"
import { openState } from "../states/ScreenState"

/** The states that each file in docs/images shows, from left to right. */
const STATE_NAMES_BY_IMAGE = {
  screens: ["lock-drawing", "lock-widgets-icons", "home-enabled", "record-location", "appearance"],
  setup: [
    "onboarding-overlay",
    "onboarding-gesture-started",
    "onboarding-trial",
    "onboarding-protected",
  ],
  unlocking: ["lock-drawing", "gestures", "time-pin", "lock-keypad"],
  intruders: ["lock-notice", "intruder", "record-location", "mail-account-gmail"],
  appearance: ["appearance", "wallpaper-gallery", "appearance-clock", "lock-widgets-text"],
  help: ["help", "help-missing-phone", "protection-maker", "lock-rerecord-offer"],
}

const PAGE_STYLE = `
  main { display: flex; gap: 20px; width: max-content; padding: 20px; background: #dfe7e1 }
  img { width: 360px; border-radius: 28px }`

test.use({ viewport: { width: 360, height: 780 }, contextOptions: { reducedMotion: "reduce" } })

async function captureState(browser: Browser, stateName: string) {
  const page = await browser.newPage()
  await openState(
    page,
    SCREEN_STATES.find(({ name }) => name === stateName)
  )
  const screenshot = await page.screenshot()
  await page.close()
  return screenshot.toString("base64")
}

for (const [imageName, stateNames] of Object.entries(STATE_NAMES_BY_IMAGE)) {
  test(imageName, async ({ browser, page }) => {
    let imageTags = ""
    for (const stateName of stateNames) {
      imageTags += `<img src="data:image/png;base64,${await captureState(browser, stateName)}">`
    }

    await page.setContent(`<style>${PAGE_STYLE}</style><main>${imageTags}</main>`)
    await page.locator("main").screenshot({ path: `docs/images/${imageName}.png` })
  })
}
