import { logRejection } from "@/utils/logger"

import type { Environment } from "../environment"

/**
 * Removes a file that the stores no longer refer to. The file is kept if that change cannot be
 * written, because the stored data then still refers to it.
 */
export async function removeUnusedFile(
  { fileStore, persistence }: Environment,
  path: string
): Promise<void> {
  const isWritten = await persistence.writer.flushWrites()
  if (isWritten) await logRejection("Removing an unused file", fileStore.removeFile(path))
}

/**
 * Removes the files of a process that was killed before it stored their paths. Call it at start-up:
 * it lists `directory` first, so that no file imported by this process is a candidate.
 */
export async function removeUnreferencedFiles(
  { fileStore, persistence }: Environment,
  directory: "sounds" | "wallpapers",
  loadReferencedPaths: () => Promise<string[]>
): Promise<void> {
  const storedPaths = await fileStore.listFiles(directory)
  const referencedPaths = new Set(await loadReferencedPaths())
  const unreferencedPaths = storedPaths.filter((path) => !referencedPaths.has(path))
  if (unreferencedPaths.length === 0) return
  // An unreadable value may refer to any of the files.
  if (await persistence.reader.hasUnreadableValues("appearance")) return
  for (const path of unreferencedPaths) await fileStore.removeFile(path)
}
