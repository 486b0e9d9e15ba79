import { observable, runInAction } from "mobx"

import { applyEventChanges, type EventChange } from "@core/intruder/eventOrder"
import type { IntruderEvent } from "@core/intruder/intruderEvent"

const UNSENT_STATUSES = ["queued", "failed"] as const
export type UnsentStatus = (typeof UNSENT_STATUSES)[number]

/**
 * The events in memory, as immutable plain objects. Neither a change nor a look-up visits every
 * event, because with a long log that would block the lock screen.
 */
export class EventIndex {
  /** Newest first. */
  readonly sortedEvents = observable.box<IntruderEvent[]>([], { deep: false })
  /** The part of sortedEvents that has `isNew`. */
  readonly newEvents = observable.box<IntruderEvent[]>([], { deep: false })
  readonly eventsById = observable.map<string, IntruderEvent>([], { deep: false })
  readonly eventsByAlertStatus = {
    queued: observable.map<string, IntruderEvent>([], { deep: false }),
    failed: observable.map<string, IntruderEvent>([], { deep: false }),
  }

  applyChanges(changes: EventChange[]): void {
    runInAction(() => {
      this.sortedEvents.set(applyEventChanges(this.sortedEvents.get(), changes))
      this.newEvents.set(applyEventChanges(this.newEvents.get(), selectNewEventChanges(changes)))
      for (const { previous, next } of changes) {
        if (previous) this.removeEvent(previous)
        if (next) this.addEvent(next)
      }
    })
  }

  private addEvent(event: IntruderEvent): void {
    this.eventsById.set(event.id, event)
    for (const status of UNSENT_STATUSES) {
      const hasStatus = event.alerts.some((alert) => alert.status === status)
      if (hasStatus) this.eventsByAlertStatus[status].set(event.id, event)
    }
  }

  private removeEvent(event: IntruderEvent): void {
    this.eventsById.delete(event.id)
    for (const status of UNSENT_STATUSES) this.eventsByAlertStatus[status].delete(event.id)
  }
}

/** Returns the effect of `changes` on a list that holds only the events with `isNew`. */
function selectNewEventChanges(changes: EventChange[]): EventChange[] {
  return changes.flatMap((change): EventChange[] => {
    const previous = change.previous?.isNew ? change.previous : undefined
    if (change.next?.isNew) return [{ previous, next: change.next }]
    return previous ? [{ previous }] : []
  })
}
