import { type TurboModule, TurboModuleRegistry } from "react-native"

export interface Spec extends TurboModule {
  /** Resolves after `durationMs`. Unlike setTimeout, it also does so with no resumed Activity. */
  waitFor(durationMs: number): Promise<void>
}

export default TurboModuleRegistry.getEnforcing<Spec>("ParaphTimer")
