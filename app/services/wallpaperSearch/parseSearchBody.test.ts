import fc from "fast-check"

import { parseSearchBody } from "./parseSearchBody"

const MINIMAL_RECORD = {
  id: "abc123",
  urls: { regular: "https://images.unsplash.com/photo-..." },
  user: { name: "Jane Doe" },
}

function parseRecords(...results) {
  return parseSearchBody({ results, total_pages: 1 }).photos
}

it("parses a record that has only the required fields", () => {
  expect(parseRecords(MINIMAL_RECORD)).toEqual([
    {
      id: "abc123",
      thumbnailUrl: MINIMAL_RECORD.urls.regular,
      imageUrl: MINIMAL_RECORD.urls.regular,
      size: null,
      color: null,
      photographerName: "Jane Doe",
      photographerUrl: "https://unsplash.com/?utm_source=paraph&utm_medium=referral",
      downloadLocation: null,
    },
  ])
})

it("parses the optional fields", () => {
  const [photo] = parseRecords({
    ...MINIMAL_RECORD,
    width: 6000,
    height: 4000,
    color: "#0C2640",
    urls: { ...MINIMAL_RECORD.urls, small: "https://images.unsplash.com/photo?w=400" },
    links: { download_location: "https://api.unsplash.com/photos/abc123/download?ixid=1" },
  })

  expect(photo).toMatchObject({
    size: { width: 6000, height: 4000 },
    color: "#0C2640",
    thumbnailUrl: "https://images.unsplash.com/photo?w=400",
    downloadLocation: "https://api.unsplash.com/photos/abc123/download?ixid=1",
  })
})

it.each([
  ["https://unsplash.com/@jane", "?"],
  ["https://unsplash.com/@jane?lang=en", "&"],
])("adds the referral parameters to the profile %s", (html, separator) => {
  const [photo] = parseRecords({ ...MINIMAL_RECORD, user: { name: "Jane", links: { html } } })

  expect(photo.photographerUrl).toBe(`${html}${separator}utm_source=paraph&utm_medium=referral`)
})

it("keeps a record whose optional fields are invalid", () => {
  const record = { ...MINIMAL_RECORD, width: "wide", height: 0, color: "teal", links: 7 }

  expect(parseRecords(record)).toEqual(parseRecords(MINIMAL_RECORD))
})

it("parses an empty result", () => {
  expect(parseSearchBody({ results: [], total_pages: 0 })).toEqual({
    kind: "ok",
    photos: [],
    pageCount: 0,
  })
})

it("skips an invalid record among valid ones", () => {
  fc.assert(
    fc.property(fc.jsonValue(), (invalidRecord) => {
      expect(parseRecords(invalidRecord, MINIMAL_RECORD)).toHaveLength(1)
    }),
    { seed: 1 }
  )
})

it.each([
  null,
  "<html>",
  { results: [] },
  { results: {}, total_pages: 1 },
  { results: [{ id: "abc123" }], total_pages: 1 },
  { results: [{ ...MINIMAL_RECORD, urls: { regular: "photo.jpg" } }], total_pages: 1 },
])("reports badResponse for %j", (body) => {
  expect(parseSearchBody(body)).toEqual({ kind: "badResponse" })
})
