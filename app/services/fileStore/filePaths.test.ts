import fc from "fast-check"

import { convertPathToUri, convertUriToPath, getExtension } from "./filePaths"

it.each([
  ["/cache/photo.JPEG", ".jpeg"],
  ["mix.final.mp3", ".mp3"],
  ["/data/app.paraph.lock/download", ""],
  ["Op. 9 No. 2", ""],
  ["track.a#?%", ""],
])("returns the extension of %j as %j", (path, expected) => {
  expect(getExtension(path)).toBe(expected)
})

it("escapes the reserved characters of a file URI", () => {
  expect(convertPathToUri("/cache/50% #1?.jpg")).toBe("file:///cache/50%25%20%231%3F.jpg")
})

it("restores any path from its URI", () => {
  fc.assert(
    fc.property(fc.string({ unit: "grapheme" }), (name) => {
      expect(convertUriToPath(convertPathToUri(`/cache/${name}`))).toBe(`/cache/${name}`)
    }),
    { seed: 1 }
  )
})
