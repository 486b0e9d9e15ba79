import { SAMPLE_RECOVERY_PIN } from "@dev/samples/sampleOwner"
import { drawShape, pressButtons, pressKeys, submitPin } from "@test/support/input"
import { renderLockScreen } from "@test/support/renderApp"

it.each(["7", "Delete digit", "Submit"])("plays a haptic for the key %s", async (label) => {
  const app = await renderLockScreen()
  await pressButtons("Use recovery PIN")

  await pressKeys(label)

  expect(app.device.playedHaptics).toEqual(["key"])
})

it.each([
  ["success", "Z"],
  ["failure", "O"],
])("plays the %s haptic for the shape %s", async (expectedHaptic, shape) => {
  const app = await renderLockScreen()

  await drawShape(shape)

  expect(app.device.playedHaptics).toEqual([expectedHaptic])
})

it("plays none with vibration off", async () => {
  const app = await renderLockScreen({ appearance: { vibration: false } })

  await drawShape("O")
  await pressButtons("Use recovery PIN")
  await submitPin(SAMPLE_RECOVERY_PIN)

  expect(app.device.playedHaptics).toEqual([])
})
