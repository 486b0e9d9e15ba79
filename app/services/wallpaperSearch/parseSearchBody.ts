import { addReferralParameters, UNSPLASH_HOME_URL } from "./unsplashLinks"
import type { SearchResult, WallpaperPhoto } from "./WallpaperSearch"

const HTTP_URL_PATTERN = /^https?:\/\/\S+$/
const HEX_COLOR_PATTERN = /^#[0-9a-f]{6}$/i

/** Parses the body of /search/photos. Invalid records are skipped, unless every record is invalid. */
export function parseSearchBody(body: unknown): SearchResult {
  const { results, total_pages: pageCount } = readObject(body)
  if (!Array.isArray(results) || typeof pageCount !== "number") return { kind: "badResponse" }

  const photos = results.map(parsePhoto).filter((photo) => photo !== null)
  if (results.length > 0 && photos.length === 0) return { kind: "badResponse" }
  return { kind: "ok", photos, pageCount }
}

/** Requires only `id`, `urls.regular` and `user.name`. */
function parsePhoto(record: unknown): WallpaperPhoto | null {
  const photo = readObject(record)
  const urls = readObject(photo.urls)
  const user = readObject(photo.user)
  const imageUrl = readString(urls.regular, HTTP_URL_PATTERN)
  if (typeof photo.id !== "string" || typeof user.name !== "string" || !imageUrl) return null

  const profileUrl = readString(readObject(user.links).html, HTTP_URL_PATTERN)
  return {
    id: photo.id,
    thumbnailUrl: readString(urls.small, HTTP_URL_PATTERN) ?? imageUrl,
    imageUrl,
    color: readString(photo.color, HEX_COLOR_PATTERN),
    photographerName: user.name,
    photographerUrl: profileUrl ? addReferralParameters(profileUrl) : UNSPLASH_HOME_URL,
    downloadLocation: readString(readObject(photo.links).download_location, HTTP_URL_PATTERN),
  }
}

function readObject(value: unknown): Record<string, unknown> {
  return typeof value === "object" ? { ...value } : {}
}

function readString(value: unknown, pattern: RegExp): string | null {
  return typeof value === "string" && pattern.test(value) ? value : null
}
