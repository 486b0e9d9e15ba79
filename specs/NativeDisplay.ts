import { type TurboModule, TurboModuleRegistry } from "react-native"

/** In dp, for the current rotation. The size includes the area of the system bars. */
export type NativeDisplayMetrics = {
  width: number
  height: number
  cutoutTop: number
  cutoutRight: number
  cutoutBottom: number
  cutoutLeft: number
}

export interface Spec extends TurboModule {
  /** Synchronous, and needs no Activity, so it answers while the screen is off. */
  getDisplayMetrics(): NativeDisplayMetrics
}

export default TurboModuleRegistry.getEnforcing<Spec>("ParaphDisplay")
