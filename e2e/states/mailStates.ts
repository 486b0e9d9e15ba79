import type { Phone } from "../support/Phone"
import { NEW_OWNER, openIntruderTab, openRecord } from "./commonSteps"
import type { ScreenState } from "./ScreenState"

function enterSender(address: string, ...buttonNames: string[]) {
  return async (phone: Phone) => {
    await phone.openTab("Intruder", "Set up e-mail")
    await phone.fillField("Alerts are sent from", address)
    await phone.tapButtons(...buttonNames)
  }
}

function enterGmailAccount(...buttonNames: string[]) {
  return async (phone: Phone) => {
    await enterSender("anna@gmail.com")(phone)
    await phone.fillField("16-letter app password", "abcd efgh ijkl mnop")
    await phone.tapButtons(...buttonNames)
  }
}

const FAILED_SEND_ON_VPN = {
  device: {
    isInternetUnverified: true,
    mailFailureKind: "connectionFailed",
    behaviors: { mailer: "fail" },
  },
  prepare: () => preview.rootStore.intruder.mailQueueStore.sendUnsentAlerts(),
} as const

function setLongRecipient() {
  preview.rootStore.intruder.mailAccountStore.changeRecipient(
    "wilhelmina.featherstonehaugh@correspondence.example.co.uk"
  )
}

export const mailStates: ScreenState[] = [
  {
    name: "mail-not-tested",
    prepare: () =>
      preview.rootStore.intruder.intruderSettings.updateValue({ lastSendResult: null }),
    navigate: openIntruderTab(),
    expectedText: "Not tested",
  },
  {
    name: "mail-not-working",
    device: { behaviors: { mailer: "fail" } },
    prepare: () => preview.rootStore.intruder.mailAccountStore.sendTestMessage(),
    navigate: openIntruderTab(),
    expectedText: "Fix e-mail",
  },
  {
    name: "mail-account-not-working",
    device: { behaviors: { mailer: "fail" } },
    prepare: () => preview.rootStore.intruder.mailAccountStore.sendTestMessage(),
    navigate: openIntruderTab("Fix e-mail"),
    expectedText: "E-mail isn’t working",
  },
  {
    name: "mail-vpn",
    ...FAILED_SEND_ON_VPN,
    navigate: openIntruderTab(),
    expectedText: /This network may have no internet access/,
  },
  {
    name: "mail-vpn-record",
    ...FAILED_SEND_ON_VPN,
    navigate: openRecord("PIN · 6 attempts"),
    expectedText: /Paraph will keep trying/,
  },
  {
    name: "mail-working",
    prepare: setLongRecipient,
    navigate: openIntruderTab(),
    expectedText: "Working",
  },
  {
    name: "mail-no-account",
    prepare: () => preview.rootStore.intruder.mailAccountStore.removeAccount(),
    navigate: openIntruderTab(),
    expectedText: /^There is no sending account/,
  },
  {
    name: "mail-camera-failed",
    device: { behaviors: { camera: "fail" } },
    navigate: openIntruderTab("Take a test photo", "Close"),
    expectedText: "Test the camera",
  },
  {
    name: "mail-test-loading",
    device: { behaviors: { mailer: "hang" } },
    prepare: setLongRecipient,
    navigate: openIntruderTab("Send test"),
    expectedText: "Sending…",
  },
  { name: "mail-test-sent", navigate: openIntruderTab("Send test"), expectedText: /^Test sent/ },
  {
    name: "mail-test-offline",
    device: { isAirplaneMode: true },
    navigate: openIntruderTab("Send test"),
    expectedText: "Your phone is offline.",
  },
  {
    name: "mail-recipient-empty",
    navigate: async (phone) => {
      await phone.openTab("Intruder", "Send to")
      await phone.fillField("E-mail address", "")
    },
    expectedText: /^Leave it empty/,
  },
  {
    name: "mail-recipient-error",
    navigate: async (phone) => {
      await phone.openTab("Intruder", "Send to")
      await phone.fillField("E-mail address", "Anna Smith anna@example.com")
      await phone.tapButtons("Save")
    },
    expectedText: /^An address can’t contain a space/,
  },
  {
    name: "mail-recipient-discard",
    navigate: async (phone) => {
      await phone.openTab("Intruder", "Send to")
      await phone.fillField("E-mail address", "anna@example.org")
      await phone.tapButtons("Close")
    },
    expectedText: "Discard changes?",
  },
  {
    name: "mail-account-empty",
    ...NEW_OWNER,
    navigate: enterSender(""),
    expectedText: "Your address",
  },
  {
    name: "mail-account-gmail",
    ...NEW_OWNER,
    navigate: enterGmailAccount(),
    expectedText: "Your address",
  },
  {
    name: "mail-account-short-password",
    ...NEW_OWNER,
    navigate: async (phone) => {
      await enterSender("anna@gmail.com")(phone)
      await phone.fillField("16-letter app password", "Hunter2!")
      await phone.tapButtons("Save and send test")
    },
    expectedText: /^An app password has 16 letters/,
  },
  {
    name: "mail-account-gmx",
    ...NEW_OWNER,
    navigate: enterSender("anna@gmx.com"),
    expectedText: "Allow mail apps",
  },
  {
    name: "mail-account-sending",
    ...NEW_OWNER,
    device: { behaviors: { mailer: "hang" } },
    navigate: enterGmailAccount("Save and send test"),
    expectedText: "Send with Gmail",
  },
  {
    name: "mail-account-refused",
    ...NEW_OWNER,
    device: { behaviors: { mailer: "fail" } },
    navigate: enterGmailAccount("Save and send test"),
    expectedText: /^Saved, but/,
  },
  {
    name: "mail-account-saved",
    navigate: openIntruderTab("Sending account"),
    expectedText: "Your address",
  },
  {
    name: "mail-account-providers",
    navigate: openIntruderTab("Sending account", "Provider"),
    expectedText: "Yahoo",
  },
  {
    name: "mail-account-zoho",
    navigate: async (phone) => {
      await phone.openTab("Intruder", "Sending account", "Provider")
      await phone.tapText("Zoho")
    },
    expectedText: "Region and plan",
  },
  {
    name: "mail-account-outlook",
    ...NEW_OWNER,
    navigate: enterSender("anna@outlook.com"),
    expectedText: /^Outlook and Hotmail/,
  },
  {
    name: "mail-account-custom",
    ...NEW_OWNER,
    navigate: enterSender("anna@example.com"),
    expectedText: "Enter the mail server",
  },
  {
    name: "mail-account-custom-errors",
    ...NEW_OWNER,
    navigate: enterSender("anna@example.com", "Save and send test"),
    expectedText: /^Enter a name like/,
  },
  {
    name: "mail-account-delete",
    navigate: openIntruderTab("Sending account", "Delete account"),
    expectedText: "Cancel",
  },
]
