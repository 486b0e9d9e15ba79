import { screen } from "@testing-library/react-native"

import { durationsMs } from "@/theme"
import { FACTORY_SYSTEM_STATUS } from "@dev/samples/systemStatus"
import { updateSystemStatus } from "@dev/standIns/protectionService"
import {
  advanceTime,
  changeDevice,
  drawShape,
  pressButtons,
  runAndSettle,
  turnScreenOffAndOn,
} from "@test/support/input"
import { openEnableLockStep } from "@test/support/onboarding"
import { START_TIME } from "@test/support/ownerState"
import { renderApp } from "@test/support/renderApp"
import { restartStores, submitFallbackPin, type TestApp } from "@test/support/stores"

async function openStep(state = {}) {
  const app = await openEnableLockStep(state)
  await pressButtons("Turn the lock on")
  return app
}

async function unlockPhone() {
  await drawShape("Z")
  await advanceTime(durationsMs.unlock)
}

async function failThreeGestures() {
  for (const shape of ["O", "O", "O"] as const) await drawShape(shape)
}

function failLockTest(app: TestApp) {
  const lockTest = { isPassed: false, finishedAtMs: START_TIME }
  return runAndSettle(() => updateSystemStatus(app.device, { lockTest }))
}

it("tells the owner that they are protected after the first unlock", async () => {
  const app = await openStep()

  await turnScreenOffAndOn(app)
  await unlockPhone()

  expect(screen.getByRole("heading", { name: "You’re protected" })).toBeOnTheScreen()
})

it("returns to the usual headline at the next unlock", async () => {
  const app = await openStep()
  await turnScreenOffAndOn(app)
  await unlockPhone()

  await turnScreenOffAndOn(app)
  await unlockPhone()

  expect(screen.getByRole("heading", { name: "Protected" })).toBeOnTheScreen()
})

it("does not claim protection while a check fails", async () => {
  const app = await openStep({ systemStatus: { ...FACTORY_SYSTEM_STATUS, battery: "restricted" } })

  await turnScreenOffAndOn(app)
  await unlockPhone()

  expect(screen.getByRole("heading", { name: "Needs attention" })).toBeOnTheScreen()
})

it.each([true, false])("mentions Android's lock only if it is set (%s)", async (isDeviceSecure) => {
  await openStep({ systemStatus: { ...FACTORY_SYSTEM_STATUS, isDeviceSecure } })

  expect(screen.queryByText(/^If Android’s own lock follows/) !== null).toBe(isDeviceSecure)
})

it.each(["Try it later", "Back"])("opens Home with the lock on after %j", async (buttonName) => {
  await openStep()

  await pressButtons(buttonName)

  expect(screen.getByRole("switch", { name: "Lock enabled" })).toBeChecked()
})

it("asks for a permission that is revoked before the first unlock", async () => {
  const app = await openStep()

  await changeDevice(app, { grants: { ...app.device.grants, accessibility: false } })

  expect(screen.getByRole("button", { name: "Turn on accessibility" })).toBeOnTheScreen()
})

it("says so when the lock screen did not appear", async () => {
  const app = await openStep()
  await turnScreenOffAndOn(app)
  await failLockTest(app)

  await runAndSettle(() => submitFallbackPin(app, { isAccepted: true }))

  expect(screen.getByText("The lock screen didn’t appear")).toBeOnTheScreen()
})

it("leads from a failed lock test to the Protection check", async () => {
  const app = await openStep()
  await turnScreenOffAndOn(app)
  await failLockTest(app)
  await unlockPhone()

  await pressButtons("See what to fix")

  expect(screen.getByRole("heading", { name: "Protection check" })).toBeOnTheScreen()
})

it("opens Home with the gesture after a process restart", async () => {
  const app = await openStep()
  screen.unmount()
  await renderApp(await restartStores(app))

  await unlockPhone()

  expect(screen.getByRole("switch", { name: "Lock enabled" })).toBeChecked()
})

it("records an intruder before the first unlock", async () => {
  const app = await openStep()
  await turnScreenOffAndOn(app)

  await failThreeGestures()

  expect(app.intruderLogStore.events).toHaveLength(1)
})

it("opens the record from the notice although the lock test failed", async () => {
  const app = await openStep()
  await turnScreenOffAndOn(app)
  await failLockTest(app)
  await failThreeGestures()
  await drawShape("Z")

  await pressButtons("View")

  expect(screen.getByRole("button", { name: /^Share/ })).toBeOnTheScreen()
})
