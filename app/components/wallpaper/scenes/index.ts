import type { BundledWallpaperName } from "@/config/appearance"

import { aurora } from "./aurora"
import { dunes } from "./dunes"
import { orbit } from "./orbit"
import { peaks } from "./peaks"
import { petals } from "./petals"
import type { Scene } from "./Scene"

export const SCENES: Record<BundledWallpaperName, Scene> = {
  aurora,
  peaks,
  orbit,
  petals,
  ...dunes,
}
