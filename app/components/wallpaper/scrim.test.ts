import { computeScrimOpacities } from "./scrim"

const WHITE_SCRIM = Array(4).fill(0.54)
const PHOTO = { kind: "image", path: "/wallpapers/photo" } as const

it("covers a gradient as much as its lighter colour needs", () => {
  const gradient = { from: "#000000", to: "#FFFFFF", angle: 0 }

  expect(computeScrimOpacities({ kind: "gradient", gradient }, false)).toEqual(WHITE_SCRIM)
})

it("treats a photo behind a keypad as white", () => {
  expect(computeScrimOpacities(PHOTO, true)).toEqual(WHITE_SCRIM)
})

it("leaves the middle of a photo lighter when no text is there", () => {
  const [topOpacity, centerOpacity] = computeScrimOpacities(PHOTO, false)

  expect(centerOpacity).toBeLessThan(topOpacity)
})
