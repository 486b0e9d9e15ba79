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

it.each(["abcd efgh ", "abcd efgh\n", "\u200Babcd efgh\r\n"])(
  "trims a preset's password %j",
  (password) => {
    expect(createAccount({ provider: "yahoo", password }).password).toBe("abcd efgh")
  }
)

it("keeps the spaces in a custom server's password", () => {
  expect(createAccount({ password: " two wörds " }).password).toBe(" two wörds ")
})

it("removes a pasted line break from a custom server's password", () => {
  expect(createAccount({ password: "secret\r\n" }).password).toBe("secret")
})

it.each([
  ["gmail", "smtp.gmail.com", 465, "tls"],
  ["yahoo", "smtp.mail.yahoo.com", 465, "tls"],
  ["icloud", "smtp.mail.me.com", 587, "starttls"],
  ["fastmail", "smtp.fastmail.com", 465, "tls"],
  ["zoho", "smtp.zoho.com", 465, "tls"],
  ["gmx", "mail.gmx.com", 587, "starttls"],
] as const)("uses the server of %s instead of the typed one", (provider, host, port, security) => {
  expect(createAccount({ provider })).toMatchObject({ host, port, security })
})

it.each([
  ["anna@zohomail.eu", "smtp.zoho.eu"],
  ["anna@zohomail.in", "smtp.zoho.in"],
  ["anna@zohomail.com.au", "smtp.zoho.com.au"],
  ["anna@zoho.com", "smtp.zoho.com"],
  ["anna@example.com", "smtppro.zoho.eu"],
])("with smtppro.zoho.eu selected, sends %s through %s", (address, expectedHost) => {
  expect(createAccount({ provider: "zoho", address, host: "smtppro.zoho.eu" }).host).toBe(
    expectedHost
  )
})

it.each([
  ["anna@gmx.net", "mail.gmx.net"],
  [" Anna@GMX.de ", "mail.gmx.net"],
  ["anna@gmx.at", "mail.gmx.net"],
  ["anna@gmx.ch", "mail.gmx.net"],
  ["anna@gmx.fr", "mail.gmx.com"],
])("sends the GMX address %j through %s", (address, expectedHost) => {
  expect(createAccount({ provider: "gmx", address }).host).toBe(expectedHost)
})

it.each([
  [" SMTP.Example.com\n", " 587 "],
  ["ｓｍｔｐ．example.com", "５８７"],
])("normalises host %j with port %j", (host, port) => {
  expect(createAccount({ host, port })).toMatchObject({ host: "smtp.example.com", port: 587 })
})

it("signs in with the address when no user name is typed", () => {
  expect(createAccount().username).toBe("jo@example.com")
})

it.each([
  [{}, {}],
  [{ address: "jo@hotmail.com" }, { address: "oauthOnly" }],
  [{ password: "" }, { password: "emptyPassword" }],
  [{ password: " \u200B " }, { password: "emptyPassword" }],
  [{ provider: "gmail", password: "Hunter2!" }, { password: "notGmailAppPassword" }],
  [{ provider: "gmail", password: "abcd efgh ijkl mnop" }, {}],
  [{ host: "192.0.2.7" }, {}],
  [{ host: "smtp.example.com 587" }, { host: "hostHasSpace" }],
  [{ host: "smtp.example.com:587" }, { host: "hostHasPort" }],
  [{ host: "https://example.com" }, { host: "invalidHost" }],
  [{ port: "1e3" }, { port: "invalidPort" }],
  [{ port: "0x1D1" }, { port: "invalidPort" }],
  [{ port: "" }, { port: "invalidPort" }],
  [{ port: "65536" }, { port: "invalidPort" }],
  [{ port: "46.5" }, { port: "invalidPort" }],
])("validates %j as %j", (overrides, expectedErrors) => {
  expect(findAccountErrors(createAccount(overrides))).toEqual(expectedErrors)
})

it.each(["username", "password"])("refuses a %s of more than 1,000 characters", (field) => {
  const account = createAccount({ [field]: "a".repeat(1_001) })

  expect(findAccountErrors(account)).toEqual({ [field]: "tooLong" })
})
