import { type TurboModule, TurboModuleRegistry } from "react-native"

export type NativeLockTest = { isPassed: boolean; finishedAtMs: number }

/** `reason` is one of the REASON_ constants of ApplicationExitInfo. */
export type NativeProcessExit = { reason: number; exitedAtMs: number }

/** Times are epoch milliseconds. */
export type NativeSystemStatus = {
  manufacturer: string
  isServiceBound: boolean
  /** Whether LockActivity came forward after the latest screen-off that locked, or null. */
  lockTest: NativeLockTest | null
  isIgnoringBatteryOptimizations: boolean
  isBackgroundRestricted: boolean
  isDeviceSecure: boolean
  /** Empty on Android 10, which does not record exits. */
  processExits: NativeProcessExit[]
  updatedAtMs: number
}

export interface Spec extends TurboModule {
  getSystemStatus(): Promise<NativeSystemStatus>
}

export default TurboModuleRegistry.getEnforcing<Spec>("ParaphProtection")
