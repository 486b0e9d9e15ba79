import { screen } from "@testing-library/react-native"

import { pressButtons, submitPin } from "@test/support/input"
import { leaveWelcome, openStepAfterPermissions } from "@test/support/onboarding"
import { renderApp } from "@test/support/renderApp"
import { restartStores } from "@test/support/stores"

async function savePin() {
  const app = await openStepAfterPermissions()
  await submitPin("1234")
  await submitPin("1234")
  return app
}

it("asks for the current PIN before changing it after Back", async () => {
  await savePin()

  await pressButtons("Back", "Change PIN")

  expect(screen.getByText("Enter your current PIN")).toBeOnTheScreen()
})

it("continues to the gesture when a change of PIN is skipped", async () => {
  await savePin()

  await pressButtons("Back", "Change PIN", "Not now")

  expect(screen.getByText("Choose your gesture")).toBeOnTheScreen()
})

it("is left out after a process restart once the PIN is saved", async () => {
  const app = await savePin()
  screen.unmount()
  await renderApp(await restartStores(app))

  await leaveWelcome()

  expect(screen.getByText("Choose your gesture")).toBeOnTheScreen()
})
