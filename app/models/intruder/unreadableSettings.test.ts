import { captureLoggedErrors } from "@test/support/loggedErrors"
import {
  createTestApp,
  failAttempts,
  loadTestApp,
  restartStores,
  startStores,
} from "@test/support/stores"

describe.each([
  ["malformed", "{"],
  ["of a newer format", JSON.stringify({ version: 99, value: {} })],
])("intruder settings that are %s", (_name, intruderSettings) => {
  function startApp() {
    captureLoggedErrors()
    return startStores({ storage: { intruderSettings } })
  }

  it("allow no photo", async () => {
    const app = await startApp()
    const capturePhoto = jest.spyOn(app.services.camera, "capturePhoto")

    await failAttempts(app, 3)

    expect(capturePhoto).not.toHaveBeenCalled()
  })

  it("leave capture off after a restart", async () => {
    const app = await restartStores(await startApp())

    expect(app.intruderSettings.value.enabled).toBe(false)
  })

  it("let the owner turn capture on again", async () => {
    const app = await startApp()

    app.intruderSettings.updateValue({ enabled: true })
    await failAttempts(app, 3)

    expect(app.intruderLogStore.latestEvent.photos).toHaveLength(1)
  })
})

it("has capture on when no intruder settings were ever stored", async () => {
  const app = await loadTestApp(createTestApp({}))

  expect(app.intruderSettings.value.enabled).toBe(true)
})
