import { isAccessKeyMissing, UNSPLASH_API_URL } from "./unsplashAccess"

it.each([
  [true, UNSPLASH_API_URL, ""],
  [true, `${UNSPLASH_API_URL}/`, ""],
  [false, UNSPLASH_API_URL, "key"],
  [false, "https://proxy.invalid/unsplash", ""],
])("returns %s for apiUrl %s with accessKey %j", (expected, apiUrl, accessKey) => {
  expect(isAccessKeyMissing({ apiUrl, accessKey })).toBe(expected)
})
