import { flushPromises, type TestApp } from "./stores"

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
