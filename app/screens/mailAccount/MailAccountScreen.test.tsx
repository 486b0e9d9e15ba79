import { Linking } from "react-native"
import { screen } from "@testing-library/react-native"

import { encodeValue } from "@core/storage/storedFormat"
import { readAccount } from "@/services/mailer/storedAccount"
import { SAMPLE_ACCOUNT } from "@dev/samples/sampleOwner"
import {
  changeDevice,
  doubleTap,
  fillField,
  openTab,
  pressButtons,
  pressControl,
} from "@test/support/input"
import { captureLoggedErrors } from "@test/support/loggedErrors"
import type { OwnerOptions } from "@test/support/ownerState"
import { renderHome } from "@test/support/renderApp"
import type { TestApp } from "@test/support/stores"

const ADDRESS_LABEL = "Alerts are sent from"
const GMAIL_PASSWORD_LABEL = "16-letter app password"

async function enterAddress(address: string, options?: OwnerOptions) {
  const app = await renderHome({ secrets: {}, ...options })
  await openTab("Intruder", "Set up e-mail")
  fillField(ADDRESS_LABEL, address)
  return app
}

async function enterGmailAccount(options?: OwnerOptions) {
  const app = await enterAddress(" Anna@GMAIL.com ", options)
  fillField(GMAIL_PASSWORD_LABEL, "abcd efgh ijkl mnop\n")
  return app
}

function readSavedAccount({ services }: TestApp) {
  return readAccount(services.secretStore, services.clock)
}

describe("Save and send test", () => {
  it("saves a Gmail account as people paste it", async () => {
    const app = await enterGmailAccount()

    await pressButtons("Save and send test")

    expect(await readSavedAccount(app)).toMatchObject({
      host: "smtp.gmail.com",
      username: "Anna@gmail.com",
      password: "abcdefghijklmnop",
    })
  })

  it("sends one test to the typed address for a double tap", async () => {
    const app = await enterGmailAccount()

    await doubleTap("button", "Save and send test")

    expect(app.device.outbox).toMatchObject([{ to: "Anna@gmail.com" }])
  })

  it("returns to a tab that shows e-mail as working", async () => {
    await enterGmailAccount()

    await pressButtons("Save and send test")

    expect(screen.getByText("Working")).toBeOnTheScreen()
  })

  it("stays on the form with the reason when an ordinary password is refused", async () => {
    await enterGmailAccount({
      behaviors: { mailer: "fail" },
      mailFailureKind: "appPasswordRequired",
    })

    await pressButtons("Save and send test")

    expect(screen.getByText("Saved, but the test wasn’t sent")).toBeOnTheScreen()
    expect(screen.getByText(/needs an app password. Gmail doesn’t accept/)).toBeOnTheScreen()
  })

  it("keeps an edit that was made during a passing test", async () => {
    const app = await enterGmailAccount({ behaviors: { mailer: "hang" } })
    await pressButtons("Save and send test")
    fillField(ADDRESS_LABEL, "anna.smith@gmail.com")

    await changeDevice(app, { behaviors: {} })

    expect(screen.getByText(/^Test sent to Anna@gmail.com/)).toBeOnTheScreen()
    expect(screen.getByLabelText(ADDRESS_LABEL)).toHaveDisplayValue("anna.smith@gmail.com")
  })

  it("refuses a Gmail password that is too short to be an app password", async () => {
    const app = await enterGmailAccount()
    fillField(GMAIL_PASSWORD_LABEL, "Hunter2!")

    await pressButtons("Save and send test")

    expect(screen.getByText(/^An app password has 16 letters/)).toBeOnTheScreen()
    expect(await readSavedAccount(app)).toBeNull()
  })

  it("lets the owner leave during the test", async () => {
    const app = await enterGmailAccount({ behaviors: { mailer: "hang" } })

    await pressButtons("Save and send test", "Back")
    await changeDevice(app, { behaviors: { mailer: "fail" } })

    expect(screen.getByText("Not working")).toBeOnTheScreen()
  })

  it("allows no second test after the owner has left during the first", async () => {
    const app = await enterGmailAccount({ behaviors: { mailer: "hang" } })

    await pressButtons("Save and send test", "Back", "Test e-mail")
    await changeDevice(app, { behaviors: {} })

    expect(app.device.outbox).toHaveLength(1)
  })

  it("keeps the typed values when saving fails", async () => {
    captureLoggedErrors()
    const app = await enterGmailAccount()
    await changeDevice(app, { behaviors: { storage: "fail" } })

    await pressButtons("Save and send test")

    expect(screen.getByText("The account couldn’t be saved. Try again.")).toBeOnTheScreen()
    expect(screen.getByLabelText(GMAIL_PASSWORD_LABEL)).toHaveDisplayValue(/^abcd/)
  })

  it("refuses an address that was pasted with a name", async () => {
    const app = await enterGmailAccount()
    fillField(ADDRESS_LABEL, "Anna Smith anna@gmail.com")

    await pressButtons("Save and send test")

    expect(screen.getByText(/^An address can’t contain a space/)).toBeOnTheScreen()
    expect(await readSavedAccount(app)).toBeNull()
  })
})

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
