import { createPendingPromise, flushPromises, loadTestApp, type TestApp } from "./stores"

/** Delays the results of reading keys with `keyPrefix`. Returns a function that delivers them. */
export function blockReads({ services: { storage } }: TestApp, keyPrefix: string) {
  let unblock: () => void
  const unblocking = new Promise<void>((resolve) => (unblock = resolve))
  const { getMany } = storage
  storage.getMany = async (keys) => {
    const values = await getMany(keys)
    if (keys.some((key) => key.startsWith(keyPrefix))) await unblocking
    return values
  }
  return () => {
    unblock()
    return flushPromises()
  }
}

/** Delays the next call of `methodName` for `key`. Returns a function that applies it. */
export function blockWrite({ services: { storage } }: TestApp, methodName: string, key: string) {
  let unblock: () => void
  const unblocking = new Promise<void>((resolve) => (unblock = resolve))
  const applyWrite = storage[methodName]
  storage[methodName] = async (itemKey, json) => {
    if (itemKey === key) {
      storage[methodName] = applyWrite
      await unblocking
    }
    return applyWrite(itemKey, json)
  }
  return () => {
    unblock()
    return flushPromises()
  }
}

/** Loads `app`, whose writes hang after the first `writeLimit`. Resolves with the number started. */
export async function loadWithWriteLimit(app: TestApp, writeLimit: number) {
  let writeCount = 0
  for (const methodName of ["setItem", "removeItem"]) {
    const applyWrite = app.services.storage[methodName]
    app.services.storage[methodName] = (...writeArguments) => {
      writeCount += 1
      return writeCount > writeLimit ? createPendingPromise() : applyWrite(...writeArguments)
    }
  }
  await loadTestApp(app)
  return writeCount
}
