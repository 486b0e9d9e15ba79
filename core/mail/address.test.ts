import { findAddressError, normalizeAddress } from "./address"

it.each([
  "Jo.Doe@Example.COM",
  " Jo.Doe@example.com  ",
  "Jo. Doe@example. com",
  "\u202AJo.Doe@example.com\u00A0\n",
])("normalises %j", (input) => {
  expect(normalizeAddress(input)).toBe("Jo.Doe@example.com")
})

it.each(["o'brien+alerts@mail.example.co.uk", "Owner@Example. com "])("accepts %j", (input) => {
  expect(findAddressError(input)).toBeNull()
})

it.each([
  ["  ", "empty"],
  ["owner.example.com", "missingAt"],
  ["a@example.com, b@example.com", "multiple"],
  ["a@example.com\r\nBcc: b@example.com", "multiple"],
  ["Jo <jo@example.com>", "invalidLocalPart"],
  ["jo..doe@example.com", "invalidLocalPart"],
  ["jo@example,com", "invalidDomain"],
  ["jo@example", "invalidDomain"],
])("reports %j as %s", (input, expectedError) => {
  expect(findAddressError(input)).toBe(expectedError)
})

it("refuses a domain of a million characters", () => {
  expect(findAddressError(`jo@${"a".repeat(1_000_000)}.com`)).toBe("invalidDomain")
})
