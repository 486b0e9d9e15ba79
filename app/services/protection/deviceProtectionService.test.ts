import { TurboModuleRegistry } from "react-native"

const nativeProtection = { getSystemStatus: jest.fn() }

function getSystemStatus(nativeStatus: object) {
  nativeProtection.getSystemStatus.mockResolvedValue({
    processExits: [],
    updatedAtMs: 0,
    ...nativeStatus,
  })
  // The spec looks its native module up when it is first loaded.
  jest.spyOn(TurboModuleRegistry, "getEnforcing").mockReturnValue(nativeProtection)
  return jest.requireActual("./deviceProtectionService").deviceProtectionService.getSystemStatus()
}

it.each([
  ["unrestricted", { isIgnoringBatteryOptimizations: true, isBackgroundRestricted: false }],
  ["optimized", { isIgnoringBatteryOptimizations: false, isBackgroundRestricted: false }],
  ["restricted", { isIgnoringBatteryOptimizations: false, isBackgroundRestricted: true }],
  ["restricted", { isIgnoringBatteryOptimizations: true, isBackgroundRestricted: true }],
])("reports the battery as %s for %j", async (battery, nativeStatus) => {
  await expect(getSystemStatus(nativeStatus)).resolves.toMatchObject({ battery })
})

it("derives the last system stop from the process exits", async () => {
  const status = await getSystemStatus({ processExits: [{ reason: 3, exitedAtMs: 900_000 }] })

  expect(status.lastSystemStopMs).toBe(900_000)
})
