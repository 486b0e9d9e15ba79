import type { Environment } from "../environment"
import { removeUnreferencedFiles } from "../persistence/fileCleanup"
import type { StoredValue } from "../persistence/StoredValue"
import { type Appearance, DEFAULT_APPEARANCE } from "./appearanceSettings"
import { createSoundStore, type SoundStore } from "./SoundStore"
import { createWallpaperSearchStore, type WallpaperSearchStore } from "./WallpaperSearchStore"
import { createWallpaperStore, type WallpaperStore } from "./WallpaperStore"

export type AppearanceDomain = {
  appearanceSettings: StoredValue<Appearance>
  soundStore: SoundStore
  wallpaperStore: WallpaperStore
  wallpaperSearchStore: WallpaperSearchStore
  /** Loads the settings, then removes the files that they do not refer to. */
  loadAppearance(): Promise<void>
}

export function createAppearanceDomain(environment: Environment): AppearanceDomain {
  const appearanceSettings = environment.persistence.openValue("appearance", DEFAULT_APPEARANCE)

  async function loadAppearance(): Promise<void> {
    const paths = appearanceSettings.loadValue().then(() => listFilePaths(appearanceSettings.value))
    await Promise.all([
      removeUnreferencedFiles(environment, "wallpapers", () => paths),
      removeUnreferencedFiles(environment, "sounds", () => paths),
    ])
  }

  return {
    appearanceSettings,
    soundStore: createSoundStore({ ...environment, appearanceSettings }),
    wallpaperStore: createWallpaperStore({ ...environment, appearanceSettings }),
    wallpaperSearchStore: createWallpaperSearchStore(environment),
    loadAppearance,
  }
}

function listFilePaths({ wallpaperPath, soundFiles }: Appearance): string[] {
  const soundPaths = Object.values(soundFiles).map((file) => file?.path)
  return [wallpaperPath, ...soundPaths].flatMap((path) => path ?? [])
}
