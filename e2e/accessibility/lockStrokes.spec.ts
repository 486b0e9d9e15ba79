import { expect, type Page, test } from "@playwright/test"

import { createDrawing } from "@dev/samples/drawings"

import { openState } from "../states/ScreenState"
import { BUSY_DEVICE } from "../states/widgetStates"
import { Phone } from "../support/Phone"

type Position = { x: number; y: number }

async function openLockWithCards(page: Page) {
  await openState(page, {
    name: "cards",
    device: BUSY_DEVICE,
    prepare: () =>
      preview.rootStore.widgets.widgetSettings.updateValue({
        isMusicEnabled: true,
        notificationMode: "icons",
      }),
    navigate: (phone) => phone.tapControl("Lock now"),
    expectedText: "Night Ferry",
  })
  return new Phone(page)
}

/** Returns the sample owner's Z, moved so that its point at `pointIndex` lies on `position`. */
function createZThrough(position: Position, pointIndex: number) {
  const [stroke] = createDrawing("Z")
  const anchor = stroke[pointIndex]
  return stroke.map(({ x, y }) => ({ x: x - anchor.x + position.x, y: y - anchor.y + position.y }))
}

/** Returns a loop towards the middle of the screen that starts and ends at `position`. */
function createLoopFrom({ x, y }: Position) {
  return Array.from({ length: 21 }, (_, index) => {
    const angle = (Math.PI * index) / 20
    return {
      x: x + (180 - x) * Math.sin(angle) + 30 * Math.sin(2 * angle),
      y: y + (480 - y) * Math.sin(angle),
    }
  })
}

test.use({ viewport: { width: 360, height: 780 } })

for (const [relation, pointIndex] of [
  ["starts on", 0],
  ["crosses", 18],
] as const) {
  test(`a gesture that ${relation} a card unlocks`, async ({ page }) => {
    const phone = await openLockWithCards(page)

    await phone.drawStroke(createZThrough(await phone.findCenter("Messages"), pointIndex))

    await expect(phone.getControl("View")).toBeVisible()
  })
}

for (const name of ["Pause", "Alarm", "Use recovery PIN"]) {
  test(`a stroke that starts and ends on ${name} is an attempt, not a press`, async ({ page }) => {
    const phone = await openLockWithCards(page)

    await phone.drawStroke(createLoopFrom(await phone.findCenter(name)))

    await expect(phone.getText("Not recognised. Try again.")).toBeVisible()
    await phone.getControl("Pause").tap({ trial: true })
  })
}

test("a mouse stroke that starts on a button does not press it", async ({ page }) => {
  const phone = await openLockWithCards(page)
  const [start, ...positions] = createLoopFrom(await phone.findCenter("Use recovery PIN"))

  await page.mouse.move(start.x, start.y)
  await page.mouse.down()
  for (const { x, y } of positions) await page.mouse.move(x, y)
  await page.mouse.up()
  await phone.finishDrawing()

  await expect(phone.getText("Not recognised. Try again.")).toBeVisible()
})

test("a finger that slips on a button presses it", async ({ page }) => {
  const phone = await openLockWithCards(page)

  await phone.tapWithSlip("Pause", 6)

  await expect(phone.getControl("Play")).toBeVisible()
})

test("a tap on a button starts no drawing", async ({ page }) => {
  const phone = await openLockWithCards(page)

  await phone.tapControl("Next track")

  // A dot would stay in the attempt until the stroke timeout, which has not elapsed.
  expect(await page.evaluate(() => preview.rootStore.lock.unlockStore.hasAttempt)).toBe(false)
})

test("holding the torch button lights the torch", async ({ page }) => {
  const phone = await openLockWithCards(page)

  await phone.holdControl("Torch", "switch", 1_000)

  await expect(phone.getControl("Torch", "switch")).toBeChecked()
})
