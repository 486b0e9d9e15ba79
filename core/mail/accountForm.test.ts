import {
  changeAddress,
  changePort,
  changeProvider,
  changeSecurity,
  createAccountForm,
  createEmptyForm,
  findSetupPageUrl,
} from "./accountForm"
import { normalizeAccount } from "./smtpAccount"

const CUSTOM_DOMAIN_AT_GMAIL = {
  ...changeProvider(createEmptyForm("anna@example.com"), "gmail"),
  password: "google password",
}

describe("changing the address of a custom domain at Gmail", () => {
  it("uses Yahoo's server for a Yahoo address", () => {
    const form = changeAddress(CUSTOM_DOMAIN_AT_GMAIL, "anna@yahoo.com")

    expect(normalizeAccount(form).host).toBe("smtp.mail.yahoo.com")
  })

  it("selects no server for another custom domain", () => {
    const savedForm = createAccountForm(normalizeAccount(CUSTOM_DOMAIN_AT_GMAIL))

    const form = changeAddress(savedForm, "anna@example.org")

    expect(normalizeAccount(form).host).toBe("")
  })

  it("clears the password for another provider", () => {
    expect(changeAddress(CUSTOM_DOMAIN_AT_GMAIL, "anna@yahoo.com").password).toBe("")
  })

  it("changes nothing else within the same domain", () => {
    const address = "joanna@Example.com"

    expect(changeAddress(CUSTOM_DOMAIN_AT_GMAIL, address)).toEqual({
      ...CUSTOM_DOMAIN_AT_GMAIL,
      address,
    })
  })
})

it("clears a custom server's password when the address changes to a preset's", () => {
  const form = {
    ...createEmptyForm("anna@example.com"),
    host: "smtp.example.com",
    password: "secret",
  }

  expect(changeAddress(form, "anna@yahoo.com").password).toBe("")
})

it("keeps a password that was typed before the address", () => {
  const form = { ...createEmptyForm(""), password: "secret" }

  expect(changeAddress(form, "anna@gmail.com").password).toBe("secret")
})

it("corrects a saved Yahoo address that has Gmail's server", () => {
  const account = normalizeAccount({ ...CUSTOM_DOMAIN_AT_GMAIL, address: "anna@yahoo.com" })

  expect(createAccountForm(account).provider).toBe("yahoo")
})

it.each([
  ["465", "587"],
  ["2525", "2525"],
])("changes port %s to %s for STARTTLS", (port, expectedPort) => {
  expect(changeSecurity({ ...createEmptyForm(""), port }, "starttls").port).toBe(expectedPort)
})

it.each([
  ["587", "starttls"],
  ["５８７", "starttls"],
  ["2525", "tls"],
])("gives port %s the security %s", (port, expectedSecurity) => {
  expect(changePort(createEmptyForm(""), port).security).toBe(expectedSecurity)
})

it.each([
  ["anna@gmail.com", "https://myaccount.google.com/apppasswords"],
  ["anna@zohomail.eu", "https://accounts.zoho.eu/home#security/app_password"],
  ["anna@gmx.de", "https://hilfe.gmx.net/pop-imap/einschalten.html"],
  ["anna@example.com", null],
])("finds the set-up page of %s", (address, expectedUrl) => {
  expect(findSetupPageUrl(createEmptyForm(address))).toBe(expectedUrl)
})
