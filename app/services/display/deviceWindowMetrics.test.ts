import { TurboModuleRegistry } from "react-native"

const NO_CUTOUT = { cutoutTop: 0, cutoutRight: 0, cutoutBottom: 0, cutoutLeft: 0 }
const nativeDisplay = { getDisplayMetrics: jest.fn() }

function readInsets(cutout: object) {
  nativeDisplay.getDisplayMetrics.mockReturnValue({ ...NO_CUTOUT, ...cutout })
  // The spec looks its native module up when it is first loaded.
  jest.spyOn(TurboModuleRegistry, "getEnforcing").mockReturnValue(nativeDisplay)
  return jest.requireActual("./deviceWindowMetrics").readLockWindowMetrics().insets
}

it.each(["cutoutLeft", "cutoutRight"])("applies %s to both sides", (side) => {
  expect(readInsets({ [side]: 32 })).toMatchObject({ left: 32, right: 32 })
})

it("applies the minimum insets when there is no cut-out", () => {
  expect(readInsets({})).toEqual({ top: 24, right: 0, bottom: 16, left: 0 })
})
