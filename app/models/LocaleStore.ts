import { autorun } from "mobx"
import { getEnv, type Instance, types } from "mobx-state-tree"

import { applyLanguage } from "@/i18n"
import { logError } from "@/utils/logger"

import type { Environment } from "./environment"
import type { StoredData } from "./persistence/storageKeys"
import type { StoredValue } from "./persistence/StoredValue"

type Dependencies = Environment & {
  appearanceSettings: StoredValue<StoredData<"appearance">>
  lockSettings: StoredValue<StoredData<"settings">>
}

/** Applies the phone's language, and decides the hour format in which times are shown. */
const LocaleModel = types
  .model("LocaleStore")
  .volatile(() => ({ isPhone24Hour: false }))
  .views((self) => {
    const { appearanceSettings, lockSettings } = getEnv<Dependencies>(self)
    return {
      /** null while the hour format follows the phone. */
      get fixed24Hour(): boolean | null {
        const defaultValue = lockSettings.value.usesPhoneHourFormat ? null : false
        return appearanceSettings.value.clock.h24 ?? defaultValue
      },
      get is24Hour(): boolean {
        return this.fixed24Hour ?? self.isPhone24Hour
      },
    }
  })
  .actions((self) => ({
    applyPhoneSettings(): void {
      const { locale } = getEnv<Dependencies>(self)
      try {
        applyLanguage(locale.getLanguageTags())
        self.isPhone24Hour = locale.is24Hour()
      } catch (error) {
        logError("Reading the locale", error)
      }
    },
  }))
  .actions((self) => ({
    /** Applies the phone's settings now and at each change. It never throws. */
    startObserving(): void {
      const { appearanceSettings, locale, lockSettings } = getEnv<Dependencies>(self)
      self.applyPhoneSettings()
      try {
        locale.addChangeListener(self.applyPhoneSettings)
      } catch (error) {
        logError("Observing the locale", error)
      }
      autorun(() => {
        const isLoaded = appearanceSettings.isLoaded && lockSettings.isLoaded
        if (isLoaded) locale.setOverlayHourFormat(self.fixed24Hour)
      })
    },
  }))

export type LocaleStore = Instance<typeof LocaleModel>

export function createLocaleStore(dependencies: Dependencies): LocaleStore {
  return LocaleModel.create({}, dependencies)
}
