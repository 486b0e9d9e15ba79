/** docs/stored-format.md describes each value, and how to change this number. */
const FORMAT_VERSION = 1

export function encodeValue(value: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, value })
}

/** Returns undefined when `json` is malformed or has another format version. */
export function decodeValue(json: string): unknown {
  try {
    const { version, value } = JSON.parse(json)
    return version === FORMAT_VERSION ? value : undefined
  } catch {
    return undefined
  }
}
