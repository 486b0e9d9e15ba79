import { computePhotoSize } from "./photoSize"

const SCREEN = { width: 1080, height: 2340 }

it.each([
  [
    { width: 3000, height: 4000 },
    { width: 1755, height: 2340 },
  ],
  [
    { width: 1000, height: 4000 },
    { width: 1080, height: 4320 },
  ],
])("scales %j to cover the screen", (photo, expectedSize) => {
  expect(computePhotoSize(photo, SCREEN)).toEqual(expectedSize)
})

it.each([
  { width: 6000, height: 4000 },
  { width: 16_000, height: 2000 },
  { width: 1080, height: 30_000 },
])("keeps %j within 32 MB of decoded pixels", (photo) => {
  const { width, height } = computePhotoSize(photo, SCREEN)

  expect(width * height * 4).toBeLessThanOrEqual(32_000_000)
})
