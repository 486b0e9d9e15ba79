import type { IntruderEvent } from "./intruderEvent"

/** An insertion, an update or a removal. An update keeps `id`, `occurredAt` and `sortKey`. */
export type EventChange =
  { previous?: IntruderEvent; next: IntruderEvent } | { previous: IntruderEvent; next?: undefined }

/**
 * Returns `events`, which are sorted newest first, with `changes` applied, one for each event at
 * most. Unchanged ranges are copied whole, so no JavaScript runs for each event of a long log.
 */
export function applyEventChanges(
  events: IntruderEvent[],
  changes: EventChange[]
): IntruderEvent[] {
  const sortedChanges = [...changes].sort((first, second) =>
    compareEvents(getChangedEvent(first), getChangedEvent(second))
  )
  const ranges: IntruderEvent[][] = []
  let rangeStart = 0
  for (const change of sortedChanges) {
    const index = findSortedIndex(events, getChangedEvent(change))
    ranges.push(events.slice(rangeStart, index), change.next ? [change.next] : [])
    rangeStart = change.previous ? index + 1 : index
  }
  return ([] as IntruderEvent[]).concat(...ranges, events.slice(rangeStart))
}

/** Returns `newEvent`, made to sort as newer than `latestEvent` even if the date was set back. */
export function assignSortKey(
  newEvent: IntruderEvent,
  latestEvent: IntruderEvent | undefined
): IntruderEvent {
  if (!latestEvent || newEvent.occurredAt > getSortKey(latestEvent)) return newEvent
  return { ...newEvent, sortKey: getSortKey(latestEvent) + 1 }
}

function getSortKey(event: IntruderEvent): number {
  return event.sortKey ?? event.occurredAt
}

function getChangedEvent(change: EventChange): IntruderEvent {
  return change.next === undefined ? change.previous : change.next
}

function compareEvents(first: IntruderEvent, second: IntruderEvent): number {
  const keyDifference = getSortKey(second) - getSortKey(first)
  if (keyDifference !== 0) return keyDifference
  if (first.id === second.id) return 0
  return first.id < second.id ? -1 : 1
}

/** Returns the index of `event` in `events`, or the index at which it belongs. */
function findSortedIndex(events: IntruderEvent[], event: IntruderEvent): number {
  let low = 0
  let high = events.length
  while (low < high) {
    const middle = Math.floor((low + high) / 2)
    if (compareEvents(events[middle], event) < 0) low = middle + 1
    else high = middle
  }
  return low
}
