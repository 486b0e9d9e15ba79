import { toJS } from "mobx"

import { SAMPLE_RECOVERY_PIN } from "@dev/samples/sampleOwner"
import { createOwnerState, EMAIL_SETTINGS, MINUTE_MS } from "@test/support/ownerState"
import { blockReads } from "@test/support/storageFaults"
import {
  createTestApp,
  failAttempts,
  sendPin,
  startLoading,
  startStores,
} from "@test/support/stores"

async function startWithPendingSettings(state) {
  const app = createTestApp(state)
  const deliverSettings = blockReads(app, "intruderSettings")
  await startLoading(app)
  return { ...app, deliverSettings }
}

describe("three failures a minute before the intruder settings are read", () => {
  async function failBeforeSettings(intruderSettings) {
    const app = await startWithPendingSettings(createOwnerState({ intruderSettings }))
    const capturePhoto = jest.spyOn(app.services.camera, "capturePhoto")
    await failAttempts(app, 3)
    await jest.advanceTimersByTimeAsync(MINUTE_MS)
    await app.deliverSettings()
    return { ...app, capturePhoto }
  }

  it.each([{ enabled: false }, { threshold: 4 }])("take no photo with %j", async (settings) => {
    const app = await failBeforeSettings(settings)

    expect(app.capturePhoto).not.toHaveBeenCalled()
  })

  it("send the photo when e-mail is on", async () => {
    const app = await failBeforeSettings(EMAIL_SETTINGS)

    expect(app.device.outbox).toMatchObject([
      { subject: expect.stringContaining("3 attempts"), attachmentPath: expect.any(String) },
    ])
  })
})

it("shows no notice that is turned off in settings that have not been read yet", async () => {
  const previousApp = await startStores({ intruderSettings: { notifyOnUnlock: false } })
  await failAttempts(previousApp, 3)
  const app = await startWithPendingSettings(toJS(previousApp.device))

  await sendPin(app, "recovery", SAMPLE_RECOVERY_PIN)

  expect(app.noticeStore.notice).toBeNull()
})
