import { type TurboModule, TurboModuleRegistry } from "react-native"

export interface Spec extends TurboModule {
  /** Settings.Global.BOOT_COUNT. */
  getBootCount(): number
  /** SystemClock.elapsedRealtime: milliseconds since boot, sleep included. */
  getElapsedMs(): number
  /** Resolves after `durationMs`. Unlike setTimeout, it also does so with no resumed Activity. */
  waitFor(durationMs: number): Promise<void>
}

export default TurboModuleRegistry.getEnforcing<Spec>("ParaphClock")
