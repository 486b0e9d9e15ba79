export type StorageDirectory = "photos" | "sounds" | "wallpapers"

/** Files in app-private storage. Paths are absolute and have no URI scheme. */
export interface FileStore {
  /**
   * Moves a temporary file into `directory` under a unique name, and resolves with the new path.
   * A failure removes the temporary file too.
   */
  importFile(
    temporaryPath: string,
    directory: StorageDirectory,
    namePrefix?: string
  ): Promise<string>
  /** Resolves with a temporary path. `onProgress` receives 0 to 1. A failure leaves no file. */
  downloadFile(url: string, onProgress: (progress: number) => void): Promise<string>
  hasFile(path: string): Promise<boolean>
  /** Resolves with the paths of the files in `directory`, which need not exist. */
  listFiles(directory: StorageDirectory): Promise<string[]>
  /** Also resolves when `path` does not exist. */
  removeFile(path: string): Promise<void>
  /** Removes what the camera, the pickers and downloads have left in the cache. */
  removeTemporaryFiles(): Promise<void>
  /** Returns the URI from which an Image loads `path`. */
  getUri(path: string): string
}
