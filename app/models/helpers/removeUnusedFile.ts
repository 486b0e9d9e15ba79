import type { Environment } from "./environment"

/**
 * Removes a file that the stores no longer refer to. The file is kept if that change cannot be
 * written, because the stored data then still refers to it.
 */
export async function removeUnusedFile(
  { fileStore, persistence }: Environment,
  path: string
): Promise<void> {
  const isWritten = await persistence.writer.flushWrites()
  if (isWritten) await fileStore.removeFile(path).catch(console.error)
}
