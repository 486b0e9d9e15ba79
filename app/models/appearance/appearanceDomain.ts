import type { Environment } from "../environment"
import { removeUnreferencedFiles } from "../persistence/fileCleanup"
import type { StoredValue } from "../persistence/StoredValue"
import { type Appearance, DEFAULT_APPEARANCE } from "./appearanceSettings"
import { createPhotoImportStore, type PhotoImportStore } from "./PhotoImportStore"
import { createSoundPickerStore, type SoundPickerStore } from "./SoundPickerStore"
import { createSoundStore, type SoundStore } from "./SoundStore"
import { createWallpaperSearchStore, type WallpaperSearchStore } from "./WallpaperSearchStore"
import { createWallpaperStore, type WallpaperStore } from "./WallpaperStore"

export type AppearanceDomain = {
  appearanceSettings: StoredValue<Appearance>
  photoImportStore: PhotoImportStore
  soundStore: SoundStore
  soundPickerStore: SoundPickerStore
  wallpaperStore: WallpaperStore
  wallpaperSearchStore: WallpaperSearchStore
  /** Loads the settings, removes the files that they do not refer to, and migrates an old photo. */
  loadAppearance(): Promise<void>
}

export function createAppearanceDomain(environment: Environment): AppearanceDomain {
  const appearanceSettings = environment.persistence.openValue("appearance", DEFAULT_APPEARANCE)
  const dependencies = { ...environment, appearanceSettings }
  const soundStore = createSoundStore(dependencies)
  const photoImportStore = createPhotoImportStore(environment)
  const { cancelImport } = photoImportStore
  const wallpaperStore = createWallpaperStore({ ...dependencies, cancelImport })

  async function loadAppearance(): Promise<void> {
    const paths = appearanceSettings.loadValue().then(() => listFilePaths(appearanceSettings.value))
    await Promise.all([
      removeUnreferencedFiles(environment, "wallpapers", () => paths),
      removeUnreferencedFiles(environment, "sounds", () => paths),
      paths.then(wallpaperStore.migrateLastPhoto),
    ])
  }

  return {
    appearanceSettings,
    photoImportStore,
    soundStore,
    soundPickerStore: createSoundPickerStore({ ...dependencies, soundStore }),
    wallpaperStore,
    wallpaperSearchStore: createWallpaperSearchStore(environment),
    loadAppearance,
  }
}

function listFilePaths({ wallpaperPath, soundFiles }: Appearance): string[] {
  const soundPaths = Object.values(soundFiles).map((file) => file?.path)
  return [wallpaperPath, ...soundPaths].flatMap((path) => path ?? [])
}
