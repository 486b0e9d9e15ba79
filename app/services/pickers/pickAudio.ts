import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from "@react-native-documents/picker"
import RNFS from "react-native-fs"

import { convertUriToPath, getExtension } from "@/services/fileStore/filePaths"
import { removeFile } from "@/services/fileStore/fileRemoval"

import type { PickedAudio } from "./Pickers"

export async function pickAudio(): Promise<PickedAudio | null> {
  try {
    // A document provider can omit both the name and the size.
    const [{ uri, name, size }] = await pick({ type: types.audio })
    const displayName = name ?? uri.slice(uri.lastIndexOf("/") + 1)
    return {
      name: displayName,
      sizeBytes: size ?? (await measureSizeBytes(uri)),
      copyToCache: () => copyToCache(uri, getExtension(displayName)),
    }
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null
    throw error
  }
}

async function copyToCache(uri: string, extension = ""): Promise<string> {
  // A display name is not always a valid file name. Each copy gets a directory of its own.
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: `audio${extension}` }],
    destination: "cachesDirectory",
  })
  if (copy.status === "error") throw new Error(`Cannot copy uri ${uri}: ${copy.copyError}`)
  return convertUriToPath(copy.localUri)
}

async function measureSizeBytes(uri: string): Promise<number> {
  const path = await copyToCache(uri)
  const { size } = await RNFS.stat(path)
  await removeFile(path)
  return size
}
