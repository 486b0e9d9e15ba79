import { nanoid } from "nanoid"
import RNFS from "react-native-fs"

import { applyTimeout } from "@/services/clock/applyTimeout"
import { deviceClock } from "@/services/clock/deviceClock"

import { removeFile } from "./fileRemoval"

const SOCKET_TIMEOUT_MS = 10_000
/** Bounds the whole download, because react-native-fs drops `readTimeout` after a redirect. */
const DOWNLOAD_TIMEOUT_MS = 60_000

export async function downloadFile(
  url: string,
  onProgress: (progress: number) => void
): Promise<string> {
  const path = `${RNFS.CachesDirectoryPath}/${nanoid()}`
  const download = RNFS.downloadFile({
    fromUrl: url,
    toFile: path,
    connectionTimeout: SOCKET_TIMEOUT_MS,
    readTimeout: SOCKET_TIMEOUT_MS,
    progressInterval: 100,
    progress: ({ bytesWritten, contentLength }) => {
      // contentLength is -1 when the response has no Content-Length header.
      if (contentLength > 0) onProgress(bytesWritten / contentLength)
    },
  })

  try {
    const { statusCode } = await applyTimeout(download.promise, DOWNLOAD_TIMEOUT_MS, deviceClock)
    if (statusCode !== 200) throw new Error(`statusCode must be 200, received ${statusCode}`)
    return path
  } catch (error) {
    RNFS.stopDownload(download.jobId)
    await removeFile(path)
    // A stopped download still creates its file when the response headers arrive later.
    void Promise.allSettled([download.promise]).then(() => removeFile(path))
    throw error
  }
}
