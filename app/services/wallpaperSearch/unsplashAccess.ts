export const UNSPLASH_API_URL = "https://api.unsplash.com"

export type UnsplashAccess = {
  /** The base URL of Unsplash's API, or of a proxy that forwards the same paths to it. */
  apiUrl: string
  /** Can be empty when a proxy adds the key. */
  accessKey: string
}

export function isAccessKeyMissing({ apiUrl, accessKey }: UnsplashAccess): boolean {
  return accessKey === "" && new URL(apiUrl).origin === UNSPLASH_API_URL
}
