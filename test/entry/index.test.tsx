import { AppRegistry } from "react-native"
import { fireEvent, render, screen } from "@testing-library/react-native"

import { fr } from "@/i18n/fr"
import { bootDevice, engageLock, pressPowerButton, updateDevice } from "@dev/device"

import { advanceTime, drawShape, pressButtons, runAndSettle } from "../support/input"
import { captureLoggedErrors } from "../support/loggedErrors"
import { createOwnerState, EMAIL_SETTINGS, MINUTE_MS, START_TIME } from "../support/ownerState"
import { installNativeModules } from "./nativeModules"

/** Hermes has only Collator, DateTimeFormat, NumberFormat and getCanonicalLocales. */
const MISSING_INTL_APIS = [
  "DisplayNames",
  "DurationFormat",
  "ListFormat",
  "Locale",
  "PluralRules",
  "RelativeTimeFormat",
  "Segmenter",
  "supportedValuesOf",
]

const device = bootDevice(
  createOwnerState({ intruderSettings: { ...EMAIL_SETTINGS, notifyOnUnlock: false } })
)
const nativeModules = installNativeModules(device)
let rejectionTracker
let entryPoint: ReturnType<typeof loadEntryPoint>

/** Runs index.ts, as a process does once, and returns what it has registered. */
function loadEntryPoint() {
  const registerComponent = jest.spyOn(AppRegistry, "registerComponent")
  const registerHeadlessTask = jest.spyOn(AppRegistry, "registerHeadlessTask")
  const setWrapper = jest.spyOn(AppRegistry, "setWrapperComponentProvider")
  jest.requireActual("../../index")
  return {
    Wrapper: setWrapper.mock.lastCall[0](),
    LockRoot: Object.fromEntries(registerComponent.mock.calls).ParaphLock(),
    runMailTask: Object.fromEntries(registerHeadlessTask.mock.calls).MailQueue(),
  }
}

async function renderLockRoot() {
  const { Wrapper, LockRoot } = entryPoint
  engageLock(device)
  render(
    <Wrapper>
      <LockRoot />
    </Wrapper>
  )
  await advanceTime(0)
}

beforeAll(() => {
  for (const name of MISSING_INTL_APIS) Reflect.deleteProperty(Intl, name)
  global.HermesInternal = {
    enablePromiseRejectionTracker: (options) => (rejectionTracker = options),
  }
  jest.useFakeTimers({ now: START_TIME })
  entryPoint = loadEntryPoint()
})

it("unlocks by drawing", async () => {
  await renderLockRoot()

  await drawShape("Z")
  await advanceTime(1_000)

  expect(nativeModules.ParaphLock.requestDismiss).toHaveBeenCalledWith(false)
})

describe("with the screen off and no insets event", () => {
  beforeEach(async () => {
    updateDevice(device, { isScreenOn: false })
    await renderLockRoot()
  })
  afterEach(() => runAndSettle(() => updateDevice(device, { isScreenOn: true })))

  it("renders the lock screen", () => {
    expect(screen.getByText("Draw to unlock")).toBeOnTheScreen()
  })

  it("keeps the same canvas mounted at wake", async () => {
    const canvas = screen.getByRole("img", { name: "Drawing area" })

    await runAndSettle(() => pressPowerButton(device))
    fireEvent(screen.getByTestId("lock-window"), "layout")

    expect(screen.getByRole("img", { name: "Drawing area" })).toBe(canvas)
  })
})

it("sends an alert that was queued offline when the mail task runs", async () => {
  updateDevice(device, { isAirplaneMode: true })
  await renderLockRoot()
  for (const shape of ["O", "O", "O"] as const) await drawShape(shape)
  await advanceTime(MINUTE_MS)
  updateDevice(device, { isAirplaneMode: false })

  await runAndSettle(entryPoint.runMailTask)

  expect(nativeModules.ParaphMail.send).toHaveBeenCalledWith(
    expect.objectContaining({ host: "smtp.gmail.com" }),
    expect.objectContaining({ subject: "Someone tried to unlock your phone (3 attempts)" })
  )
})

describe("after a change to French", () => {
  beforeEach(() => updateDevice(device, { languageTag: "fr-FR" }))
  afterEach(() => runAndSettle(() => updateDevice(device, { languageTag: "en-GB" })))

  it("uses the singular for a count of 0", async () => {
    await renderLockRoot()

    await pressButtons(fr.lock.useRecoveryPin)

    const expectedLabel = fr.keypad.digitCount_one.replace("{{count}}", "0")
    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen()
  })
})

it("logs a rejection that nothing handles", () => {
  const loggedErrors = captureLoggedErrors()

  rejectionTracker.onUnhandled(1, new Error("simulated failure"))

  expect(loggedErrors).toEqual([expect.stringContaining("simulated failure")])
})
