import { getLocales, uses24HourClock } from "react-native-localize"

import NativeLocale from "@specs/NativeLocale"

import type { LocaleService } from "./LocaleService"

// react-native-localize reads Android's current values on every call, but has no change event.
export const deviceLocaleService: LocaleService = {
  getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
  is24Hour: uses24HourClock,
  addChangeListener(listener) {
    const subscription = NativeLocale.onSettingsChanged(listener)
    NativeLocale.startObserving()
    return () => subscription.remove()
  },
  setOverlayHourFormat: (is24Hour) => NativeLocale.setOverlayHourFormat(is24Hour),
}
