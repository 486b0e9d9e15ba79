import { SAMPLE_RECOVERY_PIN } from "@dev/samples/sampleOwner"
import { startStores } from "@test/support/stores"

it("reports each authentication with the id of its own lock", async () => {
  const app = await startStores()
  const reportAuthentication = jest.spyOn(app.services.lock, "reportAuthentication")

  app.unlockStore.submitRecoveryPin(SAMPLE_RECOVERY_PIN)
  app.services.lock.requestLock()
  app.unlockStore.submitRecoveryPin(SAMPLE_RECOVERY_PIN)

  expect(reportAuthentication.mock.calls).toEqual([[1], [2]])
})

it("ignores input during the unlock animation", async () => {
  const app = await startStores()
  app.unlockStore.submitRecoveryPin(SAMPLE_RECOVERY_PIN)

  expect(app.unlockStore.submitRecoveryPin("0000")).toBe("ignored")
})

it("ignores the time PIN in Gesture mode", async () => {
  const app = await startStores({ timePin: {} })

  expect(app.unlockStore.submitTimePin("0935")).toBe("ignored")
})

it("starts the settings Activity to open an event", async () => {
  const app = await startStores({ events: [{}] })
  const requestDismiss = jest.spyOn(app.services.lock, "requestDismiss")

  app.unlockStore.openEvent("event-0")

  expect(requestDismiss).toHaveBeenCalledWith({ shouldOpenSettings: true })
})
