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
  readonly newEventCount = observable.box(0)
  readonly eventsById = observable.map<string, IntruderEvent>([], { deep: false })
  readonly eventsByAlertStatus = {
    queued: observable.map<string, IntruderEvent>([], { deep: false }),
    failed: observable.map<string, IntruderEvent>([], { deep: false }),
  }

  applyChanges(changes: EventChange[]): void {
    runInAction(() => {
      this.sortedEvents.set(applyEventChanges(this.sortedEvents.get(), changes))
      for (const { previous, next } of changes) {
        if (previous) this.removeEvent(previous)
        if (next) this.addEvent(next)
      }
    })
  }

  private addEvent(event: IntruderEvent): void {
    this.eventsById.set(event.id, event)
    if (event.isNew) this.newEventCount.set(this.newEventCount.get() + 1)
    for (const status of UNSENT_STATUSES) {
      const hasStatus = event.alerts.some((alert) => alert.status === status)
      if (hasStatus) this.eventsByAlertStatus[status].set(event.id, event)
    }
  }

  private removeEvent(event: IntruderEvent): void {
    this.eventsById.delete(event.id)
    if (event.isNew) this.newEventCount.set(this.newEventCount.get() - 1)
    for (const status of UNSENT_STATUSES) this.eventsByAlertStatus[status].delete(event.id)
  }
}
