import {
  applyHourForm,
  INITIAL_TIME_PIN_CONFIG,
  is24Hour,
  type TimePinConfig,
} from "@core/timePin/timePin"
import { useRootStore } from "@/models/useRootStore"

/** Returns the saved pattern or, for a first one, the time as the lock screen's clock shows it. */
export function useInitialTimePinConfig(): TimePinConfig {
  const { localeStore, lock } = useRootStore()
  const { config } = lock.timePinSettings.value
  if (config) return applyHourForm(config, is24Hour(config))
  return applyHourForm(INITIAL_TIME_PIN_CONFIG, localeStore.is24Hour)
}
