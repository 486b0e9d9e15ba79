// Writes the licenses that Help shows. With --check, fails instead if that file is stale.
// Reads the source map that bundle-android.mjs writes.
import fs from "node:fs"
import path from "node:path"
import process from "node:process"
import { parseArgs } from "node:util"
import prettier from "prettier"

import { listAndroidLibraries } from "./licenses/androidLibraries.mjs"
import { listDesignAssets } from "./licenses/designAssets.mjs"
import { findBundledPackages, listJavaScriptLibraries } from "./licenses/javaScriptPackages.mjs"
import { splitParagraphs } from "./licenses/licenseText.mjs"

const SOURCE_MAP_PATH = "build/android/index.android.bundle.map"
const OUTPUT_PATH = "app/screens/licenses/licenses.json"

/** Stores each paragraph once, because most texts differ only in their copyright line. */
function createLicenseList(librariesByCategory) {
  const libraries = Object.entries(librariesByCategory).flatMap(([category, members]) =>
    members
      .map((library) => ({ ...library, category }))
      .sort((first, second) => first.name.localeCompare(second.name, "en"))
  )
  const paragraphs = [...new Set(libraries.flatMap(({ text }) => splitParagraphs(text)))]
  return {
    libraries: libraries.map(({ name, category, license, text }) => ({
      name,
      category,
      license,
      paragraphIndexes: splitParagraphs(text).map((paragraph) => paragraphs.indexOf(paragraph)),
    })),
    paragraphs,
  }
}

const { values: options } = parseArgs({ options: { check: { type: "boolean" } } })
process.chdir(path.resolve(import.meta.dirname, ".."))

const bundledPackages = findBundledPackages(SOURCE_MAP_PATH)
const licenseList = createLicenseList({
  design: listDesignAssets(),
  android: listAndroidLibraries(bundledPackages),
  javaScript: listJavaScriptLibraries(bundledPackages),
})
const output = await prettier.format(JSON.stringify(licenseList), {
  ...(await prettier.resolveConfig(OUTPUT_PATH)),
  filepath: OUTPUT_PATH,
})

if (!options.check) {
  fs.writeFileSync(OUTPUT_PATH, output)
  process.stdout.write(`Wrote ${OUTPUT_PATH} (${licenseList.libraries.length} libraries)\n`)
} else if (fs.readFileSync(OUTPUT_PATH, "utf8") !== output) {
  throw new Error(`${OUTPUT_PATH} is stale: run "npm run licenses"`)
}
