export const DEFAULT_LANGUAGE_TAG = "en-GB"

/** For example, "de" for "de-AT". */
export function getLanguageCode(languageTag: string): string {
  return languageTag.split("-")[0]
}

/** Returns the first of `preferredTags` whose language is supported, in whichever region. */
export function selectLanguageTag(preferredTags: string[], supportedCodes: string[]): string {
  const supportedTag = preferredTags.find((tag) => supportedCodes.includes(getLanguageCode(tag)))
  return supportedTag ?? DEFAULT_LANGUAGE_TAG
}
