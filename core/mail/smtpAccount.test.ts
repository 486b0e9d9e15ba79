import { findAccountErrors, normalizeAccount, type SmtpAccountForm } from "./smtpAccount"

function createAccount(overrides: Partial<SmtpAccountForm> = {}) {
  return normalizeAccount({
    provider: "other",
    address: "jo@example.com",
    username: "",
    password: "secret",
    host: "smtp.example.com",
    port: "465",
    security: "tls",
    ...overrides,
  })
}

it("removes ordinary and non-breaking spaces from a Gmail password", () => {
  expect(createAccount({ provider: "gmail", password: "abcd efgh\u00A0ijkl mnop " }).password).toBe(
    "abcdefghijklmnop"
  )
})

it("keeps the spaces in another provider's password", () => {
  expect(createAccount({ password: " two words " }).password).toBe(" two words ")
})

it("uses a preset's server instead of the typed one", () => {
  expect(createAccount({ provider: "icloud" })).toMatchObject({
    host: "smtp.mail.me.com",
    port: 587,
    security: "starttls",
  })
})

it("normalises a typed server", () => {
  expect(createAccount({ host: " SMTP. Example.com", port: " 2525 " })).toMatchObject({
    host: "smtp.example.com",
    port: 2525,
  })
})

it("signs in with the address when no user name is typed", () => {
  expect(createAccount().username).toBe("jo@example.com")
})

it.each([
  [{}, {}],
  [{ address: "jo@hotmail.com" }, { address: "oauthOnly" }],
  [{ password: "" }, { password: "emptyPassword" }],
  [{ host: "smtp.example.com:587" }, { host: "invalidHost" }],
  [{ port: "" }, { port: "invalidPort" }],
  [{ port: "65536" }, { port: "invalidPort" }],
  [{ port: "46.5" }, { port: "invalidPort" }],
])("validates %j as %j", (overrides, expectedErrors) => {
  expect(findAccountErrors(createAccount(overrides))).toEqual(expectedErrors)
})
