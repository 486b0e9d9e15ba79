import { fireEvent, screen } from "@testing-library/react-native"

import { SERVICE_TIMEOUT_MS } from "@/models/widgets/serviceCall"
import {
  advanceTime,
  changeDevice,
  drawShape,
  pressControl,
  runAndSettle,
  turnScreenOffAndOn,
} from "@test/support/input"
import { captureLoggedErrors } from "@test/support/loggedErrors"
import { renderApp, renderLockScreen } from "@test/support/renderApp"
import { failAttempts, startStores } from "@test/support/stores"

const LIT_TORCH = { isPresent: true, isOn: true }

function getTorch() {
  return screen.getByRole("switch", { name: "Torch" })
}

function holdTorch() {
  return runAndSettle(() => fireEvent(getTorch(), "longPress"))
}

it.each([false, true])("switches from isOn %s on a long press", async (isOn) => {
  const app = await renderLockScreen({ torch: { isPresent: true, isOn } })

  await holdTorch()

  expect(app.device.torch.isOn).toBe(!isOn)
})

it("switches on TalkBack's double tap", async () => {
  const app = await renderLockScreen()

  await runAndSettle(() => fireEvent(getTorch(), "accessibilityAction"))

  expect(app.device.torch.isOn).toBe(true)
})

it("switches during a lockout", async () => {
  const app = await startStores()
  await failAttempts(app, 10)
  await renderApp(app)

  await holdTorch()

  expect(app.device.torch.isOn).toBe(true)
})

describe("after a tap", () => {
  async function tapTorch() {
    const app = await renderLockScreen()
    await pressControl("switch", "Torch")
    return app
  }

  it("stays off", async () => {
    const app = await tapTorch()

    expect(app.device.torch.isOn).toBe(false)
  })

  it("says to hold the button", async () => {
    await tapTorch()

    expect(screen.getByText("Hold for the torch")).toBeOnTheScreen()
  })

  it("restores the prompt once the torch has switched", async () => {
    await tapTorch()

    await holdTorch()

    expect(screen.getByText("Draw to unlock")).toBeOnTheScreen()
  })

  it("reports a wrong gesture in place of the hint", async () => {
    await tapTorch()

    await drawShape("O")

    expect(screen.getByText("Not recognised. Try again.")).toBeOnTheScreen()
  })
})

it("follows a change that Android makes", async () => {
  const app = await renderLockScreen({ torch: LIT_TORCH })

  await changeDevice(app, { torch: { ...LIT_TORCH, isOn: false } })

  expect(getTorch()).not.toBeChecked()
})

it("is still lit after the screen has been off", async () => {
  const app = await renderLockScreen({ torch: LIT_TORCH })

  await turnScreenOffAndOn(app)

  expect(getTorch()).toBeChecked()
})

it("appears at the next wake when Android listed no camera at first", async () => {
  const app = await renderLockScreen({ torch: { isPresent: false, isOn: false } })
  await changeDevice(app, { torch: { isPresent: true, isOn: false } })

  await turnScreenOffAndOn(app)

  expect(getTorch()).toBeOnTheScreen()
})

it.each(["fail", "hang"])("reports a torch that is set to %s", async (behavior) => {
  captureLoggedErrors()
  const app = await renderLockScreen()
  await changeDevice(app, { behaviors: { torch: behavior } })

  await holdTorch()
  await advanceTime(SERVICE_TIMEOUT_MS)

  expect(screen.getByText("The torch isn’t available")).toBeOnTheScreen()
})

it.each([
  ["the phone has no torch", { torch: { isPresent: false, isOn: false } }],
  ["the owner has turned it off", { widgets: { isTorchEnabled: false } }],
])("is absent when %s", async (_name, options) => {
  await renderLockScreen(options)

  expect(screen.queryByRole("switch", { name: "Torch" })).toBeNull()
})
