/** An id never contains this character. */
const SEPARATOR = "~"

/** A photo's file name starts with its event's id, which is known even if the event is unreadable. */
export function createPhotoNamePrefix(eventId: string): string {
  return eventId + SEPARATOR
}

/** A photo of format 1 has no prefix, so it may belong to any event. */
export function canPhotoBelongTo(path: string, eventIds: Set<string>): boolean {
  const name = path.slice(path.lastIndexOf("/") + 1)
  return name.includes(SEPARATOR) ? eventIds.has(name.split(SEPARATOR)[0]) : eventIds.size > 0
}
