import { readdirSync, readFileSync } from "node:fs"
import { join } from "node:path"

const ROOT_DIRECTORY = join(__dirname, "../..")

/** Every language that has a directory in app/i18n. */
export const LANGUAGE_CODES = readdirSync(join(ROOT_DIRECTORY, "app/i18n"), { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map((entry) => entry.name)

/** Texts by key. The key of a plural form ends in its category, as in "tipCount_one". */
export type Texts = Record<string, string>

export function readAndroidFile(path: string) {
  return readFileSync(join(ROOT_DIRECTORY, "android/app", path), "utf8")
}

export function readCatalogTexts(languageCode: string): Texts {
  const catalog = jest.requireActual(`../../app/i18n/${languageCode}`)[languageCode]
  return Object.fromEntries(listEntries(catalog))
}

/** Leaves out the strings that are marked as not translatable. */
export function readAndroidTexts(languageCode: string): Texts {
  const directory = languageCode === "en" ? "values" : `values-${languageCode}`
  const xml = readAndroidFile(`src/main/res/${directory}/strings.xml`)
  const texts = {}
  for (const [, name, text] of xml.matchAll(/<string name="(\w+)">(.*?)<\/string>/gs)) {
    texts[name] = text
  }
  for (const [, name, items] of xml.matchAll(/<plurals name="(\w+)">(.*?)<\/plurals>/gs)) {
    for (const [, category, text] of items.matchAll(/<item quantity="(\w+)">(.*?)<\/item>/gs)) {
      texts[`${name}_${category}`] = text
    }
  }
  return texts
}

function listEntries(strings: object, prefix = ""): [string, string][] {
  return Object.entries(strings).flatMap(([name, value]) =>
    typeof value === "string" ? [[prefix + name, value]] : listEntries(value, `${prefix}${name}.`)
  )
}
