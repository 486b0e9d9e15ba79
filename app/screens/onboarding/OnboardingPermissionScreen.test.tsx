import { screen } from "@testing-library/react-native"

import type { PromptResult } from "@core/protection/promptStatus"
import { ALL_GRANTS } from "@dev/samples/sampleOwner"
import { advanceTime, changeDevice, doubleTap, pressButtons } from "@test/support/input"
import { captureLoggedErrors } from "@test/support/loggedErrors"
import { leaveWelcome } from "@test/support/onboarding"
import { renderFirstRun } from "@test/support/renderApp"

import { ADVANCE_DELAY_MS } from "./useAdvanceOnGrant"

it("shows a grant when the owner returns from Settings", async () => {
  const app = await renderFirstRun()
  await pressButtons("Get started")

  await changeDevice(app, { grants: { ...app.device.grants, overlay: true } })

  expect(screen.getByText("Allowed")).toBeOnTheScreen()
})

it.each([
  ["at the first visit", []],
  ["after it was skipped", ["Not now", "Back"]],
])("advances when the permission is granted %s", async (_name, buttonNames) => {
  await renderFirstRun()
  await pressButtons("Get started", ...buttonNames)

  await pressButtons("Allow display over apps")
  await advanceTime(ADVANCE_DELAY_MS)

  expect(screen.getByText("2 of 8")).toBeOnTheScreen()
})

it("needs no tap for the permissions that are granted from the start", async () => {
  await renderFirstRun({ grants: { ...ALL_GRANTS, notifications: false } })

  await leaveWelcome()

  expect(screen.getByRole("button", { name: "Allow notifications" })).toBeOnTheScreen()
})

it("waits for Continue after Back returns to a granted step", async () => {
  await renderFirstRun({ grants: { ...ALL_GRANTS, accessibility: false } })
  await leaveWelcome()

  await pressButtons("Back")
  await advanceTime(ADVANCE_DELAY_MS)

  expect(screen.getByRole("button", { name: "Continue" })).toBeOnTheScreen()
})

it.each([
  ["Allow display over other apps", []],
  ["Use Paraph", ["Not now"]],
])("illustrates the switch %j", async (switchName, buttonNames) => {
  await renderFirstRun()

  await pressButtons("Get started", ...buttonNames)

  expect(screen.getByRole("img", { name: new RegExp(switchName) })).toBeOnTheScreen()
})

it("discloses the use of accessibility before it asks for consent", async () => {
  await renderFirstRun()

  await pressButtons("Get started", "Not now")

  expect(screen.getByText(/^Paraph uses Android’s accessibility service/)).toBeOnTheScreen()
})

it.each([
  ["Agree and continue", true],
  ["Not now", false],
])("follows %s on the accessibility disclosure", async (answer, expectedGrant) => {
  const app = await renderFirstRun()

  await pressButtons("Get started", "Not now", answer)

  expect(app.device.grants.accessibility).toBe(expectedGrant)
})

it.each([
  ["a restricted setting", ["Is the setting greyed out?"]],
  ["a prompt that Android may not have shown", ["Not now", "Not now", "Allow camera"]],
])("leads to the app info for %s", async (_name, buttonNames) => {
  const app = await renderFirstRun({ promptResult: "unanswered" })
  const openSettingsPage = jest.spyOn(app.services.permissions, "openSettingsPage")

  await pressButtons("Get started", ...buttonNames, "Open app info")

  expect(openSettingsPage.mock.calls).toEqual([["appInfo"]])
})

it("says so when no Settings page can be opened", async () => {
  captureLoggedErrors()
  const app = await renderFirstRun()
  jest
    .spyOn(app.services.permissions, "openSettingsPage")
    .mockRejectedValue(new Error("no Activity"))

  await pressButtons("Get started", "Allow display over apps")

  expect(screen.getByText(/^Settings couldn’t be opened/)).toBeOnTheScreen()
})

describe("the camera prompt", () => {
  async function openCameraStep(promptResult: PromptResult) {
    const app = await renderFirstRun({ promptResult })
    await pressButtons("Get started", "Not now", "Not now")
    return app
  }

  it("is not reported as blocked after dismissals", async () => {
    await openCameraStep("unanswered")

    await pressButtons("Allow camera", "Allow camera")

    expect(screen.queryByText("Android won’t ask again")).toBeNull()
  })

  it("can be granted after a dismissal", async () => {
    const app = await openCameraStep("unanswered")
    await pressButtons("Allow camera")
    await changeDevice(app, { promptResult: "granted" })

    await pressButtons("Allow camera")

    expect(screen.getByText("Allowed")).toBeOnTheScreen()
  })

  it("is reported as blocked after a second denial", async () => {
    const app = await openCameraStep("denied")
    await pressButtons("Allow camera")
    await changeDevice(app, { promptResult: "unanswered" })

    await pressButtons("Allow camera")

    expect(screen.getByText("Android won’t ask again")).toBeOnTheScreen()
  })

  it("is requested once for a double tap", async () => {
    const app = await openCameraStep("denied")
    const requestPermission = jest.spyOn(app.services.permissions, "requestPermission")

    await doubleTap("button", "Allow camera")

    expect(requestPermission).toHaveBeenCalledTimes(1)
  })
})
