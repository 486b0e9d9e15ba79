import { PermissionsAndroid, TurboModuleRegistry } from "react-native"

const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION, CAMERA } = PermissionsAndroid.PERMISSIONS

function requestPermission(permission: string, statuses: Record<string, string>) {
  jest.spyOn(PermissionsAndroid, "requestMultiple").mockResolvedValue(statuses)
  // The spec looks its native module up when it is first loaded.
  jest.spyOn(TurboModuleRegistry, "getEnforcing").mockReturnValue({})
  const { devicePermissionService } = jest.requireActual("./devicePermissionService")
  return devicePermissionService.requestPermission(permission)
}

it("accepts an approximate location as granted", async () => {
  const statuses = { [ACCESS_COARSE_LOCATION]: "granted", [ACCESS_FINE_LOCATION]: "denied" }

  await expect(requestPermission("location", statuses)).resolves.toBe("granted")
})

it("reports never_ask_again as unanswered", async () => {
  await expect(requestPermission("camera", { [CAMERA]: "never_ask_again" })).resolves.toBe(
    "unanswered"
  )
})
