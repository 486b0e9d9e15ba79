// Hermes has no Intl.PluralRules, and i18next would then apply English rules to every language.
import "intl-pluralrules"

import type { Locale } from "date-fns/locale"
import { createInstance } from "i18next"
import { observable, runInAction } from "mobx"
import { initReactI18next } from "react-i18next"

import { DEFAULT_LANGUAGE_TAG, getLanguageCode, selectLanguageTag } from "@core/locale/languageTag"

import { en } from "./en"
import { monthFirstDatePattern } from "./en/datePattern"
import { LANGUAGE_LOADERS } from "./languages"

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en }
  }
}

const MONTH_FIRST_RESOURCES = { translation: { datePattern: monthFirstDatePattern } }

const activeTag = observable.box(DEFAULT_LANGUAGE_TAG)

export const i18n = createInstance()

void i18n.use(initReactI18next).init({
  lng: DEFAULT_LANGUAGE_TAG,
  fallbackLng: "en",
  resources: {
    en: { translation: en },
    "en-CA": MONTH_FIRST_RESOURCES,
    "en-PH": MONTH_FIRST_RESOURCES,
    "en-PR": MONTH_FIRST_RESOURCES,
    "en-US": MONTH_FIRST_RESOURCES,
  },
  initAsync: false,
  // The strings go to native text views and plain-text mail, never to HTML.
  interpolation: { escapeValue: false },
})

/** Switches, synchronously, to the first supported language among `preferredTags`. */
export function applyLanguage(preferredTags: string[]): void {
  const languageTag = selectLanguageTag(preferredTags, Object.keys(LANGUAGE_LOADERS))
  if (languageTag === activeTag.get()) return
  const languageCode = getLanguageCode(languageTag)
  if (!i18n.hasResourceBundle(languageCode, "translation")) {
    i18n.addResourceBundle(languageCode, "translation", LANGUAGE_LOADERS[languageCode]().catalog)
  }
  void i18n.changeLanguage(languageTag)
  runInAction(() => activeTag.set(languageTag))
}

/** It is observable, so an observer that formats a date renders again in a new language. */
export function getDateLocale(): Locale {
  return LANGUAGE_LOADERS[getLanguageCode(activeTag.get())]().dateLocale
}
