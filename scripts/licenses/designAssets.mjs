import fs from "node:fs"
import path from "node:path"

import { createStandardText } from "./licenseText.mjs"

const FONT_DIRECTORY = "assets/fonts"
const LICENSE_FILE_BY_FAMILY = { Fraunces: "Fraunces-OFL.txt", Inter: "OFL.txt" }

/** The drawings. phosphor-react-native's own license names only the author of that package. */
const PHOSPHOR = {
  name: "Phosphor Icons",
  license: "MIT",
  notice: "Copyright (c) 2020 Phosphor Icons",
}

function readFont(family) {
  const fileName = LICENSE_FILE_BY_FAMILY[family]
  if (!fileName) throw new Error(`LICENSE_FILE_BY_FAMILY must have an entry for ${family}`)
  const text = fs.readFileSync(path.join(FONT_DIRECTORY, fileName), "utf8")
  return { name: family, license: "OFL-1.1", text }
}

export function listDesignAssets() {
  const families = new Set(
    fs
      .readdirSync(FONT_DIRECTORY)
      .filter((fileName) => /\.[ot]tf$/.test(fileName))
      .map((fileName) => fileName.split("-")[0])
  )
  return [...[...families].map(readFont), { ...PHOSPHOR, text: createStandardText(PHOSPHOR) }]
}
