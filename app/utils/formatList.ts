import { i18n } from "@/i18n"

/** Joins items that each stand alone. Inside a sentence, they would have to be inflected. */
export function formatList(items: string[]): string {
  return items.join(i18n.t("common.listSeparator"))
}
