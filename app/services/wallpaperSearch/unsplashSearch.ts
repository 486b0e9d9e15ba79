import { type ApiErrorResponse, type ApiResponse, create } from "apisauce"

import { logError } from "@/utils/logger"

import { parseSearchBody } from "./parseSearchBody"
import { isAccessKeyMissing, type UnsplashAccess } from "./unsplashAccess"
import type {
  SearchFailure,
  SearchResult,
  WallpaperPhoto,
  WallpaperSearch,
} from "./WallpaperSearch"

const DEFAULT_TIMEOUT_MS = 10_000
const PAGE_SIZE = 20
const ORIGIN_PATTERN = /^https?:\/\/[^/?#]+/

type UnsplashSearchOptions = UnsplashAccess & { timeoutMs?: number }

export function createUnsplashSearch({
  apiUrl,
  accessKey,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: UnsplashSearchOptions): WallpaperSearch {
  const hasAccessKey = accessKey !== ""
  const api = create({
    baseURL: apiUrl,
    // Every request, and therefore the key, goes to apiUrl, whichever URL a response supplies.
    allowAbsoluteUrls: false,
    headers: { "Accept-Version": "v1" },
  })
  if (hasAccessKey) api.setHeader("Authorization", `Client-ID ${accessKey}`)

  // React Native on Android reports an expired `timeout` option as a network error, which is
  // indistinguishable from being offline. An abort has an error code of its own.
  function sendRequest(path: string, parameters?: object): Promise<ApiResponse<unknown>> {
    const controller = new AbortController()
    const timer = setTimeout(() => controller.abort(), timeoutMs)
    return api
      .get(path, parameters, { signal: controller.signal })
      .finally(() => clearTimeout(timer))
  }

  async function searchPhotos(query: string, page: number): Promise<SearchResult> {
    if (isAccessKeyMissing({ apiUrl, accessKey })) return { kind: "noAccessKey" }

    const response = await sendRequest("/search/photos", { query, page, per_page: PAGE_SIZE })
    const result = response.ok
      ? parseSearchBody(response.data)
      : classifyFailure(response, hasAccessKey)
    if (result.kind !== "ok") logError("Searching Unsplash", createResponseError(response))
    return result
  }

  async function trackDownload({ downloadLocation }: WallpaperPhoto): Promise<void> {
    if (!downloadLocation) return
    const response = await sendRequest(downloadLocation.replace(ORIGIN_PATTERN, ""))
    if (!response.ok) throw createResponseError(response)
  }

  return { searchPhotos, trackDownload }
}

/** The message leaves out the request, which holds the access key and the owner's query. */
function createResponseError({ problem, status }: ApiResponse<unknown>): Error {
  return new Error(`The response has status ${status} and problem ${problem ?? "INVALID_BODY"}`)
}

function classifyFailure(
  { problem, status, data }: ApiErrorResponse<unknown>,
  hasAccessKey: boolean
): SearchFailure {
  if (problem === "CANCEL_ERROR" || problem === "TIMEOUT_ERROR") return { kind: "timeout" }
  if (!status) return { kind: "offline" }
  if (status === 401 && !hasAccessKey) return { kind: "noAccessKey" }
  // A 403 has a plain-text body for an exhausted quota, and a JSON body for any other refusal.
  if (status === 429 || (status === 403 && typeof data === "string")) return { kind: "rateLimited" }
  return { kind: problem === "CLIENT_ERROR" ? "refused" : "badResponse" }
}
