const FILE_SCHEME = "file://"

/** Returns the lowercase extension with its dot, or "" unless it is 1 to 5 letters or digits. */
export function getExtension(path: string): string {
  return /\.[a-z0-9]{1,5}$/i.exec(path)?.[0].toLowerCase() ?? ""
}

export function convertPathToUri(path: string): string {
  return FILE_SCHEME + path.split("/").map(encodeURIComponent).join("/")
}

export function convertUriToPath(fileUri: string): string {
  return decodeURIComponent(fileUri.slice(FILE_SCHEME.length))
}
