import { when } from "mobx"

import { logRejection } from "@/utils/logger"

import type { Appearance, AppearanceEnvironment } from "./appearanceSettings"

/**
 * Removes the file at `path`, unless the settings refer to it. It is also kept while they cannot be
 * written, because their stored copy may still refer to it. It never rejects.
 */
export async function removeUnreferencedFile(
  { appearanceSettings, fileStore }: AppearanceEnvironment,
  path: string
): Promise<void> {
  const isStored = await appearanceSettings.flushValue()
  if (!isStored || isFileReferenced(appearanceSettings.value, path)) return

  await logRejection("Removing an unreferenced file", fileStore.removeFile(path))
}

/**
 * Removes the files of a process that was killed before it stored their paths. Call it at start-up:
 * it lists `directory` first, so that no file imported by this process is a candidate.
 */
export async function removeOrphanedFiles(
  environment: AppearanceEnvironment,
  directory: "sounds" | "wallpapers"
): Promise<void> {
  const { appearanceSettings, fileStore, persistence } = environment
  const paths = await fileStore.listFiles(directory)
  await when(() => appearanceSettings.isLoaded)
  const orphanedPaths = paths.filter((path) => !isFileReferenced(appearanceSettings.value, path))
  if (orphanedPaths.length === 0) return

  // An unreadable value may refer to any of the files.
  if (await persistence.reader.hasUnreadableValues("appearance")) return
  for (const path of orphanedPaths) await removeUnreferencedFile(environment, path)
}

function isFileReferenced({ wallpaperPath, soundFiles }: Appearance, path: string): boolean {
  return path === wallpaperPath || Object.values(soundFiles).some((file) => file?.path === path)
}
