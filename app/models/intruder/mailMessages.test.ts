import { ALL_GRANTS } from "@dev/samples/sampleOwner"
import { captureLoggedErrors } from "@test/support/loggedErrors"
import { captureWithEmail } from "@test/support/mail"
import { EMAIL_SETTINGS, MINUTE_MS } from "@test/support/ownerState"
import { failAttempts, flushPromises, sendPin } from "@test/support/stores"

import { BATTERY_TIMEOUT_MS } from "./MailQueueStore"

it("describes the capture, the phone and how to find it", async () => {
  const app = await captureWithEmail({ battery: { levelPercent: 41, isCharging: false } })

  expect(app.device.outbox[0].body.split("\n")).toEqual([
    "Someone tried to unlock your phone (3 attempts).",
    "",
    "Time: Friday, 8 January 2027, 21:35 (GMT+00:00)",
    "Wrong attempts: 3 gestures",
    "Phone: Pixel 8",
    "Battery: 41%",
    "",
    "The front-camera photo is attached.",
    "",
    expect.stringContaining("find, lock or erase it"),
    "https://www.google.com/android/find",
    "",
    "Sent by Paraph from your phone.",
  ])
})

it("reports each capture as it was then, however late it is sent", async () => {
  const battery = { levelPercent: 41, isCharging: false }
  const app = await captureWithEmail({ isAirplaneMode: true, battery })
  await jest.advanceTimersByTimeAsync(2 * MINUTE_MS)
  app.updateDevice({ battery: { ...battery, levelPercent: 0 } })
  await failAttempts(app, 2)
  await sendPin(app, "recovery", "1111")

  app.updateDevice({ isAirplaneMode: false })
  await flushPromises()

  expect(app.device.outbox.map(({ body }) => body)).toEqual([
    expect.stringMatching(/21:37.*: 5 gestures, 1 recovery PIN\n.*Battery: 0%/s),
    expect.stringMatching(/21:35.*: 3 gestures\n.*Battery: 41%/s),
  ])
})

it.each(["fail", "hang"] as const)(
  "omits a battery level whose read is set to %s",
  async (battery) => {
    captureLoggedErrors()
    const app = await captureWithEmail({ behaviors: { battery } })

    await jest.advanceTimersByTimeAsync(BATTERY_TIMEOUT_MS)

    expect(app.device.outbox).toMatchObject([{ body: expect.not.stringContaining("Battery") }])
  }
)

it("says why there is no photo", async () => {
  captureLoggedErrors()

  const app = await captureWithEmail({ behaviors: { camera: "fail" } })

  expect(app.device.outbox[0].body).toContain("There is no photo. The camera was busy")
})

it("sends the alert without a photo whose file is missing", async () => {
  const app = await captureWithEmail({ isAirplaneMode: true })

  app.updateDevice({ files: {}, isAirplaneMode: false })
  await flushPromises()

  expect(app.device.outbox).toMatchObject([
    { attachmentPath: null, body: expect.stringContaining("The photo is no longer on the phone.") },
  ])
})

describe("with location turned on", () => {
  const LOCATION_OPTIONS = {
    intruderSettings: { ...EMAIL_SETTINGS, locationEnabled: true },
    grants: { ...ALL_GRANTS, location: true },
  }

  it("gives the coordinates, their accuracy and a map link", async () => {
    const app = await captureWithEmail(LOCATION_OPTIONS)

    expect(app.device.outbox[0].body).toMatch(
      /^Location: [\d.]+, [-\d.]+ \(within \d+\sm\)\nMap: https:/m
    )
  })

  it("says after 10 s why there is no location", async () => {
    captureLoggedErrors()
    const app = await captureWithEmail({ ...LOCATION_OPTIONS, behaviors: { location: "hang" } })

    await jest.advanceTimersByTimeAsync(10_000)

    expect(app.device.outbox[0].body).toContain("Location: unknown. The phone hasn’t reported")
  })
})
