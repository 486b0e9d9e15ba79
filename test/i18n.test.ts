import { readdirSync, readFileSync } from "node:fs"
import { join } from "node:path"

import { en } from "@/i18n/en"

const APP_DIRECTORY = join(__dirname, "../app")

function listKeys(strings: object, prefix = ""): string[] {
  return Object.entries(strings).flatMap(([name, value]) =>
    typeof value === "string"
      ? prefix + name.replace(/_(zero|one|other)$/, "")
      : listKeys(value, `${prefix}${name}.`)
  )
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

it("has no string that the app does not use", () => {
  const patterns = readKeyPatterns()

  const unusedKeys = listKeys(en).filter((key) => !patterns.some((pattern) => pattern.test(key)))

  expect(unusedKeys).toEqual([])
})
