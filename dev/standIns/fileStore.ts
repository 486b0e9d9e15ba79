import { runInAction } from "mobx"
import { nanoid } from "nanoid"

import type { FileStore } from "@/services/fileStore/FileStore"

import type { Device } from "../device"
import { simulateBehavior } from "./simulateBehavior"

/** A URI that no image or sound can be decoded from. */
const MISSING_FILE_URI = "data:,"

/** Returns the path of a new file in `directory` whose content is at `uri`. */
export function createFile(
  device: Device,
  uri: string,
  directory = "cache",
  namePrefix = ""
): string {
  const path = `/${directory}/${namePrefix}${nanoid()}`
  runInAction(() => (device.files[path] = uri))
  return path
}

export function createFileStore(device: Device): FileStore {
  function deleteFile(path: string): void {
    runInAction(() => Reflect.deleteProperty(device.files, path))
  }

  function listFiles(directory: string): string[] {
    return Object.keys(device.files).filter((path) => path.startsWith(`/${directory}/`))
  }

  return {
    async importFile(temporaryPath, directory, namePrefix) {
      const uri = device.files[temporaryPath]
      deleteFile(temporaryPath)
      await simulateBehavior(device, "files")
      return createFile(device, uri, directory, namePrefix)
    },
    async downloadFile(url, onProgress) {
      onProgress(0.4)
      await simulateBehavior(device, "files")
      return createFile(device, url)
    },
    hasFile: async (path) => path in device.files,
    listFiles: async (directory) => listFiles(directory),
    async removeFile(path) {
      await simulateBehavior(device, "files")
      deleteFile(path)
    },
    async removeTemporaryFiles() {
      listFiles("cache").forEach(deleteFile)
    },
    getUri: (path) => device.files[path] ?? MISSING_FILE_URI,
  }
}
