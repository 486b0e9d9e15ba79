/** An in-memory substitute for the part of react-native-fs that the services call. */
export const memoryFileSystem = {
  CachesDirectoryPath: "/cache",
  DocumentDirectoryPath: "/files",
  /** The size in bytes of each file, by path. */
  fileSizes: new Map<string, number>(),

  listPaths(): string[] {
    return [...this.fileSizes.keys()]
  },
  async exists(path: string): Promise<boolean> {
    return this.fileSizes.has(path)
  },
  async stat(path: string): Promise<{ size: number }> {
    const size = this.fileSizes.get(path)
    if (size === undefined) throw new Error("File does not exist")
    return { size }
  },
  async unlink(path: string): Promise<void> {
    if (!this.fileSizes.delete(path)) throw new Error("File does not exist")
  },
  async moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    const { size } = await this.stat(sourcePath)
    this.fileSizes.set(destinationPath, size)
    this.fileSizes.delete(sourcePath)
  },
  async readDir(directory: string): Promise<{ name: string; path: string }[]> {
    return this.listPaths()
      .filter((path) => path.startsWith(`${directory}/`))
      .map((path) => ({ name: path.slice(directory.length + 1), path }))
  },
}
