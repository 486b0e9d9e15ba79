import fc from "fast-check"

import { findAddressError, normalizeAddress } from "./address"

const VALID_INPUTS = [
  [" Anna@GMAIL.com ", "Anna@gmail.com"],
  ["An\u2060na@gmail.com", "Anna@gmail.com"],
  ["Anna@g\u00ADmail.com", "Anna@gmail.com"],
  ["\uFEFF\u202AAnna@gmail.com\u00A0\u2069\r\n", "Anna@gmail.com"],
  ["anna＠example.com", "anna@example.com"],
  ["ａｎｎａ＠ｅｘａｍｐｌｅ。ｃｏｍ\u3000", "anna@example.com"],
  ["anna@bücher.example", "anna@xn--bcher-kva.example"],
  ["anna@BU\u0308CHER.example", "anna@xn--bcher-kva.example"],
  ["anna@пример.рф", "anna@xn--e1afmkfd.xn--p1ai"],
  ["o'brien+alerts@mail.example.co.uk", "o'brien+alerts@mail.example.co.uk"],
]

it.each(VALID_INPUTS)("normalises %j to %s", (input, expectedAddress) => {
  expect(normalizeAddress(input)).toBe(expectedAddress)
})

it.each(VALID_INPUTS)("accepts %j", (input) => {
  expect(findAddressError(input)).toBeNull()
})

it.each([
  ["  ", "empty"],
  ["owner.example.com", "missingAt"],
  ["a@example.com, b@example.com", "multiple"],
  ["a@example.com\r\nBcc: b@example.com", "multiple"],
  ["Anna Smith anna@example.com", "hasSpace"],
  ["Anna\u00A0anna@example.com", "hasSpace"],
  ["Anna\nanna@example.com", "hasSpace"],
  ["anna@example.com work", "hasSpace"],
  ["anna@ example.com", "hasSpace"],
  ["Jo <jo@example.com>", "hasSpace"],
  ["mailto:jo@example.com", "invalidLocalPart"],
  ["jo..doe@example.com", "invalidLocalPart"],
  ["jo²@example.com", "invalidLocalPart"],
  ["jo@example,com", "invalidDomain"],
  ["jo@example", "invalidDomain"],
  ["anna@example.c", "invalidDomain"],
  ["anna@example.123", "invalidDomain"],
  ["anna@example.com”", "invalidDomain"],
  ["anna@my–shop.com", "invalidDomain"],
  [`anna@${"a".repeat(64)}.com`, "invalidDomain"],
])("reports %j as %s", (input, expectedError) => {
  expect(findAddressError(input)).toBe(expectedError)
})

it.each(["a", "ü"])("refuses a domain of a million times %s", (letter) => {
  expect(findAddressError(`jo@${letter.repeat(1_000_000)}.com`)).toBe("invalidDomain")
})

it("leaves every plain address unchanged", () => {
  fc.assert(
    fc.property(fc.emailAddress(), (address) => {
      expect(normalizeAddress(address)).toBe(address)
    }),
    { seed: 1 }
  )
})
