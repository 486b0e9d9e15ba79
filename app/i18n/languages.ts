import type { Locale } from "date-fns/locale"
import { enUS as englishDates } from "date-fns/locale/en-US"

import type { Catalog } from "./Catalog"
import { en } from "./en"

type Language = { catalog: Catalog; dateLocale: Locale }

/**
 * The supported languages, by ISO 639-1 code. Metro evaluates an import at its first use, so the
 * functions keep the other languages out of start-up.
 */
export const LANGUAGE_LOADERS: Record<string, () => Language> = {
  en: () => ({ catalog: en, dateLocale: englishDates }),
}
