import { expect, type Locator } from "@playwright/test"

import { test } from "../support/fixtures"
import type { Phone } from "../support/Phone"
import { BEACH_URI, stubGalleryPhoto } from "../support/pictures"

const DRAG_DISTANCE = 100

/** Returns the point of the photo that lies at the screen's centre, as a share of its width. */
async function measureCenterX(screen: Locator) {
  const screenBox = await screen.boundingBox()
  const photoBox = await screen.getByTestId("wallpaper-image").boundingBox()
  return (screenBox.x + screenBox.width / 2 - photoBox.x) / photoBox.width
}

async function dragPhoto(phone: Phone) {
  const { mouse } = phone.page
  const { x, y, width, height } = await phone.getControl("Your photo", "img").boundingBox()
  await mouse.move(x + width / 2, y + height / 2)
  await mouse.down()
  await mouse.move(x + width / 2 - DRAG_DISTANCE, y + height / 2, { steps: 10 })
  await mouse.up()
}

for (const orientation of ["portrait", "landscape"]) {
  test(`the lock keeps a dragged photo's centre in ${orientation}`, async ({
    page,
    panel,
    phone,
  }) => {
    await panel.loadSampleOwner()
    await stubGalleryPhoto(page.frames()[1], BEACH_URI)
    await phone.openTab("Appearance", "Wallpaper", "Your photos")
    await dragPhoto(phone)
    const expectedCenterX = await measureCenterX(phone.getControl("Your photo", "img"))
    await phone.tapControl("Set wallpaper")

    if (orientation === "landscape") await panel.rotatePhone()
    await panel.turnScreenOffAndOn()

    expect(expectedCenterX).toBeGreaterThan(0.55)
    await expect
      .poll(() => measureCenterX(phone.screen.getByTestId("lock-screen")))
      .toBeCloseTo(expectedCenterX)
  })
}

for (const unlockMode of ["gesture", "timePin", "both"]) {
  test(`a centred clock is where Preview showed it in mode ${unlockMode}`, async ({
    page,
    panel,
    phone,
  }) => {
    const clock = phone.screen.getByTestId("clock-face").last()
    const measureClockTop = async () => (await clock.boundingBox()).y
    await panel.loadSampleOwner()
    await page.frames()[1].evaluate((mode) => {
      const { appearanceSettings } = preview.rootStore.appearance
      appearanceSettings.updateValue({
        clock: { ...appearanceSettings.value.clock, position: "center" },
      })
      preview.rootStore.lock.lockSettings.updateValue({ unlockMode: mode })
    }, unlockMode)
    await phone.openTab("Appearance", "Preview")
    await phone.getControl("Close preview").hover()
    const expectedTop = await measureClockTop()

    await panel.turnScreenOffAndOn()

    await expect.poll(measureClockTop).toBeCloseTo(expectedTop)
  })
}
