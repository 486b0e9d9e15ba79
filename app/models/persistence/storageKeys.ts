/** Each of these keys holds the snapshot of one store. */
export const STORE_KEYS = [
  "settings",
  "timePassword",
  "attempts",
  "appearance",
  "intruderSettings",
  "capture",
] as const
export type StoreKey = (typeof STORE_KEYS)[number]

/** Each entry of these collections has its own key, "<collection>/<id>". */
const COLLECTION_NAMES = ["gesture", "intruderEvent"] as const
export type CollectionName = (typeof COLLECTION_NAMES)[number]

export const QUARANTINE_PREFIX = "quarantine/"

/** Returns the store or collection that `key`, quarantined or not, belongs to. */
export function getKeyCategory(key: string): StoreKey | CollectionName | undefined {
  const [firstSegment] = key.replace(QUARANTINE_PREFIX, "").split("/")
  return [...STORE_KEYS, ...COLLECTION_NAMES].find((category) => category === firstSegment)
}
