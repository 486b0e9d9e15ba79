import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from "react-native"

export interface Spec extends TurboModule {
  /** Starts to emit onSettingsChanged. Further calls do nothing. */
  startObserving(): void
  /** With null, the overlay's clock follows the phone. */
  setOverlayHourFormat(is24Hour: boolean | null): void
  /** The language list or the hour format may have changed. It also fires with no Activity. */
  readonly onSettingsChanged: CodegenTypes.EventEmitter<void>
}

export default TurboModuleRegistry.getEnforcing<Spec>("ParaphLocale")
