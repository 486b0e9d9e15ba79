import { screen } from "@testing-library/react-native"

import { FACTORY_SYSTEM_STATUS } from "@dev/samples/systemStatus"
import { changeDevice, pressButtons } from "@test/support/input"
import { captureLoggedErrors } from "@test/support/loggedErrors"
import { openStepAfterPermissions } from "@test/support/onboarding"

const XIAOMI_BUTTON_NAMES = ["Allow pop-up windows", "Allow Autostart"]

function openStep(manufacturer: string) {
  return openStepAfterPermissions({ systemStatus: { ...FACTORY_SYSTEM_STATUS, manufacturer } })
}

it.each([
  ["Google", "5 of 8"],
  ["samsung", "5 of 9"],
])(
  "numbers the step after the permissions of a %s phone %j",
  async (manufacturer, expectedText) => {
    await openStep(manufacturer)

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
  }
)

it("opens each of the maker's Settings pages in turn", async () => {
  const app = await openStep("Xiaomi")
  const openSettingsPage = jest.spyOn(app.services.permissions, "openSettingsPage")

  await pressButtons(...XIAOMI_BUTTON_NAMES)

  expect(openSettingsPage.mock.calls).toEqual([["xiaomiPermissions"], ["appInfo"]])
})

it.each([
  ["I’ve done this", ["popupWindows", "autostart"]],
  ["Not now", []],
])("after %j, gives the protection check the confirmations %j", async (name, expectedSteps) => {
  const app = await openStep("Xiaomi")

  await pressButtons(...XIAOMI_BUTTON_NAMES, name)

  expect(app.protectionStore.confirmedSteps).toEqual(expectedSteps)
})

it("keeps a setting's instructions after its Settings page has opened", async () => {
  await openStep("Xiaomi")

  await pressButtons("Allow pop-up windows")

  expect(screen.getByText("Allow “Show on Lock screen”.")).toBeOnTheScreen()
})

it("stays open when the confirmation cannot be stored", async () => {
  captureLoggedErrors()
  const app = await openStep("samsung")
  await changeDevice(app, { behaviors: { storage: "fail" } })

  await pressButtons("Keep Paraph awake", "I’ve done this")

  expect(screen.getByText("Keep the lock running on your Samsung")).toBeOnTheScreen()
})
