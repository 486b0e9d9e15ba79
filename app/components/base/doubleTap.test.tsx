import { fireEvent, screen } from "@testing-library/react-native"

import { durationsMs } from "@/theme"
import {
  advanceTime,
  doubleTapButtons,
  drawShape,
  openTab,
  pressButtons,
  recordSamples,
  runAndSettle,
} from "@test/support/input"
import { renderFirstRun, renderHome, renderLockScreen } from "@test/support/renderApp"

describe("a double tap", () => {
  it("does not confirm a gesture's deletion", async () => {
    const app = await renderHome({ shapes: ["Z"] })
    await pressButtons("Gestures", "Options for Z")

    await doubleTapButtons("Delete", "Delete")

    expect(app.gestureStore.gestures).toHaveLength(1)
  })

  it("does not skip an onboarding step", async () => {
    await renderFirstRun()
    await pressButtons("Get started")

    await doubleTapButtons("Not now", "Not now")

    expect(screen.getByRole("button", { name: "Agree and continue" })).toBeOnTheScreen()
  })

  it("does not undo a sample after clearing a drawing", async () => {
    await renderHome({ shapes: [] })
    await pressButtons("Gestures", "Add gesture")
    await recordSamples("Z")
    await drawShape("O")

    await doubleTapButtons("Clear", "Undo")

    expect(screen.getByText("Drawing 2 of 3")).toBeOnTheScreen()
  })

  it.each(["gesture", "timePin"])(
    "does not leave the recovery keypad in mode %s",
    async (unlockMode) => {
      await renderLockScreen({ timePin: {}, settings: { unlockMode } })

      await doubleTapButtons("Use recovery PIN", "Back")

      expect(screen.getByText("Enter recovery PIN")).toBeOnTheScreen()
    }
  )

  it("does not leave the time keypad", async () => {
    await renderLockScreen({ timePin: {}, settings: { unlockMode: "both" } })

    await doubleTapButtons("Enter PIN", "Draw instead")

    expect(screen.getByRole("button", { name: "Submit" })).toBeOnTheScreen()
  })

  it("does not close the preview that it opens", async () => {
    await renderHome()
    await openTab("Appearance")

    const tap = { nativeEvent: { pageX: 200, pageY: 200 } }
    await runAndSettle(() => fireEvent.press(screen.getByRole("button", { name: "Preview" }), tap))
    fireEvent.press(screen.getByTestId("preview-surface", { includeHiddenElements: true }), tap)
    await advanceTime(durationsMs.unlock)

    expect(screen.getByRole("button", { name: "Close preview" })).toBeOnTheScreen()
  })
})
