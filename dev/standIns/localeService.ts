import { reaction } from "mobx"

import type { LocaleService } from "@/services/locale/LocaleService"

import type { Device } from "../device"

export function createLocaleService(device: Device): LocaleService {
  return {
    getLanguageTags: () => [device.languageTag],
    is24Hour: () => device.is24Hour,
    addChangeListener: (listener) =>
      reaction(
        () => [device.languageTag, device.is24Hour],
        () => listener()
      ),
    // The simulated phone has no native overlay.
    setOverlayHourFormat: () => undefined,
  }
}
