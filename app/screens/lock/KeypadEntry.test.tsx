import { AccessibilityInfo } from "react-native"
import { fireEvent, screen } from "@testing-library/react-native"
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils"

import { SAMPLE_RECOVERY_PIN } from "@dev/samples/sampleOwner"
import {
  drawShape,
  pressButtons,
  pressKeys,
  runAndSettle,
  submitPin,
  turnScreenOffAndOn,
} from "@test/support/input"
import { renderLockScreen } from "@test/support/renderApp"

function renderTimeKeypad(timePin = {}, settings = {}) {
  return renderLockScreen({ timePin, settings: { unlockMode: "timePin", ...settings } })
}

describe("the time keypad", () => {
  it("drops no digit when keys are pressed between two renders", async () => {
    const app = await renderTimeKeypad()

    await runAndSettle(() => {
      for (const digit of "0935") fireGestureHandler(getByGestureTestId(`key-${digit}`))
    })

    expect(app.device.isLocked).toBe(false)
  })

  it("shows the owner's message", async () => {
    await renderLockScreen({
      timePin: {},
      settings: { unlockMode: "timePin" },
      appearance: { message: "If found, call home" },
    })

    expect(screen.getByText("If found, call home")).toBeOnTheScreen()
  })

  it("lets a digit be corrected", async () => {
    const app = await renderTimeKeypad()

    await pressKeys(..."098", "Delete digit", ..."35")

    expect(app.device.isLocked).toBe(false)
  })

  it("accepts the recovery PIN on the arrow key", async () => {
    const app = await renderTimeKeypad({ preset: "custom", parts: [..."HFFM"], length: 8 })

    await submitPin(SAMPLE_RECOVERY_PIN)

    expect(app.device.isLocked).toBe(false)
  })

  it("counts a double tap on the arrow key once", async () => {
    const app = await renderTimeKeypad()

    await pressKeys("1", "Submit", "Submit")

    expect(app.unlockStore.failedCount).toBe(1)
  })

  it("discards typed digits when the screen turns off", async () => {
    const app = await renderTimeKeypad()
    await pressKeys(..."093")

    await turnScreenOffAndOn(app)

    expect(screen.getByRole("img", { name: "0 digits entered" })).toBeOnTheScreen()
  })

  it("orders the keys at random when Shuffle keypad is on", async () => {
    jest
      .spyOn(crypto, "getRandomValues")
      .mockReturnValueOnce(Uint32Array.of(9, 8, 7, 6, 5, 4, 3, 2, 1, 0))

    await renderTimeKeypad({}, { shuffleKeypad: true })

    const keys = screen.getAllByText(/^\d$/)
    expect(keys.map((key) => key.props.children).join("")).toBe("9876543210")
  })
})

describe("in Both", () => {
  it("unlocks with the time PIN", async () => {
    const app = await renderTimeKeypad({}, { unlockMode: "both" })

    await pressButtons("Enter PIN")
    await pressKeys(..."0935")

    expect(app.device.isLocked).toBe(false)
  })

  it("returns from the keypad to a canvas that unlocks", async () => {
    const app = await renderTimeKeypad({}, { unlockMode: "both" })

    await pressButtons("Enter PIN", "Draw instead")
    await drawShape("Z")

    expect(app.device.isLocked).toBe(false)
  })
})

describe("the recovery keypad", () => {
  async function openRecoveryKeypad() {
    const app = await renderLockScreen({ timePin: {} })
    await pressButtons("Use recovery PIN")
    return app
  }

  it("checks nothing before the arrow key", async () => {
    const app = await openRecoveryKeypad()

    await pressKeys(...SAMPLE_RECOVERY_PIN)

    expect(app.device.isLocked).toBe(true)
  })

  it("counts the time PIN as a failure", async () => {
    const app = await openRecoveryKeypad()

    await submitPin("0935")

    expect(app.unlockStore.failedCount).toBe(1)
  })

  it("announces a wrong PIN", async () => {
    await openRecoveryKeypad()

    await submitPin("0000")

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      "Wrong PIN. Try again."
    )
  })

  it("unlocks through TalkBack's activate action", async () => {
    const app = await openRecoveryKeypad()

    for (const name of [...SAMPLE_RECOVERY_PIN, "Submit"]) {
      await runAndSettle(() =>
        fireEvent(screen.getByRole("button", { name }), "accessibilityAction")
      )
    }

    expect(app.device.isLocked).toBe(false)
  })

  it("is shown at once when no other method works", async () => {
    await renderLockScreen({ shapes: [] })

    expect(screen.getByText("Enter recovery PIN")).toBeOnTheScreen()
  })
})
