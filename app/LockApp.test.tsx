import { fireEvent, screen } from "@testing-library/react-native"

import { createOwnerState } from "@test/support/ownerState"
import { renderApp, renderLockScreen } from "@test/support/renderApp"
import { createTestApp, loadTestApp } from "@test/support/stores"

function throwError() {
  throw new Error("simulated failure")
}

it("reports the lock id once the screen is laid out", async () => {
  const app = await renderLockScreen()
  const reportContentReady = jest.spyOn(app.services.lock, "reportContentReady")

  fireEvent(screen.getByTestId("lock-screen"), "layout")

  expect(reportContentReady).toHaveBeenCalledWith(app.device.lockCount)
})

it("shows no ad", async () => {
  await renderLockScreen()

  expect(screen.queryByTestId("ad-banner")).toBeNull()
})

it.each([
  ["the stores cannot load", (services) => (services.lock.getRecoveryPin = throwError)],
  ["the screen cannot render", (services) => (services.LinearGradient = throwError)],
])("asks for the native keypad when %s", async (_name, breakServices) => {
  jest.mocked(console.error).mockImplementation()
  const app = createTestApp(createOwnerState({ appearance: { wallpaperType: "gradient" } }))
  const reportJavaScriptFailure = jest.spyOn(app.services.lock, "reportJavaScriptFailure")
  breakServices(app.services)

  await renderApp(await loadTestApp(app))

  expect(reportJavaScriptFailure).toHaveBeenCalledTimes(1)
})

it("retries a failed start when it is mounted again", async () => {
  jest.mocked(console.error).mockImplementation()
  const app = createTestApp(createOwnerState())
  jest.spyOn(app.services.lock, "getRecoveryPin").mockImplementationOnce(throwError)

  await renderApp(await loadTestApp(app))

  expect(screen.getByText("Draw to unlock")).toBeOnTheScreen()
})
