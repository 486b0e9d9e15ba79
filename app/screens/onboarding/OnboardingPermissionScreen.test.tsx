import { screen } from "@testing-library/react-native"

import { changeDevice, pressButtons } from "@test/support/input"
import { renderFirstRun } from "@test/support/renderApp"

it("shows a grant when the owner returns from Settings", async () => {
  const app = await renderFirstRun()
  await pressButtons("Get started")

  await changeDevice(app, { grants: { ...app.device.grants, overlay: true } })

  expect(screen.getByText("Allowed")).toBeOnTheScreen()
})

it.each([
  ["Agree", true],
  ["No thanks", false],
])("follows %s on the accessibility disclosure", async (answer, expectedGrant) => {
  const app = await renderFirstRun()

  await pressButtons("Get started", "Not now", "Turn on accessibility", answer)

  expect(app.device.grants.accessibility).toBe(expectedGrant)
})

it.each([
  ["a restricted setting", ["Is the setting greyed out?"]],
  ["a permission that is permanently denied", ["Not now", "Not now", "Allow camera"]],
])("leads to the app info for %s", async (_name, buttonNames) => {
  const app = await renderFirstRun({ arePromptsBlocked: true })
  const openAppInfo = jest.spyOn(app.services.permissions, "openAppInfo")

  await pressButtons("Get started", ...buttonNames, "Open app info")

  expect(openAppInfo).toHaveBeenCalledTimes(1)
})

it("says so when the Settings page cannot be opened", async () => {
  const app = await renderFirstRun()
  jest
    .spyOn(app.services.permissions, "requestPermission")
    .mockRejectedValue(new Error("no Activity"))

  await pressButtons("Get started", "Allow display over apps")

  expect(screen.getByText(/^Settings couldn’t be opened/)).toBeOnTheScreen()
})
