import { detectProvider, isOAuthOnlyAddress } from "./providers"

it.each([
  ["Jo@GMail.com ", "gmail"],
  ["jo@yahoo.co.uk", "yahoo"],
  ["jo@me.com", "icloud"],
  ["jo@fastmail.com", "fastmail"],
  ["jo@zohomail.com", "zoho"],
  ["anna@zohomail.eu", "zoho"],
  ["jo@gmx.com", "gmx"],
  ["jo@gmail.com.example.org", "other"],
  ["jo", "other"],
])("detects the provider of %j as %s", (address, expectedProvider) => {
  expect(detectProvider(address)).toBe(expectedProvider)
})

it.each([
  ["jo@Outlook.com", true],
  ["jo@hotmail.co.uk", true],
  ["jo@live.example.com", false],
])("classifies %s as OAuth-only: %s", (address, expected) => {
  expect(isOAuthOnlyAddress(address)).toBe(expected)
})
