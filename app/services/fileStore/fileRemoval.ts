import RNFS from "react-native-fs"

/** Also resolves when `path` does not exist, which `unlink` reports as an error with no code. */
export async function removeFile(path: string): Promise<void> {
  try {
    await RNFS.unlink(path)
  } catch (error) {
    if (await RNFS.exists(path)) throw error
  }
}

/** Removes the cache files that a library creates without returning their paths. */
export async function removeCacheFiles(namePrefix: string): Promise<void> {
  const entries = await RNFS.readDir(RNFS.CachesDirectoryPath)
  const matchingEntries = entries.filter((entry) => entry.name.startsWith(namePrefix))
  await Promise.all(matchingEntries.map((entry) => removeFile(entry.path)))
}
