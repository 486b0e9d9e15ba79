import { getEnv, type Instance, types } from "mobx-state-tree"

import { collapseWhitespace } from "@core/text/text"
import { applyTimeout, TimeoutError } from "@/services/clock/applyTimeout"
import type {
  SearchFailure,
  SearchResult,
  WallpaperPhoto,
} from "@/services/wallpaperSearch/WallpaperSearch"

import type { Environment } from "../environment"

/** Longer than the client's own 10 s timeout, so it ends only a call that never settles. */
export const SEARCH_TIMEOUT_MS = 11_000

const WallpaperSearchModel = types
  .model("WallpaperSearchStore")
  .volatile(() => ({
    query: "",
    photos: [] as WallpaperPhoto[],
    loadedPageCount: 0,
    hasNextPage: false,
    isLoading: false,
    failure: null as SearchFailure["kind"] | null,
  }))
  .actions((self) => ({
    applyResult(result: SearchResult): void {
      self.isLoading = false
      if (result.kind !== "ok") {
        self.failure = result.kind
        return
      }
      // The ranking can shift between requests, which repeats a photo on the next page.
      const knownIds = new Set(self.photos.map((photo) => photo.id))
      self.photos = [...self.photos, ...result.photos.filter((photo) => !knownIds.has(photo.id))]
      self.loadedPageCount += 1
      self.hasNextPage = self.loadedPageCount < result.pageCount
    },
  }))
  .actions((self) => {
    const { clock, network, wallpaperSearch } = getEnv<Environment>(self)
    let latestRequestId = 0

    async function requestPage(query: string, page: number): Promise<SearchResult> {
      try {
        if (!(await network.isOnline())) return { kind: "offline" }
        if (query === "") return { kind: "ok", photos: [], pageCount: 0 }
        return await applyTimeout(
          wallpaperSearch.searchPhotos(query, page),
          SEARCH_TIMEOUT_MS,
          clock
        )
      } catch (error) {
        return { kind: error instanceof TimeoutError ? "timeout" : "badResponse" }
      }
    }

    async function loadPage(): Promise<void> {
      latestRequestId += 1
      const requestId = latestRequestId
      self.isLoading = true
      self.failure = null
      const result = await requestPage(self.query, self.loadedPageCount + 1)
      if (requestId === latestRequestId) self.applyResult(result)
    }

    return {
      /** An empty `query` clears the results and only checks the connection. */
      searchPhotos(query: string): Promise<void> {
        self.query = collapseWhitespace(query)
        self.photos = []
        self.loadedPageCount = 0
        self.hasNextPage = false
        return loadPage()
      },
      async loadNextPage(): Promise<void> {
        if (self.hasNextPage && !self.isLoading && self.failure === null) await loadPage()
      },
      async retryPage(): Promise<void> {
        if (self.failure !== null) await loadPage()
      },
    }
  })

export type WallpaperSearchStore = Instance<typeof WallpaperSearchModel>

export function createWallpaperSearchStore(environment: Environment): WallpaperSearchStore {
  return WallpaperSearchModel.create({}, environment)
}
