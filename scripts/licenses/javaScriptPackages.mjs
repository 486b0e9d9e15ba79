import fs from "node:fs"
import path from "node:path"

import { createStandardText } from "./licenseText.mjs"

const PACKAGE_DIRECTORY = /^.*node_modules\/(@[^/]+\/)?[^/]+/
const LICENSE_FILE_NAME = /^(licen[cs]e|copying|notice)/i

/** Returns the directory of each package in the bundle, with the source of its first module. */
export function findBundledPackages(sourceMapPath) {
  const { sources, sourcesContent } = JSON.parse(fs.readFileSync(sourceMapPath, "utf8"))
  const directories = sources.map(
    (source) => source.replaceAll(path.sep, "/").match(PACKAGE_DIRECTORY)?.[0]
  )
  return [...new Set(directories)]
    .filter((directory) => directory !== undefined)
    .sort()
    .map((directory) => ({
      directory,
      firstSource: sourcesContent[directories.indexOf(directory)],
    }))
}

function readPackageLicense({ directory, firstSource }) {
  const manifest = JSON.parse(fs.readFileSync(path.join(directory, "package.json"), "utf8"))
  const { name } = manifest
  // `licenses` is the deprecated form.
  const license = manifest.license ?? manifest.licenses?.map(({ type }) => type).join(" OR ")
  if (typeof license !== "string") throw new Error(`package.json of ${name} must name a license`)

  const fileTexts = fs
    .readdirSync(directory)
    .filter((fileName) => LICENSE_FILE_NAME.test(fileName))
    .sort()
    .map((fileName) => fs.readFileSync(path.join(directory, fileName), "utf8"))
  if (fileTexts.length > 0) return { name, license, text: fileTexts.join("\n\n") }

  // A package from a monorepo often ships no license file.
  const author = manifest.author?.name ?? manifest.author ?? `the authors of ${name}`
  const notice = firstSource.match(/Copyright \(c\) .+/)?.[0] ?? `Copyright (c) ${author}`
  return { name, license, text: createStandardText({ license, notice }) }
}

/** Several versions of one package are listed once. */
export function listJavaScriptLibraries(bundledPackages) {
  const libraries = bundledPackages.map(readPackageLicense)
  return [...new Map(libraries.map((library) => [library.name, library])).values()]
}
