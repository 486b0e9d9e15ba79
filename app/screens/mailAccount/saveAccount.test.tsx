import { screen } from "@testing-library/react-native"

import { changeDevice, doubleTap, fillField, pressButtons } from "@test/support/input"
import { captureLoggedErrors } from "@test/support/loggedErrors"
import {
  ADDRESS_LABEL,
  enterGmailAccount,
  GMAIL_PASSWORD_LABEL,
  readSavedAccount,
} from "@test/support/mailAccountForm"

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
