import { readFileSync } from "node:fs"
import { join } from "node:path"

import { BUNDLED_SOUNDS } from "@/config/sounds"

const RESOURCE_DIRECTORY = join(__dirname, "../../../android/app/src/main/res/raw")

it.each(Object.values(BUNDLED_SOUNDS).flat())("bundles %s as a WAV resource", (name) => {
  const content = readFileSync(join(RESOURCE_DIRECTORY, `${name}.wav`))

  expect(content.toString("ascii", 8, 12)).toBe("WAVE")
})
