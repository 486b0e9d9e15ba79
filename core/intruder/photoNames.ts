/** An id never contains this character. */
const SEPARATOR = "~"

/** A photo's file name starts with its event's id, which is known even if the event is unreadable. */
export function createPhotoNamePrefix(eventId: string): string {
  return eventId + SEPARATOR
}

/** Returns null for a photo of format 1, whose name has no prefix. */
export function getPhotoEventId(path: string): string | null {
  const name = path.slice(path.lastIndexOf("/") + 1)
  return name.includes(SEPARATOR) ? name.split(SEPARATOR)[0] : null
}
