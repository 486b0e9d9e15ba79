import { expect, type Page, test } from "@playwright/test"

import type { UnlockMode } from "@core/unlock/unlockMode"

import { lockPhone } from "../states/commonSteps"
import { openState, updateDevice } from "../states/ScreenState"
import { BUSY_DEVICE } from "../states/widgetStates"
import { Phone } from "../support/Phone"

const MESSAGES = {
  "no message": "",
  "an 80-character sentence":
    "If found, please call Wilhelmina on 020 7946 0018. There is a reward. Thank you!",
  "80 of the widest letter": "W".repeat(80),
}

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 568, height: 320 },
  { width: 360, height: 700 },
  { width: 780, height: 360 },
]

const BLOCK_SELECTOR =
  "[data-testid=lock-header], [data-testid=lock-cards], [data-testid=lock-panel], " +
  "[role=button], [role=switch], [dir=auto]"

type LockOptions = { unlockMode: UnlockMode; message: string; position: "top" | "center" }

/** Locks a phone on which every widget has something to show. */
async function openBusyLock(page: Page, options: LockOptions, failedCount = 0) {
  await openState(page, {
    name: "home",
    device: BUSY_DEVICE,
    failedCount,
    expectedText: "Lock enabled",
  })
  await page.clock.setFixedTime(new Date("2027-01-08T22:48:08Z"))
  await page.evaluate(({ unlockMode, message, position }) => {
    const { appearance, lock, widgets } = preview.rootStore
    const clock = { ...appearance.appearanceSettings.value.clock, showSeconds: true, position }
    appearance.appearanceSettings.updateValue({ message, clock, clockStyle: "stacked" })
    lock.lockSettings.updateValue({ unlockMode })
    widgets.widgetSettings.updateValue({ isMusicEnabled: true, notificationMode: "text" })
    preview.services.lock.requestLock()
  }, options)
  await expect(new Phone(page).getControl("Alarm")).toBeVisible()
}

/** Lists the texts, cards and controls that leave the screen, or overlap another or the panel. */
function findLayoutFaults(page: Page) {
  const blocks = page.getByTestId("lock-screen").locator(BLOCK_SELECTOR)
  return blocks.evaluateAll((elements: HTMLElement[]) => {
    const getName = (element: HTMLElement) =>
      element.dataset.testid ?? element.ariaLabel ?? element.textContent

    function isOffScreen(element: HTMLElement) {
      const { left, top, right, bottom } = element.getBoundingClientRect()
      return left < 0 || top < 0 || right > innerWidth || bottom > innerHeight
    }

    function areOverlapping(first: HTMLElement, second: HTMLElement) {
      if (first.contains(second) || second.contains(first)) return false
      const [a, b] = [first.getBoundingClientRect(), second.getBoundingClientRect()]
      const width = Math.min(a.right, b.right) - Math.max(a.left, b.left)
      const height = Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top)
      return width >= 1 && height >= 1
    }

    const overlaps = elements.flatMap((element, index) =>
      elements
        .slice(index + 1)
        .filter((other) => areOverlapping(element, other))
        .map((other) => `${getName(element)} overlaps ${getName(other)}`)
    )
    return [
      ...elements.filter(isOffScreen).map((element) => `${getName(element)} is off screen`),
      ...overlaps,
    ]
  })
}

async function measurePanelSide(page: Page) {
  const bounds = await page.getByTestId("lock-screen").getByTestId("lock-panel").boundingBox()
  return bounds ? Math.min(bounds.width, bounds.height) : 0
}

/** Runs `check` on each screen size, once the layout has had time to measure itself. */
async function checkViewports(page: Page, check: () => Promise<void>) {
  for (const viewport of VIEWPORTS) {
    await test.step(`${viewport.width}x${viewport.height}`, async () => {
      await page.setViewportSize(viewport)
      await new Phone(page).waitUntilRendered()
      await check()
    })
  }
}

for (const [messageName, message] of Object.entries(MESSAGES)) {
  for (const position of ["top", "center"] as const) {
    test(`240 x 240 dp stay free with ${messageName} and the clock at the ${position}`, async ({
      page,
    }) => {
      await openBusyLock(page, { unlockMode: "both", message, position })

      await checkViewports(page, async () => {
        expect(await measurePanelSide(page)).toBeGreaterThanOrEqual(240)
        expect(await findLayoutFaults(page)).toEqual([])
      })
    })
  }

  test(`nothing overlaps the keypad with ${messageName}`, async ({ page }) => {
    await openBusyLock(page, { unlockMode: "timePin", message, position: "top" })

    await checkViewports(page, async () => expect(await findLayoutFaults(page)).toEqual([]))
  })
}

for (const unlockMode of ["both", "timePin"] as const) {
  test(`nothing overlaps the lockout warning in mode ${unlockMode}`, async ({ page }) => {
    const message = MESSAGES["an 80-character sentence"]
    await openBusyLock(page, { unlockMode, message, position: "top" }, 7)

    await checkViewports(page, async () => expect(await findLayoutFaults(page)).toEqual([]))
  })
}

test("a two-line hint above the keypad does not overlap the lockout warning", async ({ page }) => {
  const phone = new Phone(page)
  await openState(page, {
    name: "hint",
    device: { fingerprintResult: "lockedOut" },
    failedCount: 7,
    prepare: () =>
      preview.rootStore.lock.lockOptionsStore.saveOptions({ isFingerprintEnabled: true }),
    navigate: lockPhone("Enter PIN"),
    expectedText: "Draw instead",
  })
  await updateDevice(page, { languageTag: "fr", fontScale: 2 })
  await page.setViewportSize(VIEWPORTS[0])

  await phone.tapControl("Déverrouiller par empreinte")
  await phone.waitUntilVisible(phone.getText(/^Empreinte bloquée/))

  expect(await findLayoutFaults(page)).toEqual([])
})

for (const viewport of VIEWPORTS) {
  test(`the lockout warning moves no key at ${viewport.width}x${viewport.height}`, async ({
    page,
  }) => {
    const phone = new Phone(page)
    await page.setViewportSize(viewport)
    await openState(page, {
      name: "keypad",
      failedCount: 6,
      navigate: lockPhone("Enter PIN"),
      expectedText: "Draw instead",
    })
    const expectedBounds = await phone.getControl("1").boundingBox()

    await phone.submitPin("1")
    await phone.waitUntilVisible(phone.getText(/^3 attempts left/))
    await phone.waitUntilRendered()

    expect(await phone.getControl("1").boundingBox()).toEqual(expectedBounds)
  })
}

test("an 80-character sentence is shown in full", async ({ page }) => {
  const message = MESSAGES["an 80-character sentence"]
  await openBusyLock(page, { unlockMode: "both", message, position: "top" })

  await checkViewports(page, async () => {
    const clippedHeight = await new Phone(page)
      .getText(message)
      .evaluate((element) => element.scrollHeight - element.clientHeight)
    expect(clippedHeight).toBe(0)
  })
})
