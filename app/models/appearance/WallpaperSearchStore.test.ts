import { createPhoto } from "@test/fakes/FakeWallpaperSearch"
import { captureLoggedErrors } from "@test/support/loggedErrors"
import { createPendingPromise, flushPromises, startStores } from "@test/support/stores"

import { SEARCH_TIMEOUT_MS } from "./WallpaperSearchStore"

async function startSearchStore() {
  const app = await startStores()
  return {
    store: app.wallpaperSearchStore,
    searchPhotos: jest.spyOn(app.services.wallpaperSearch, "searchPhotos"),
  }
}

it("requests no page after the last", async () => {
  const { store, searchPhotos } = await startSearchStore()
  await store.searchPhotos("night sky")

  await store.loadNextPage()
  await store.loadNextPage()

  expect(searchPhotos.mock.calls).toEqual([
    ["night sky", 1],
    ["night sky", 2],
  ])
})

it("removes stray whitespace from the query", async () => {
  const { store, searchPhotos } = await startSearchStore()

  await store.searchPhotos("  night   sky ")

  expect(searchPhotos).toHaveBeenCalledWith("night sky", 1)
})

it("lists a photo once when two pages contain it", async () => {
  const { store, searchPhotos } = await startSearchStore()
  searchPhotos.mockResolvedValue({ kind: "ok", photos: [createPhoto("Jane Doe")], pageCount: 2 })
  await store.searchPhotos("sea")

  await store.loadNextPage()

  expect(store.photos).toHaveLength(1)
})

it("ignores a late reply to an earlier search", async () => {
  const { store, searchPhotos } = await startSearchStore()
  const lateResult = { kind: "ok", photos: [createPhoto("Late Reply")], pageCount: 1 }
  searchPhotos.mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 5_000, lateResult)))
  void store.searchPhotos("first")
  await flushPromises()

  await store.searchPhotos("second")
  await jest.advanceTimersByTimeAsync(5_000)

  expect(store.photos.map((photo) => photo.id)).toEqual(["jane-doe", "john-roe"])
})

it.each([
  ["hangs", createPendingPromise, "timeout"],
  ["rejects", () => Promise.reject(new Error("search failed")), "badResponse"],
])("reports a search that %s", async (_name, implementation, expectedFailure) => {
  captureLoggedErrors()
  const { store, searchPhotos } = await startSearchStore()
  searchPhotos.mockImplementation(implementation)

  void store.searchPhotos("sea")
  await jest.advanceTimersByTimeAsync(SEARCH_TIMEOUT_MS)

  expect(store.failure).toBe(expectedFailure)
})
