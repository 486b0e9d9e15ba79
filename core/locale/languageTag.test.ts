import { selectLanguageTag } from "./languageTag"

it.each([
  [["de-AT"], "de-AT"],
  [["pt-PT"], "pt-PT"],
  [["ja-JP", "fr-FR", "de-DE"], "fr-FR"],
  [["en-US", "de-DE"], "en-US"],
  [["zh-Hans-CN", "ja-JP"], "en-GB"],
  [["frr-DE"], "en-GB"],
  [[], "en-GB"],
])("for the preferences %j selects %s", (preferredTags, expectedTag) => {
  expect(selectLanguageTag(preferredTags, ["en", "de", "fr", "pt"])).toBe(expectedTag)
})
