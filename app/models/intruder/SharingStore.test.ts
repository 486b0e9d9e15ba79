import { EMAIL_SETTINGS } from "@test/support/ownerState"
import { failAttempts, restartStores, startStores } from "@test/support/stores"

import { SHARED_COPY_LIFETIME_MS } from "./SharingStore"

async function shareCapturedEvent() {
  const app = await startStores({ intruderSettings: { ...EMAIL_SETTINGS, locationEnabled: true } })
  await failAttempts(app, 3)
  await app.sharingStore.shareEvent(app.intruderLogStore.latestEvent)
  return app
}

function listCopies({ device }) {
  return Object.keys(device.files).filter((path) => path.startsWith("/shared/"))
}

it("shares only the time, attempts, location and photos", async () => {
  const app = await shareCapturedEvent()

  const [{ path }] = app.intruderLogStore.latestEvent.photos
  expect(app.device.sharedContent).toEqual({
    subject: "Someone tried to unlock my phone (3 attempts)",
    message: [
      "Someone tried to unlock my phone (3 attempts)",
      "",
      "Time: Friday, 8 January 2027, 21:35 (GMT+00:00)",
      "Wrong attempts: 3 gestures",
      "Location: 51.50797, -0.12803 (within 20 m)",
      "Map: https://www.google.com/maps/search/?api=1&query=51.50797%2C-0.12803",
    ].join("\n"),
    photos: [{ path, name: "Paraph-2027-01-08-213500-1.jpg" }],
  })
})

it("leaves out a photo whose file is missing", async () => {
  const app = await startStores({ events: [{ photos: [{ path: "/photos/a", takenAt: null }] }] })

  await app.sharingStore.shareEvent(app.intruderLogStore.latestEvent)

  expect(app.device.sharedContent.photos).toEqual([])
})

it("removes the copies after their lifetime", async () => {
  const app = await shareCapturedEvent()

  await jest.advanceTimersByTimeAsync(SHARED_COPY_LIFETIME_MS)

  expect(listCopies(app)).toEqual([])
})

it("gives the copies of a later share their whole lifetime", async () => {
  const app = await shareCapturedEvent()
  await jest.advanceTimersByTimeAsync(SHARED_COPY_LIFETIME_MS - 1)

  await app.sharingStore.shareEvent(app.intruderLogStore.latestEvent)
  await jest.advanceTimersByTimeAsync(SHARED_COPY_LIFETIME_MS - 1)

  expect(listCopies(app)).not.toEqual([])
})

it("removes the copies with the record", async () => {
  const app = await shareCapturedEvent()

  await app.intruderLogStore.deleteEvents(app.intruderLogStore.events)

  expect(listCopies(app)).toEqual([])
})

it("removes the copies at the next start", async () => {
  const restartedApp = await restartStores(await shareCapturedEvent())

  expect(listCopies(restartedApp)).toEqual([])
})
