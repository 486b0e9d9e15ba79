import { createProtectedStatus } from "@dev/samples/systemStatus"
import { updateSystemStatus } from "@dev/standIns/protectionService"
import { captureLoggedErrors } from "@test/support/loggedErrors"
import { START_TIME } from "@test/support/ownerState"
import {
  createPendingPromise,
  flushPromises,
  restartStores,
  startStores,
} from "@test/support/stores"

import { STATUS_TIMEOUT_MS } from "./ProtectionStore"

const systemStatus = createProtectedStatus(START_TIME)

it("keeps a confirmation across a restart", async () => {
  const app = await startStores({ systemStatus: { ...systemStatus, manufacturer: "samsung" } })
  await app.protectionStore.saveConfirmation("neverSleeping", true)

  const { protectionStore } = await restartStores(app)
  await protectionStore.refreshStatus()

  expect(protectionStore.confirmedSteps).toEqual(["neverSleeping"])
})

it("keeps both of two overlapping confirmations", async () => {
  const { protectionStore } = await startStores({
    systemStatus: { ...systemStatus, manufacturer: "Xiaomi" },
  })
  await protectionStore.refreshStatus()

  await Promise.all([
    protectionStore.saveConfirmation("popupWindows", true),
    protectionStore.saveConfirmation("autostart", true),
  ])

  expect(protectionStore.confirmedSteps).toEqual(["popupWindows", "autostart"])
})

it("reads nothing while the phone is locked", async () => {
  const app = await startStores({ systemStatus })
  const getSystemStatus = jest.spyOn(app.services.protection, "getSystemStatus")

  app.protectionStore.watchStatus()
  updateSystemStatus(app.device, { battery: "optimized" })
  await flushPromises()

  expect(getSystemStatus).not.toHaveBeenCalled()
})

it("ignores the timeout of a read that a newer one has replaced", async () => {
  captureLoggedErrors()
  const { protectionStore, services } = await startStores({ systemStatus })
  jest.spyOn(services.protection, "getSystemStatus").mockReturnValueOnce(createPendingPromise())

  void protectionStore.refreshStatus()
  await protectionStore.refreshStatus()
  await jest.advanceTimersByTimeAsync(STATUS_TIMEOUT_MS)

  expect(protectionStore.verdict).toBe("protected")
})
