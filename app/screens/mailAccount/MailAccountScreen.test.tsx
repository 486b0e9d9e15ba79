import { Linking } from "react-native"
import { screen } from "@testing-library/react-native"

import { encodeValue } from "@core/storage/storedFormat"
import { SAMPLE_ACCOUNT } from "@dev/samples/sampleOwner"
import { fillField, openTab, pressButtons, pressControl } from "@test/support/input"
import {
  ADDRESS_LABEL,
  enterAddress,
  enterGmailAccount,
  GMAIL_PASSWORD_LABEL,
  readSavedAccount,
} from "@test/support/mailAccountForm"
import { renderHome } from "@test/support/renderApp"

it.each([
  ["anna@gmail.com", "myaccount.google.com"],
  ["anna@yahoo.com", "login.yahoo.com"],
  ["anna@icloud.com", "account.apple.com"],
  ["anna@fastmail.com", "app.fastmail.com"],
  ["anna@zohomail.eu", "accounts.zoho.eu"],
  ["anna@gmx.com", "support.gmx.com"],
])("guides %s to %s", async (address, expectedHost) => {
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(undefined)
  await enterAddress(address)

  await pressButtons(/^Open /)

  expect(openUrl).toHaveBeenCalledWith(expect.stringContaining(`https://${expectedHost}/`))
})

it("saves a custom server with the default port of its security", async () => {
  const app = await enterAddress("anna@example.com")
  fillField("SMTP server", "mail.example.com")
  fillField("Password", "secret")

  await pressControl("radio", "STARTTLS")
  await pressButtons("Save and send test")

  expect(await readSavedAccount(app)).toMatchObject({ host: "mail.example.com", port: 587 })
})

it("saves the Zoho server that the owner selects for a custom domain", async () => {
  const app = await enterAddress("anna@example.com")
  await pressButtons(/^Provider/)
  await pressControl("radio", "Zoho")
  await pressButtons(/^Region and plan/)
  await pressControl("radio", /^Europe, paid/)
  fillField("Password", "secret")

  await pressButtons("Save and send test")

  expect(await readSavedAccount(app)).toMatchObject({ host: "smtppro.zoho.eu" })
})

it("replaces a selected provider when the address changes to another one's", async () => {
  await enterAddress("anna@example.com")
  await pressButtons(/^Provider/)
  await pressControl("radio", "Gmail")

  fillField(ADDRESS_LABEL, "anna@yahoo.com")

  expect(screen.getByRole("heading", { name: "Send with Yahoo" })).toBeOnTheScreen()
})

it("keeps the password when the last letter of the address is retyped", async () => {
  await enterGmailAccount()

  fillField(ADDRESS_LABEL, "anna@gmail.co")
  fillField(ADDRESS_LABEL, "anna@gmail.com")

  expect(screen.getByLabelText(GMAIL_PASSWORD_LABEL)).toHaveDisplayValue(/^abcd/)
})

it("clears a submitted password when the address changes to another provider's", async () => {
  await enterAddress("", { isAirplaneMode: true })
  fillField("App password", "abcdefghijklmnop")
  fillField(ADDRESS_LABEL, "anna@gmail.com")
  await pressButtons("Save and send test")

  fillField(ADDRESS_LABEL, "anna@yahoo.com")

  expect(screen.getByLabelText("App password")).toHaveDisplayValue("")
})

describe("an address that lacks the last letter of a preset's domain", () => {
  it("shows no server fields while it is typed", async () => {
    await enterAddress("anna@gmail.co")

    expect(screen.queryByLabelText("SMTP server")).not.toBeOnTheScreen()
  })

  it("shows the server fields when it is submitted", async () => {
    await enterAddress("anna@gmail.co")

    await pressButtons("Save and send test")

    expect(screen.getByLabelText("SMTP server")).toBeOnTheScreen()
  })
})

it("opens with the reason that the latest send failed", async () => {
  await renderHome({ intruderSettings: { emailEnabled: true, lastSendResult: "wrongCredentials" } })

  await openTab("Intruder", "Fix e-mail")

  expect(screen.getByText("E-mail isn’t working")).toBeOnTheScreen()
  expect(screen.getByText(/^The address or password is wrong/)).toBeOnTheScreen()
})

it.each([
  ["", "They arrive at this address too."],
  ["owner@example.com", "They arrive at owner@example.com."],
])("says where alerts go when the recipient is %j", async (email, expectedHint) => {
  await enterAddress("anna@gmail.com", { intruderSettings: { email } })

  expect(screen.getByText(expectedHint)).toBeOnTheScreen()
})

it("offers a custom server for a recognised address", async () => {
  await enterAddress("anna@gmail.com")

  await pressButtons("Use another server")

  expect(screen.getByLabelText("SMTP server")).toBeOnTheScreen()
})

it("says at once that Outlook cannot send", async () => {
  await enterAddress("anna@outlook.com")

  expect(screen.getByText(/^Outlook and Hotmail can receive alerts/)).toBeOnTheScreen()
})

it("tests an unchanged account without asking for its password", async () => {
  const app = await renderHome()

  await openTab("Intruder", "Sending account", "Send test")

  expect(app.device.outbox).toHaveLength(1)
})

it("asks for the password of a Yahoo address that was saved with Gmail's server", async () => {
  const smtpAccount = encodeValue({ ...SAMPLE_ACCOUNT, address: "anna@yahoo.com" })
  await renderHome({ secrets: { smtpAccount } })

  await openTab("Intruder", "Sending account", "Save and send test")

  expect(screen.getByText("Enter the password.")).toBeOnTheScreen()
})

it("erases the password when the account is deleted", async () => {
  const app = await renderHome()

  await openTab("Intruder", "Sending account", "Delete account", "Delete")

  expect(Object.keys(app.device.secrets)).toEqual([])
})
