import { nanoid } from "nanoid"
import RNFS from "react-native-fs"

import { downloadFile } from "./downloadFile"
import { convertPathToUri, getExtension } from "./filePaths"
import { removeFile } from "./fileRemoval"
import type { FileStore, StorageDirectory } from "./FileStore"

function getDirectoryPath(directory: StorageDirectory): string {
  return `${RNFS.DocumentDirectoryPath}/${directory}`
}

async function importFile(temporaryPath: string, directory: StorageDirectory): Promise<string> {
  const directoryPath = getDirectoryPath(directory)
  const path = `${directoryPath}/${nanoid()}${getExtension(temporaryPath)}`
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

export const deviceFileStore: FileStore = {
  importFile,
  downloadFile,
  hasFile: (path) => RNFS.exists(path),
  listFiles,
  removeFile,
  removeDirectory: (directory) => removeFile(getDirectoryPath(directory)),
  getUri: convertPathToUri,
}
