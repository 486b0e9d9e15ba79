import type { Environment } from "../environment"
import type { StoredValue } from "../persistence/StoredValue"
import { type Appearance, DEFAULT_APPEARANCE } from "./appearanceSettings"
import { removeOrphanedFiles } from "./fileCleanup"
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
    await Promise.all([
      appearanceSettings.loadValue().then(wallpaperStore.migrateLastPhoto),
      removeOrphanedFiles(dependencies, "wallpapers"),
      removeOrphanedFiles(dependencies, "sounds"),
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
