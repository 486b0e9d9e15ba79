import type { SystemStatus } from "@core/protection/checks"
import { findLastSystemStopMs } from "@core/protection/systemStop"
import NativeProtection, { type NativeSystemStatus } from "@specs/NativeProtection"

import { addForegroundListener } from "../addForegroundListener"
import type { ProtectionService } from "./ProtectionService"

export const deviceProtectionService: ProtectionService = {
  async getSystemStatus() {
    const status = await NativeProtection.getSystemStatus()
    return {
      manufacturer: status.manufacturer,
      isServiceBound: status.isServiceBound,
      lockTest: status.lockTest,
      battery: getBatteryStatus(status),
      isDeviceSecure: status.isDeviceSecure,
      lastSystemStopMs: findLastSystemStopMs(status.processExits, status.updatedAtMs),
    }
  },
  addChangeListener: addForegroundListener,
}

function getBatteryStatus(status: NativeSystemStatus): SystemStatus["battery"] {
  if (status.isBackgroundRestricted) return "restricted"
  return status.isIgnoringBatteryOptimizations ? "unrestricted" : "optimized"
}
