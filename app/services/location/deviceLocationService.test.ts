import { PermissionsAndroid } from "react-native"

import { deviceLocationService } from "./deviceLocationService"

const mockGetCurrentPosition = jest.fn()

jest.mock("react-native", () => {
  const getModule = () => ({ getCurrentPosition: (options) => mockGetCurrentPosition(options) })
  return {
    Platform: { OS: "android" },
    PermissionsAndroid: {
      PERMISSIONS: { ACCESS_COARSE_LOCATION: "coarse", ACCESS_FINE_LOCATION: "fine" },
      RESULTS: { GRANTED: "granted" },
      check: jest.fn(),
      request: jest.fn(),
    },
    TurboModuleRegistry: { get: getModule, getEnforcing: getModule },
  }
})

function grantPermissions(permissions) {
  PermissionsAndroid.check.mockImplementation(async (name) => permissions.includes(name))
}

beforeEach(() => {
  grantPermissions(["coarse", "fine"])
  mockGetCurrentPosition.mockResolvedValue({ latitude: 51.5, longitude: -0.12, accuracy: 18.5 })
})

it("returns the coordinates with their accuracy", async () => {
  const location = await deviceLocationService.requestLocation("fine", 5_000)

  expect(location).toMatchObject({
    kind: "found",
    latitude: 51.5,
    longitude: -0.12,
    accuracyM: 18.5,
  })
})

it.each([
  ["coarse", []],
  ["fine", ["coarse"]],
])("shows no prompt for a %s request when the grants are %j", async (accuracy, permissions) => {
  grantPermissions(permissions)

  const location = await deviceLocationService.requestLocation(accuracy, 5_000)

  expect(location).toEqual({ kind: "missing", reason: "noPermission" })
  expect(PermissionsAndroid.request).not.toHaveBeenCalled()
})

it.each([
  ["TIMEOUT", "timeout"],
  ["UNAUTHORIZED", "noPermission"],
  ["UNAVAILABLE", "turnedOff"],
])("reports the error code %s as %s", async (code, reason) => {
  mockGetCurrentPosition.mockRejectedValue({ code, message: code })

  const location = await deviceLocationService.requestLocation("coarse", 5_000)

  expect(location).toEqual({ kind: "missing", reason })
})

it("rejects with an error that has no reason", async () => {
  mockGetCurrentPosition.mockRejectedValue(new Error("No provider"))

  await expect(deviceLocationService.requestLocation("coarse", 5_000)).rejects.toThrow(
    "No provider"
  )
})
