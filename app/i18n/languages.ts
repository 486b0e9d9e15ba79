import type { Locale } from "date-fns/locale"
import { de as germanDates } from "date-fns/locale/de"
import { enUS as englishDates } from "date-fns/locale/en-US"
import { es as spanishDates } from "date-fns/locale/es"
import { fr as frenchDates } from "date-fns/locale/fr"
import { ptBR as portugueseDates } from "date-fns/locale/pt-BR"

import type { Catalog } from "./Catalog"
import { de } from "./de"
import { en } from "./en"
import { es } from "./es"
import { fr } from "./fr"
import { pt } from "./pt"

type Language = { catalog: Catalog; dateLocale: Locale }

/**
 * The supported languages, by ISO 639-1 code. Metro evaluates an import at its first use, so the
 * functions keep the other languages out of start-up.
 */
export const LANGUAGE_LOADERS: Record<string, () => Language> = {
  de: () => ({ catalog: de, dateLocale: germanDates }),
  en: () => ({ catalog: en, dateLocale: englishDates }),
  es: () => ({ catalog: es, dateLocale: spanishDates }),
  fr: () => ({ catalog: fr, dateLocale: frenchDates }),
  pt: () => ({ catalog: pt, dateLocale: portugueseDates }),
}
