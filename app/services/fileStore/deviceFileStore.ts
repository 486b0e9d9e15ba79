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

export const deviceFileStore: FileStore = {
  importFile,
  downloadFile,
  hasFile: (path) => RNFS.exists(path),
  removeFile,
  removeDirectory: (directory) => removeFile(getDirectoryPath(directory)),
  getUri: convertPathToUri,
}
