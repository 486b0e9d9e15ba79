import { getEnv, type Instance, types } from "mobx-state-tree"

import { collapseWhitespace } from "@core/text/text"
import { applyTimeout, TimeoutError } from "@/services/clock/applyTimeout"
import type {
  SearchFailure,
  SearchResult,
  WallpaperPhoto,
} from "@/services/wallpaperSearch/WallpaperSearch"
import { createRequestTracker } from "@/utils/createRequestTracker"
import { logError } from "@/utils/logger"

import type { Environment } from "../environment"
import { translateTopic } from "./translateTopic"

/** Longer than the client's own 10 s timeout, so it ends only a call that never settles. */
export const SEARCH_TIMEOUT_MS = 11_000

/** The latest search. It outlives the screen, so that the owner can return to its results. */
const WallpaperSearchModel = types
  .model("WallpaperSearchStore")
  .volatile(() => ({
    /** The text in the search field, submitted or not. */
    input: "",
    query: "",
    photos: [] as WallpaperPhoto[],
    loadedPageCount: 0,
    hasNextPage: false,
    isLoading: false,
    failure: null as SearchFailure["kind"] | null,
    /** The result of the latest refreshConnection. */
    isOffline: false,
    failedThumbnailIds: [] as string[],
  }))
  .actions((self) => ({
    setInput(input: string): void {
      self.input = input
    },
    setOffline(isOffline: boolean): void {
      self.isOffline = isOffline
    },
    markThumbnailFailed(photoId: string): void {
      self.failedThumbnailIds = [...self.failedThumbnailIds, photoId]
    },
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
      self.failedThumbnailIds = []
    },
  }))
  .actions((self) => {
    const { clock, network, wallpaperSearch } = getEnv<Environment>(self)
    const beginPageRequest = createRequestTracker()
    const beginConnectionCheck = createRequestTracker()

    async function requestPage(query: string, page: number): Promise<SearchResult> {
      if (!(await network.isOnline())) return { kind: "offline" }
      if (query === "") return { kind: "ok", photos: [], pageCount: 0 }
      return wallpaperSearch.searchPhotos(translateTopic(query), page)
    }

    async function loadPage(): Promise<void> {
      const isLatest = beginPageRequest()
      self.isLoading = true
      self.failure = null
      const request = requestPage(self.query, self.loadedPageCount + 1)
      const result = await applyTimeout(request, SEARCH_TIMEOUT_MS, clock).catch(convertToFailure)
      if (isLatest()) self.applyResult(result)
    }

    async function checkConnection(): Promise<void> {
      const isLatest = beginConnectionCheck()
      try {
        const isOnline = await network.isOnline()
        if (isLatest()) self.setOffline(!isOnline)
      } catch (error) {
        logError("Reading the network status", error)
      }
    }

    async function retryPage(): Promise<void> {
      self.failedThumbnailIds = []
      if (self.failure !== null) await loadPage()
    }

    return {
      retryPage,
      /** An empty `input` clears the results. */
      searchPhotos(input: string): Promise<void> {
        self.input = input
        self.query = collapseWhitespace(input)
        self.photos = []
        self.loadedPageCount = 0
        self.hasNextPage = false
        self.isOffline = false
        return loadPage()
      },
      async loadNextPage(): Promise<void> {
        if (self.hasNextPage && !self.isLoading && self.failure === null) await loadPage()
      },
      /** Updates `isOffline`, and retries the page and the thumbnails that failed. */
      async refreshConnection(): Promise<void> {
        await Promise.all([checkConnection(), retryPage()])
      },
    }
  })

function convertToFailure(error: unknown): SearchFailure {
  logError("Searching Unsplash", error)
  return { kind: error instanceof TimeoutError ? "timeout" : "badResponse" }
}

export type WallpaperSearchStore = Instance<typeof WallpaperSearchModel>

export function createWallpaperSearchStore(environment: Environment): WallpaperSearchStore {
  return WallpaperSearchModel.create({}, environment)
}
