import { nanoid } from "nanoid"
import RNFS from "react-native-fs"

import { downloadFile } from "./downloadFile"
import { convertPathToUri, getExtension } from "./filePaths"
import { removeFile } from "./fileRemoval"
import type { FileStore, StorageDirectory } from "./FileStore"

/** The document picker puts each copy in a directory whose name is a UUID. */
const PICKER_DIRECTORY_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/

function getDirectoryPath(directory: StorageDirectory): string {
  return `${RNFS.DocumentDirectoryPath}/${directory}`
}

async function importFile(
  temporaryPath: string,
  directory: StorageDirectory,
  namePrefix = ""
): Promise<string> {
  const directoryPath = getDirectoryPath(directory)
  const path = `${directoryPath}/${namePrefix}${nanoid()}${getExtension(temporaryPath)}`
  try {
    await RNFS.mkdir(directoryPath)
    await RNFS.moveFile(temporaryPath, path)
    return path
  } catch (error) {
    // moveFile copies when it cannot rename, so a full disk can leave a partial file at `path`.
    await Promise.all([removeFile(temporaryPath), removeFile(path)])
    throw error
  }
}

async function listFiles(directory: StorageDirectory): Promise<string[]> {
  const directoryPath = getDirectoryPath(directory)
  if (!(await RNFS.exists(directoryPath))) return []
  // The paths are built as importFile builds them, because they are compared with stored ones.
  return (await RNFS.readDir(directoryPath)).map(({ name }) => `${directoryPath}/${name}`)
}

/** The other directories in the cache belong to libraries that manage them, such as image_cache. */
async function removeTemporaryFiles(): Promise<void> {
  const entries = await RNFS.readDir(RNFS.CachesDirectoryPath)
  const temporaryEntries = entries.filter(
    (entry) => entry.isFile() || PICKER_DIRECTORY_PATTERN.test(entry.name)
  )
  await Promise.all(temporaryEntries.map((entry) => removeFile(entry.path)))
}

export const deviceFileStore: FileStore = {
  importFile,
  downloadFile,
  hasFile: (path) => RNFS.exists(path),
  listFiles,
  removeFile,
  removeTemporaryFiles,
  getUri: convertPathToUri,
}
