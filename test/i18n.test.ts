import { readdirSync, readFileSync } from "node:fs"
import { join } from "node:path"
import { format } from "date-fns/format"

import { getLanguageCode } from "@core/locale/languageTag"
import { LANGUAGE_LOADERS } from "@/i18n/languages"

import {
  LANGUAGE_CODES,
  readAndroidFile,
  readAndroidTexts,
  readCatalogTexts,
  type Texts,
} from "./support/translations"

const APP_DIRECTORY = join(__dirname, "../app")

/** Excludes "_zero", which i18next uses for a count of 0 in every language. */
const PLURAL_SUFFIX = /_(one|two|few|many|other)$/
/** i18next's values and nested keys, and Android's format specifiers. */
const PLACEHOLDER = /\{\{.*?\}\}|\$t\(.*?\)|%(\d\$)?[ds]/g
const COUNT_PLACEHOLDER = /\{\{count\b|%(\d\$)?d/

/** The texts that spell out a control's label instead of nesting it with `$t`. */
const NAMED_CONTROLS = [
  ["help.openIntruderTab", "home.tabs.IntruderTab"],
  ["help.forgottenGesture.step3", "home.tabs.LockTab"],
  ["help.missingAlerts.summary", "home.tabs.IntruderTab"],
  ["help.missingAlerts.step1", "home.tabs.IntruderTab"],
  ["help.missingLock.step1", "home.tabs.LockTab"],
  ["help.missingPhone.before.step1", "home.tabs.IntruderTab"],
  ["help.uninstall.pause.text", "home.tabs.LockTab"],
  ["intruderLog.emptyMessageOff", "intruder.takePhoto"],
  ["lockOptions.delay.note", "home.lockNow"],
  ["lockOptions.loadFailed", "lockOptions.delay.label"],
  ["lockOptions.loadFailed", "lockOptions.fingerprint.label"],
  ["privacy.limits.encryption.text", "lockOptions.fingerprint.label"],
  ["privacy.transfers.sharing.text", "intruderRecord.openMap"],
  ["privacy.transfers.sharing.text", "intruderRecord.share"],
  ["protection.guides.lockTest.step2", "lockOptions.delay.label"],
  ["protection.guides.screenLock.step3", "home.tabs.LockTab"],
  ["protection.guides.screenLock.step3", "lockOptions.fingerprint.label"],
  ["recorder.placeholder.complete", "common.save"],
  ["recorder.placeholder.multi", "recorder.done"],
  ["recorder.placeholder.repeatedSignature", "recorder.done"],
  ["recorder.placeholder.signature", "recorder.done"],
  ["recorder.placeholder.single", "recorder.done"],
  ["recorder.problem.longPause_other", "common.clear"],
  ["recorder.problem.multipleStrokes", "gestures.kind.multi"],
  ["recorder.strength.trail", "home.tabs.AppearanceTab"],
  ["timePin.savedUnused", "home.mode.both"],
  ["timePin.savedUnused", "home.mode.timePin"],
]

function filterKeys(texts: Texts, predicate: (text: string, key: string) => boolean) {
  return Object.keys(texts).filter((key) => predicate(texts[key], key))
}

/** Returns the English keys, with one plural form for each category of `languageCode`. */
function listExpectedKeys(englishTexts: Texts, languageCode: string) {
  const { pluralCategories } = new Intl.PluralRules(languageCode).resolvedOptions()
  return Object.keys(englishTexts).flatMap((key) =>
    pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
  )
}

function formatPlaceholders(text = "") {
  return [...new Set(text.match(PLACEHOLDER))].sort().join(" ")
}

/** For example, "EMd" for "EEEE, d 'de' MMMM". */
function formatDateFields(pattern: string) {
  return [...new Set(pattern.replace(/'.*?'/g, "").match(/[a-z]/gi))].sort().join("")
}

/** Returns a pattern for each key, or key prefix, in the source. `${...}` matches one segment. */
function readKeyPatterns() {
  const source = readdirSync(APP_DIRECTORY, { recursive: true })
    .filter((path) => /(?<!\.test)\.tsx?$/.test(path))
    .map((path) => readFileSync(join(APP_DIRECTORY, path), "utf8"))
    .join("\n")
  const literals = source.replace(/\$\{[^}]*\}/g, "*").match(/(?<=["`])\w+(\.[\w*]+)+(?=["`])/g)
  return literals.map((literal) => new RegExp(`^${literal.replaceAll("*", "\\w+")}($|\\.)`))
}

describe.each(LANGUAGE_CODES)("language %s", (languageCode) => {
  describe.each([
    ["the catalog", readCatalogTexts],
    ["strings.xml", readAndroidTexts],
  ])("%s", (_name, readTexts) => {
    const englishTexts = readTexts("en")
    const expectedKeys = new Set(listExpectedKeys(englishTexts, languageCode))
    let texts: Texts

    beforeAll(() => {
      texts = readTexts(languageCode)
    })

    it("lacks no text or plural form", () => {
      expect([...expectedKeys].filter((key) => !(key in texts))).toEqual([])
    })

    it("has no extra text", () => {
      expect(filterKeys(texts, (_text, key) => !expectedKeys.has(key))).toEqual([])
    })

    it("has no empty text", () => {
      expect(filterKeys(texts, (text) => text.trim() === "")).toEqual([])
    })

    it("has the placeholders of English", () => {
      const invalidKeys = filterKeys(texts, (text, key) => {
        const englishText = englishTexts[key.replace(PLURAL_SUFFIX, "_other")]
        return formatPlaceholders(text) !== formatPlaceholders(englishText)
      })

      expect(invalidKeys).toEqual([])
    })

    it("has plural forms wherever words accompany a count", () => {
      const keysWithCount = filterKeys(
        texts,
        (text) => COUNT_PLACEHOLDER.test(text) && /\p{L}/u.test(text.replace(PLACEHOLDER, ""))
      )

      expect(keysWithCount.filter((key) => !PLURAL_SUFFIX.test(key))).toEqual([])
    })
  })

  it("has no unescaped apostrophe or quotation mark in strings.xml", () => {
    const texts = readAndroidTexts(languageCode)

    expect(filterKeys(texts, (text) => /(?<!\\)['"]/.test(text))).toEqual([])
  })

  it("states its code in strings.xml", () => {
    expect(readAndroidTexts(languageCode).language_code).toBe(languageCode)
  })

  it("has the fields of English in each date pattern", () => {
    const englishTexts = readCatalogTexts("en")

    const invalidKeys = filterKeys(
      readCatalogTexts(languageCode),
      (pattern, key) =>
        key.startsWith("datePattern.") &&
        formatDateFields(pattern) !== formatDateFields(englishTexts[key])
    )

    expect(invalidKeys).toEqual([])
  })

  it("has no full stop after a time that can end in one", () => {
    const { catalog, dateLocale } = LANGUAGE_LOADERS[languageCode]()
    const time = format(0, catalog.datePattern.time12, { locale: dateLocale })

    const invalidKeys = filterKeys(readCatalogTexts(languageCode), (text) =>
      text.replaceAll("{{time}}", time).includes("..")
    )

    expect(invalidKeys).toEqual([])
  })

  it.each(NAMED_CONTROLS)("in %s, contains the label %s", (key, labelKey) => {
    const texts = readCatalogTexts(languageCode)

    expect(texts[key]).toContain(texts[labelKey])
  })

  it("has the lock screen's date pattern on the overlay", () => {
    const overlayPattern = readAndroidTexts(languageCode).overlay_date_format.replaceAll("\\", "")

    expect(overlayPattern).toBe(readCatalogTexts(languageCode)["datePattern.longWithWeekday"])
  })
})

it("registers every language that has a catalog", () => {
  expect(Object.keys(LANGUAGE_LOADERS).sort()).toEqual(LANGUAGE_CODES)
})

it.each([
  ["src/main/res/xml/locale_config.xml", /(?<=<locale android:name=")[\w-]+/g],
  ["build.gradle", /(?<=localeFilters.*")[\w-]+/g],
])("lists the supported languages in %s", (path, tagPattern) => {
  const listedCodes = readAndroidFile(path).match(tagPattern).map(getLanguageCode)

  expect(listedCodes.sort()).toEqual(Object.keys(LANGUAGE_LOADERS).sort())
})

it("has no string that the app does not use", () => {
  const patterns = readKeyPatterns()
  const keys = Object.keys(readCatalogTexts("en")).map((key) =>
    key.replace(/_(zero|one|other)$/, "")
  )

  const unusedKeys = keys.filter((key) => !patterns.some((pattern) => pattern.test(key)))

  expect(unusedKeys).toEqual([])
})
