import { Linking } from "react-native"
import { screen } from "@testing-library/react-native"

import { i18n } from "@/i18n"
import { help } from "@/i18n/en/help"
import { openTab, pressButtons, runAndSettle } from "@test/support/input"
import { renderHome } from "@test/support/renderApp"

import packageJson from "../../../package.json"

async function openTopic(title: string) {
  const app = await renderHome()
  await pressButtons("Help", title)
  return app
}

it("shows the version in package.json", async () => {
  await renderHome()

  await pressButtons("Help")

  expect(screen.getByText(packageJson.version)).toBeOnTheScreen()
})

it.each([
  ["I forgot my gesture", "Show my gestures", "Gestures"],
  ["My phone is missing", "Open the Intruder tab", "Intruder"],
  ["The lock didn’t appear", "Open Protection check", "Protection check"],
  ["Alerts don’t arrive", "Open the Intruder tab", "Intruder"],
  ["Travelling with a time PIN", "Open Time PIN", "Time PIN"],
])("leads from %j through %j to the %s screen", async (title, action, expectedHeading) => {
  await openTopic(title)

  await pressButtons(action)

  expect(screen.getByRole("heading", { name: expectedHeading })).toBeOnTheScreen()
})

it.each([
  ["Removing Paraph", "Open app info", "appInfo"],
  ["Removing Paraph", "Set Android’s screen lock", "security"],
  ["My phone is missing", "Set Android’s screen lock", "security"],
])("leads from %j through %j to Android's %s page", async (title, action, expectedPage) => {
  const { services } = await openTopic(title)
  const openSettingsPage = jest.spyOn(services.permissions, "openSettingsPage")

  await pressButtons(action)

  expect(openSettingsPage.mock.calls).toEqual([[expectedPage]])
})

it("opens Find Hub from the missing phone topic", async () => {
  jest.mocked(Linking.openURL).mockResolvedValue(undefined)
  await openTopic("My phone is missing")

  await pressButtons("Open Find Hub")

  expect(Linking.openURL).toHaveBeenCalledWith("https://www.google.com/android/find")
})

it("shows Find Hub's address for use on another device", async () => {
  await openTopic("My phone is missing")

  expect(screen.getByText(/go to google\.com\/\u200Bandroid\/\u200Bfind /)).toBeOnTheScreen()
})

it.each([
  [1, /^After 1 wrong attempt\./],
  [7, /^After 7 wrong attempts in a row\./],
])("states a capture threshold of %i", async (threshold, expectedText) => {
  const { rootStore } = await openTopic("Alerts don’t arrive")

  await runAndSettle(() => rootStore.intruder.intruderSettings.updateValue({ threshold }))

  expect(screen.getByText(expectedText)).toBeOnTheScreen()
})

it("nests only string keys that exist", () => {
  const nestedKeys = JSON.stringify(help).match(/(?<=\$t\()[^)]+/g)

  const missingKeys = nestedKeys.filter((key) => !i18n.exists(key))

  expect(missingKeys).toEqual([])
})

it("opens the alerts topic from the Intruder tab", async () => {
  await renderHome()
  await openTab("Intruder")

  await pressButtons("Alerts not arriving?")

  expect(screen.getByRole("heading", { name: "Alerts don’t arrive" })).toBeOnTheScreen()
})

it("does not stack a second Protection check above the one that opened the topic", async () => {
  await renderHome()
  await pressButtons("Protection check", "Lock not appearing?")

  await pressButtons("Open Protection check", "Back")

  expect(screen.getByRole("switch", { name: "Lock enabled" })).toBeOnTheScreen()
})
