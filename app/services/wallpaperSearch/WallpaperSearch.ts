import type { Size } from "@core/wallpaper/geometry"

export type WallpaperPhoto = {
  id: string
  thumbnailUrl: string
  imageUrl: string
  /** The size of the original in pixels. */
  size: Size | null
  /** The dominant colour as hex, shown while the thumbnail loads. */
  color: string | null
  photographerName: string
  /** The photographer's profile, with Paraph's referral parameters. */
  photographerUrl: string
  downloadLocation: string | null
}

export type SearchFailure = {
  kind: "offline" | "timeout" | "rateLimited" | "refused" | "noAccessKey" | "badResponse"
}

export type SearchResult =
  { kind: "ok"; photos: WallpaperPhoto[]; pageCount: number } | SearchFailure

export interface WallpaperSearch {
  /** `page` starts at 1. */
  searchPhotos(query: string, page: number): Promise<SearchResult>
  /** Reports a chosen photo to the provider, as its guidelines require. */
  trackDownload(photo: WallpaperPhoto): Promise<void>
}
