import { screen } from "@testing-library/react-native"

import type { PromptResult } from "@core/protection/promptStatus"
import { changeDevice, doubleTap, pressButtons } from "@test/support/input"
import { captureLoggedErrors } from "@test/support/loggedErrors"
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
