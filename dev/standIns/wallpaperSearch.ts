import type { WallpaperPhoto, WallpaperSearch } from "@/services/wallpaperSearch/WallpaperSearch"

import type { Device } from "../device"
import { createLandscapeUri } from "../samples/pictures"
import { simulateBehavior } from "./simulateBehavior"

const PAGE_COUNT = 2
const PAGE_SIZE = 20
const PHOTOGRAPHER_NAMES = ["Jane Doe", "Ravi Sample", "Maria-Fernanda de Ejemplo Largo", "Li Test"]

/** Returns drawn pictures for any query, and none for a query that contains a digit. */
export function createWallpaperSearch(device: Device): WallpaperSearch {
  return {
    async searchPhotos(query, page) {
      if (device.behaviors.search === "fail") return { kind: "rateLimited" }
      await simulateBehavior(device, "search")
      if (/\d/.test(query)) return { kind: "ok", photos: [], pageCount: 0 }
      const firstSeed = query.length * 100 + page * PAGE_SIZE
      const photos = Array.from({ length: PAGE_SIZE }, (_, index) => createPhoto(firstSeed + index))
      return { kind: "ok", photos, pageCount: PAGE_COUNT }
    },
    trackDownload: async () => undefined,
  }
}

function createPhoto(seed: number): WallpaperPhoto {
  const uri = createLandscapeUri(seed)
  return {
    id: `sample-${seed}`,
    thumbnailUrl: uri,
    imageUrl: uri,
    size: null,
    color: null,
    photographerName: PHOTOGRAPHER_NAMES[seed % PHOTOGRAPHER_NAMES.length],
    photographerUrl: "https://example.com/photographer",
    downloadLocation: null,
  }
}
