import { Linking } from "react-native"
import { fireEvent, screen } from "@testing-library/react-native"
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils"

import { SAMPLE_POSITION } from "@dev/samples/position"
import {
  advanceTime,
  doubleTap,
  openTab,
  pressButtons,
  pressControl,
  runAndSettle,
  submitPin,
} from "@test/support/input"
import { failAndUnlock } from "@test/support/intrusion"
import { captureLoggedErrors } from "@test/support/loggedErrors"
import { EMAIL_SETTINGS, type OwnerOptions, START_TIME } from "@test/support/ownerState"
import { renderHome } from "@test/support/renderApp"

const PHOTOS = [
  { path: "/photos/a", takenAt: START_TIME },
  { path: "/photos/b", takenAt: START_TIME + 23_000 },
]

async function openRecord(event = {}, options?: OwnerOptions) {
  const app = await renderHome({
    events: [{ photos: PHOTOS, ...event }, { attemptCounts: { timePin: 4 } }],
    files: { "/photos/a": "a", "/photos/b": "b" },
    ...options,
  })
  await openTab("Intruder", "Front-camera photo")
  return app
}

it("shows the full date", async () => {
  await openRecord()

  expect(screen.getByText("8 January 2027")).toBeOnTheScreen()
})

it("shows the attempts by method", async () => {
  await openRecord({ attemptCounts: { gesture: 5, recovery: 1 } })

  expect(screen.getByText("5 gestures, 1 recovery PIN")).toBeOnTheScreen()
})

it.each([
  [{ gesture: 5, recovery: 1 }, true],
  [{ gesture: 6 }, false],
])("shows a total beside the attempts %j: %s", async (attemptCounts, isShown) => {
  await openRecord({ attemptCounts })

  expect(screen.queryByText("6") !== null).toBe(isShown)
})

describe("while the camera is working", () => {
  async function openPendingRecord() {
    const app = await renderHome({ behaviors: { camera: "hang" } })
    await failAndUnlock(app, "View")
    return app
  }

  it("says so instead of reporting no photo", async () => {
    await openPendingRecord()

    expect(screen.getByText("Taking the photo…")).toBeOnTheScreen()
    expect(screen.queryByText("No photo")).not.toBeOnTheScreen()
  })

  it("reports no photo once the camera has timed out", async () => {
    captureLoggedErrors()
    await openPendingRecord()

    await advanceTime(20_000)

    expect(screen.getByText("No photo")).toBeOnTheScreen()
  })
})

describe("photos", () => {
  it.each([
    ["left", -80, "Photo 2 of 2"],
    ["right", 80, "Photo 1 of 2"],
  ])(
    "after a swipe to the %s by %i dp on the first one, selects %s",
    async (_direction, translationX, name) => {
      await openRecord()

      await runAndSettle(() =>
        fireGestureHandler(getByGestureTestId("photo-swipe"), [{ translationX }])
      )

      expect(screen.getByRole("radio", { name })).toBeChecked()
    }
  )

  it("shows the time of the selected one", async () => {
    await openRecord()

    await pressControl("radio", "Photo 2 of 2")

    expect(screen.getByText("9:35:23 pm")).toBeOnTheScreen()
  })

  it("hides the zoom hint when the only one cannot be decoded", async () => {
    await openRecord({ photos: [PHOTOS[0]] })
    await pressButtons("Front-camera photo")
    const hint = screen.getByText("Pinch or double-tap to zoom")

    fireEvent(screen.getByLabelText("Front-camera photo"), "error")

    expect(hint).not.toBeOnTheScreen()
  })

  it("opens the selected one full screen", async () => {
    await openRecord()
    await pressControl("radio", "Photo 2 of 2")

    await pressButtons("Front-camera photo")

    expect(screen.getByRole("heading", { name: "8 Jan 2027, 9:35:23 pm" })).toBeOnTheScreen()
  })
})

describe("location", () => {
  it("opens a map of the position", async () => {
    jest.mocked(Linking.openURL).mockResolvedValue(undefined)
    await openRecord({ location: { kind: "found", ...SAMPLE_POSITION, locatedAt: START_TIME } })

    await pressControl("link", "Open map")

    expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining("51.50797%2C-0.12803"))
  })

  it.each([
    [19.2, /Within 20 m$/],
    [2_001, /Within 2.1 km$/],
  ])("rounds an accuracy of %d m up", async (accuracyM, expectedText) => {
    await openRecord({ location: { kind: "found", ...SAMPLE_POSITION, accuracyM, locatedAt: 0 } })

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
  })

  it("says why there is none", async () => {
    await openRecord({ location: { kind: "missing", reason: "turnedOff" } })

    expect(screen.getByText("Location was turned off on the phone.")).toBeOnTheScreen()
  })
})

describe("drawings", () => {
  it("replays them in order", async () => {
    await failAndUnlock(await renderHome(), "View")
    await pressButtons("Replay all")

    await advanceTime(2_000)

    expect(screen.getByText("Drawing 2 of 3")).toBeOnTheScreen()
  })

  it("replays only the one that was pressed", async () => {
    await failAndUnlock(await renderHome(), "View")
    await pressButtons("Replay drawing 1 of 3")

    await advanceTime(2_000)

    expect(screen.getByText("Drawing 1 of 3")).toBeOnTheScreen()
  })
})

describe("three wrong current PINs in the settings", () => {
  async function failPinChange() {
    const app = await renderHome({ intruderSettings: EMAIL_SETTINGS })
    await pressButtons("Recovery PIN")
    for (const pin of ["1111", "2222", "3333"]) await submitPin(pin)
    return app
  }

  it("make a record that says so", async () => {
    await failPinChange()

    await pressButtons("Back")
    await openTab("Intruder", "Recovery PIN change · 3 attempts")

    expect(screen.getByText("Someone tried to change your recovery PIN")).toBeOnTheScreen()
  })

  it("send an alert that says so", async () => {
    const { device } = await failPinChange()

    expect(device.outbox[0].subject).toBe("Someone tried to change your recovery PIN (3 attempts)")
  })
})

describe("Share", () => {
  it("opens one share sheet on a double tap", async () => {
    const { services } = await openRecord()
    const shareContent = jest.spyOn(services.sharing, "shareContent")

    await doubleTap("button", "Share")

    expect(shareContent).toHaveBeenCalledTimes(1)
  })

  it("reports a failure", async () => {
    captureLoggedErrors()
    await openRecord({}, { behaviors: { files: "fail" } })

    await pressButtons("Share")

    expect(screen.getByText(/^The record couldn’t be shared/)).toBeOnTheScreen()
  })
})

describe("Delete", () => {
  it("returns to the other records", async () => {
    await openRecord()

    await pressButtons("Delete record", "Delete")

    expect(screen.getByText("PIN · 4 attempts")).toBeOnTheScreen()
  })

  it.each([
    ["succeed", true],
    ["hang", false],
    ["fail", false],
  ])("with storage set to %s, reports success: %s", async (storage, isReported) => {
    captureLoggedErrors()
    await openRecord({}, { behaviors: { storage } })

    await pressButtons("Delete record", "Delete")

    expect(screen.queryByText("Record deleted") !== null).toBe(isReported)
  })

  it("cannot be confirmed for the record that View opens meanwhile", async () => {
    const app = await openRecord()
    await pressButtons("Delete record")

    await failAndUnlock(app, "View")

    expect(screen.getByRole("heading", { name: "What they drew" })).toBeOnTheScreen()
    expect(screen.queryByRole("button", { name: "Delete" })).not.toBeOnTheScreen()
  })
})
