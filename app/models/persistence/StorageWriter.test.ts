import { encodeValue } from "@core/storage/storedFormat"
import { captureLoggedErrors } from "@test/support/loggedErrors"
import { createPendingPromise, createTestApp, flushPromises } from "@test/support/stores"

import { StorageReader } from "./StorageReader"
import { StorageWriter, WRITE_TIMEOUT_MS } from "./StorageWriter"

function createWriter() {
  captureLoggedErrors()
  const app = createTestApp({ storage: { first: encodeValue("old") } })
  const { clock, storage } = app.services
  return {
    ...app,
    storage,
    writer: new StorageWriter(storage, clock, new StorageReader(storage, clock)),
  }
}

it("writes only the last of several values from one task", async () => {
  const { storage, writer } = createWriter()
  const setItem = jest.spyOn(storage, "setItem")

  writer.enqueueWrite("first", 1)
  writer.enqueueWrite("first", 2)
  await flushPromises()

  expect(setItem.mock.calls).toEqual([["first", encodeValue(2)]])
})

describe("a write that hangs", () => {
  async function startHangingWrite() {
    const app = createWriter()
    jest.spyOn(app.storage, "setItem").mockImplementationOnce(createPendingPromise)
    app.writer.enqueueWrite("first", 1)
    await flushPromises()
    return app
  }

  it("does not delay another key", async () => {
    const { device, writer } = await startHangingWrite()

    writer.enqueueWrite("second", 2)
    await flushPromises()

    expect(device.storage.second).toBe(encodeValue(2))
  })

  it("is reported after the timeout", async () => {
    const { writer } = await startHangingWrite()

    await jest.advanceTimersByTimeAsync(WRITE_TIMEOUT_MS)

    expect([...writer.failedKeys]).toEqual(["first"])
  })

  it("delays the next value of its key only until the timeout", async () => {
    const { device, writer } = await startHangingWrite()

    writer.enqueueWrite("first", 2)
    await jest.advanceTimersByTimeAsync(WRITE_TIMEOUT_MS)

    expect(device.storage.first).toBe(encodeValue(2))
  })
})

describe("commitChange", () => {
  const change = { key: "first", value: "new", previousValue: "old" }

  it("restores the previous value when a write completes after its timeout", async () => {
    const { device, updateDevice, writer } = createWriter()
    updateDevice({ behaviors: { storage: "hang" } })
    writer.commitChange(change).catch(() => undefined)
    await jest.advanceTimersByTimeAsync(10 * WRITE_TIMEOUT_MS)

    updateDevice({ behaviors: {} })
    await flushPromises()

    expect(device.storage.first).toBe(encodeValue("old"))
  })

  it("keeps a removal when a background write of the same key starts during it", async () => {
    const { device, writer } = createWriter()
    const commit = writer.commitChange({ ...change, value: undefined })

    writer.enqueueWrite("first", "updated")
    await commit

    expect(device.storage.first).toBeUndefined()
  })
})
