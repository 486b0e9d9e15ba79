import { once } from "node:events"
import { createServer } from "node:http"

import { captureLoggedErrors } from "@test/support/loggedErrors"

import { createUnsplashSearch } from "./unsplashSearch"

let api
let foreignApi

async function startServer() {
  const requests = []
  let handleResponse = (response) => response.end('{"results":[],"total_pages":0}')
  const server = createServer((request, response) => {
    requests.push({ method: request.method, url: request.url, headers: request.headers })
    handleResponse(response)
  })
  await once(server.listen(0, "127.0.0.1"), "listening")

  return {
    requests,
    origin: `http://127.0.0.1:${server.address().port}`,
    setHandler(handler) {
      handleResponse = handler
    },
    setResponse(status, body) {
      handleResponse = (response) => response.writeHead(status).end(body)
    },
    closeServer() {
      server.closeAllConnections()
      return new Promise((resolve) => server.close(resolve))
    },
  }
}

function createSearch(overrides) {
  return createUnsplashSearch({ apiUrl: api.origin, accessKey: "test-key", ...overrides })
}

beforeEach(async () => {
  api = await startServer()
  foreignApi = await startServer()
})

afterEach(() => Promise.all([api.closeServer(), foreignApi.closeServer()]))

describe("searchPhotos", () => {
  it("sends the headers that Unsplash requires", async () => {
    await createSearch().searchPhotos("forest", 1)

    expect(api.requests[0].headers).toMatchObject({
      authorization: "Client-ID test-key",
      "accept-version": "v1",
    })
  })

  it.each([1, 3])("requests page %d with 20 photos", async (page) => {
    await createSearch().searchPhotos("forest", page)

    expect(api.requests).toMatchObject([
      { method: "GET", url: `/search/photos?query=forest&page=${page}&per_page=20` },
    ])
  })

  it.each(["black & white", "#1 c++ 100%", "富士山 🌸", "غروب"])(
    "encodes the query %j",
    async (query) => {
      await createSearch().searchPhotos(query, 1)

      expect(new URL(api.requests[0].url, api.origin).searchParams.get("query")).toBe(query)
    }
  )

  it("returns the parsed page", async () => {
    const record = {
      id: "abc123",
      urls: { regular: `${api.origin}/photo` },
      user: { name: "Jane Doe" },
    }
    api.setResponse(200, JSON.stringify({ results: [record], total_pages: 7 }))

    const result = await createSearch().searchPhotos("forest", 1)

    expect(result).toMatchObject({ kind: "ok", photos: [{ id: "abc123" }], pageCount: 7 })
  })

  it.each([
    ["rateLimited", 403, "Rate Limit Exceeded"],
    ["rateLimited", 429, '{"errors":["Too many requests"]}'],
    ["refused", 401, '{"errors":["The access token is invalid"]}'],
    ["refused", 403, '{"errors":["Forbidden"]}'],
    ["refused", 410, '{"errors":["Content removed"]}'],
    ["badResponse", 503, "Service Unavailable"],
    ["badResponse", 200, '{"results":[{"id":'],
    ["badResponse", 200, "<html>Sign in to Wi-Fi</html>"],
    ["badResponse", 200, ""],
  ])("reports %s for status %d with body %j", async (kind, status, body) => {
    captureLoggedErrors()
    api.setResponse(status, body)

    expect(await createSearch().searchPhotos("forest", 1)).toEqual({ kind })
  })

  it.each([
    ["before the headers", () => {}],
    ["during the body", (response) => response.write('{"results":')],
  ])("reports timeout when the server stalls %s", async (_description, handler) => {
    captureLoggedErrors()
    api.setHandler(handler)

    const result = await createSearch({ timeoutMs: 100 }).searchPhotos("forest", 1)

    expect(result).toEqual({ kind: "timeout" })
  })

  it("reports offline when the connection drops", async () => {
    captureLoggedErrors()
    api.setHandler((response) => response.destroy())

    expect(await createSearch().searchPhotos("forest", 1)).toEqual({ kind: "offline" })
  })

  it("logs a refusal without the access key or the query", async () => {
    const loggedErrors = captureLoggedErrors()
    api.setResponse(403, "Rate Limit Exceeded")

    await createSearch().searchPhotos("forest", 1)

    expect(loggedErrors).toEqual([expect.stringContaining("status 403")])
    expect(loggedErrors[0]).not.toMatch(/test-key|forest/)
  })

  it("sends no Authorization header when accessKey is empty", async () => {
    await createSearch({ accessKey: "" }).searchPhotos("forest", 1)

    expect(api.requests[0].headers).not.toHaveProperty("authorization")
  })

  it("reports noAccessKey for status 401 when accessKey is empty", async () => {
    captureLoggedErrors()
    api.setResponse(401, '{"errors":["The access token is invalid"]}')

    const result = await createSearch({ accessKey: "" }).searchPhotos("forest", 1)

    expect(result).toEqual({ kind: "noAccessKey" })
  })
})

describe("trackDownload", () => {
  const DOWNLOAD_PATH = "/photos/abc123/download?ixid=M3w%2Bx==&tag=a%20b"

  it("sends one authorised request with the query intact", async () => {
    await createSearch().trackDownload({ downloadLocation: api.origin + DOWNLOAD_PATH })

    expect(api.requests).toMatchObject([
      { url: DOWNLOAD_PATH, headers: { authorization: "Client-ID test-key" } },
    ])
  })

  it("sends the request through a proxy's base path", async () => {
    const search = createSearch({ apiUrl: `${api.origin}/unsplash/`, accessKey: "" })

    await search.trackDownload({ downloadLocation: foreignApi.origin + DOWNLOAD_PATH })

    expect(api.requests).toMatchObject([{ url: `/unsplash${DOWNLOAD_PATH}` }])
  })

  it.each([
    ["in lower case", (origin) => origin],
    ["in upper case", (origin) => origin.toUpperCase()],
  ])("sends nothing to a foreign origin %s", async (_description, formatOrigin) => {
    const downloadLocation = formatOrigin(foreignApi.origin) + DOWNLOAD_PATH

    await createSearch().trackDownload({ downloadLocation })

    expect(foreignApi.requests).toEqual([])
  })

  it("sends nothing when downloadLocation is null", async () => {
    await createSearch().trackDownload({ downloadLocation: null })

    expect(api.requests).toEqual([])
  })

  it("rejects when the request fails", async () => {
    api.setHandler((response) => response.destroy())

    const result = createSearch().trackDownload({ downloadLocation: api.origin + DOWNLOAD_PATH })

    await expect(result).rejects.toThrow("problem")
  })
})
