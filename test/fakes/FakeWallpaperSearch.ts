import type {
  SearchResult,
  WallpaperPhoto,
  WallpaperSearch,
} from "@/services/wallpaperSearch/WallpaperSearch"

export function createPhoto(photographerName: string): WallpaperPhoto {
  const id = photographerName.toLowerCase().replace(" ", "-")
  return {
    id,
    thumbnailUrl: `https://images.example.com/${id}-small`,
    imageUrl: `https://images.example.com/${id}`,
    size: null,
    color: null,
    photographerName,
    photographerUrl: `https://example.com/${id}`,
    downloadLocation: null,
  }
}

const PAGES = [[createPhoto("Jane Doe"), createPhoto("John Roe")], [createPhoto("Mary Major")]]

/** Returns two fixed pages, or simulates a timeout, a 403 or an empty result. */
export class FakeWallpaperSearch implements WallpaperSearch {
  response: "pages" | "empty" | "timeout" | "forbidden" = "pages"
  readonly trackedPhotoIds: string[] = []

  async searchPhotos(_query: string, page: number): Promise<SearchResult> {
    switch (this.response) {
      case "pages":
        return { kind: "ok", photos: PAGES[page - 1], pageCount: PAGES.length }
      case "empty":
        return { kind: "ok", photos: [], pageCount: 0 }
      case "timeout":
        return { kind: "timeout" }
      case "forbidden":
        return { kind: "rateLimited" }
    }
  }

  async trackDownload(photo: WallpaperPhoto) {
    this.trackedPhotoIds.push(photo.id)
  }
}
