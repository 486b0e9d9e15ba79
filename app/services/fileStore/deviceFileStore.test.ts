import RNFS from "react-native-fs"

import { TimeoutError } from "@/services/clock/applyTimeout"

import { deviceFileStore } from "./deviceFileStore"

jest.mock("react-native", () => ({
  TurboModuleRegistry: {
    getEnforcing: () => ({
      waitFor: (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs)),
    }),
  },
}))
jest.mock("react-native-fs", () => ({
  ...jest.requireActual("./__fixtures__/memoryFileSystem").memoryFileSystem,
  mkdir: jest.fn(),
  downloadFile: jest.fn(),
  stopDownload: jest.fn(),
}))

jest.useFakeTimers()

beforeEach(() => {
  jest.clearAllMocks()
  RNFS.fileSizes.clear()
})

it("removes the temporary files, but not the caches that libraries manage", async () => {
  const fileNames = ["VisionCamera_1.jpg", "resized.JPEG", "download"]
  const directoryNames = ["0b9f3c1e-52a7-4d0c-9e61-7f2a8c4d5b36", "image_cache", "http-cache"]
  const entries = [...fileNames, ...directoryNames].map((name) => ({
    name,
    path: `/cache/${name}`,
    isFile: () => fileNames.includes(name),
  }))
  entries.forEach(({ path }) => RNFS.fileSizes.set(path, 1))
  jest.spyOn(RNFS, "readDir").mockResolvedValueOnce(entries)

  await deviceFileStore.removeTemporaryFiles()

  expect(RNFS.listPaths()).toEqual(["/cache/image_cache", "/cache/http-cache"])
})

describe("importFile", () => {
  function importPhoto() {
    RNFS.fileSizes.set("/cache/photo.JPEG", 100)
    return deviceFileStore.importFile("/cache/photo.JPEG", "photos")
  }

  it("moves the temporary file", async () => {
    const path = await importPhoto()

    expect(RNFS.listPaths()).toEqual([path])
  })

  it("keeps the extension in the destination directory", async () => {
    expect(await importPhoto()).toMatch(/^\/files\/photos\/[\w-]+\.jpeg$/)
  })

  it("gives files of the same name different paths", async () => {
    expect(await importPhoto()).not.toBe(await importPhoto())
  })

  it("leaves no file when the disk fills during the move", async () => {
    jest.spyOn(RNFS, "moveFile").mockImplementationOnce(async (_sourcePath, destinationPath) => {
      RNFS.fileSizes.set(destinationPath, 10)
      throw new Error("ENOSPC")
    })

    await expect(importPhoto()).rejects.toThrow("ENOSPC")

    expect(RNFS.listPaths()).toEqual([])
  })
})

describe("removeFile", () => {
  it("resolves when the file does not exist", async () => {
    await expect(deviceFileStore.removeFile("/files/missing")).resolves.toBeUndefined()
  })

  it("rejects when the file remains", async () => {
    RNFS.fileSizes.set("/files/photo", 100)
    jest.spyOn(RNFS, "unlink").mockRejectedValueOnce(new Error("EACCES"))

    await expect(deviceFileStore.removeFile("/files/photo")).rejects.toThrow("EACCES")
  })
})

describe("downloadFile", () => {
  /** Starts a download whose native side the test controls. `outcome` is the path or the error. */
  function startDownload() {
    const nativeJob = {}
    const promise = new Promise((resolve, reject) => Object.assign(nativeJob, { resolve, reject }))
    RNFS.downloadFile.mockImplementationOnce(({ toFile, progress }) => {
      nativeJob.writeFile = () => RNFS.fileSizes.set(toFile, 100)
      nativeJob.emitProgress = progress
      return { jobId: 7, promise }
    })
    const onProgress = jest.fn()
    const outcome = deviceFileStore
      .downloadFile("https://images.invalid/photo", onProgress)
      .catch((error) => error)
    return { nativeJob, onProgress, outcome }
  }

  it("resolves with the path of the downloaded file", async () => {
    const { nativeJob, outcome } = startDownload()

    nativeJob.writeFile()
    nativeJob.resolve({ statusCode: 200 })

    expect(await deviceFileStore.hasFile(await outcome)).toBe(true)
  })

  it("reports progress as a fraction", () => {
    const { nativeJob, onProgress } = startDownload()

    nativeJob.emitProgress({ bytesWritten: 50, contentLength: 200 })

    expect(onProgress).toHaveBeenCalledWith(0.25)
  })

  it("reports no progress when the content length is unknown", () => {
    const { nativeJob, onProgress } = startDownload()

    nativeJob.emitProgress({ bytesWritten: 50, contentLength: -1 })

    expect(onProgress).not.toHaveBeenCalled()
  })

  it.each([204, 206, 404, 503])("rejects status %d", async (statusCode) => {
    const { nativeJob, outcome } = startDownload()

    nativeJob.resolve({ statusCode })

    expect(await outcome).toEqual(new Error(`statusCode must be 200, received ${statusCode}`))
  })

  it("removes the partial file of an interrupted download", async () => {
    const { nativeJob, outcome } = startDownload()

    nativeJob.writeFile()
    nativeJob.reject(new Error("Connection reset"))
    await outcome

    expect(RNFS.listPaths()).toEqual([])
  })

  it("aborts a download that stalls", async () => {
    const { outcome } = startDownload()

    await jest.advanceTimersByTimeAsync(60_000)

    expect(await outcome).toBeInstanceOf(TimeoutError)
    expect(RNFS.stopDownload).toHaveBeenCalledWith(7)
  })

  it("removes a file that is created after the timeout", async () => {
    const { nativeJob } = startDownload()
    await jest.advanceTimersByTimeAsync(60_000)

    nativeJob.writeFile()
    nativeJob.reject(new Error("Download has been aborted"))
    await jest.runAllTimersAsync()

    expect(RNFS.listPaths()).toEqual([])
  })
})
