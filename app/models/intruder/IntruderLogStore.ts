import { getEnv, type Instance, types } from "mobx-state-tree"

import type { IntruderEvent } from "@core/intruder/intruderEvent"
import type { MailAlert } from "@core/mail/mailAlert"

import type { Environment } from "../environment"

const READ_BATCH_SIZE = 50

const IntruderLogModel = types
  .model("IntruderLogStore")
  .volatile(() => ({
    /** Newest first. They are immutable plain objects, because thousands of tree nodes load slowly. */
    events: [] as IntruderEvent[],
    isLoaded: false,
  }))
  .views((self) => ({
    get unseenEvents(): IntruderEvent[] {
      return self.events.filter((event) => !event.seen)
    },
    findEvent(id: string | null): IntruderEvent | undefined {
      return self.events.find((event) => event.id === id)
    },
  }))
  .actions((self) => {
    const collection = getEnv<Environment>(self).persistence.openCollection("intruderEvent")

    /** An event that is already in memory is newer than its stored copy, so it is kept. */
    function mergeEvents(events: IntruderEvent[]): void {
      const eventsById = new Map([...events, ...self.events].map((event) => [event.id, event]))
      self.events = [...eventsById.values()].sort(
        (first, second) => second.occurredAt - first.occurredAt
      )
    }

    /** Does nothing when the event has been deleted. */
    function updateEvent(
      id: string,
      getChanges: (event: IntruderEvent) => Partial<IntruderEvent>
    ): void {
      const previousEvent = self.findEvent(id)
      if (!previousEvent) return
      const updatedEvent = { ...previousEvent, ...getChanges(previousEvent) }
      self.events = self.events.map((event) => (event === previousEvent ? updatedEvent : event))
      collection.writeEntry(updatedEvent)
    }

    return {
      mergeEvents,
      updateEvent,
      completeLoading(events: IntruderEvent[]): void {
        mergeEvents(events)
        self.isLoaded = true
      },
      addEvent(event: IntruderEvent): void {
        mergeEvents([event])
        collection.writeEntry(event)
      },
      updateAlert(eventId: string, alertId: string, update: (alert: MailAlert) => MailAlert): void {
        updateEvent(eventId, ({ alerts }) => ({
          alerts: alerts.map((alert) => (alert.id === alertId ? update(alert) : alert)),
        }))
      },
      markEventsSeen(events: IntruderEvent[]): void {
        const seenEvents = new Map(events.map((event) => [event.id, { ...event, seen: true }]))
        self.events = self.events.map((event) => seenEvents.get(event.id) ?? event)
        seenEvents.forEach((event) => collection.writeEntry(event))
      },
      removeEvents(ids: Set<string>): void {
        self.events = self.events.filter((event) => !ids.has(event.id))
      },
    }
  })
  .actions((self) => {
    const { fileStore, persistence } = getEnv<Environment>(self)
    const collection = persistence.openCollection("intruderEvent")

    function getPhotoPaths(ids: Set<string>): string[] {
      return self.events.flatMap((event) => (ids.has(event.id) ? event.photoPaths : []))
    }

    async function removePhotos(paths: Iterable<string>): Promise<void> {
      await Promise.all(Array.from(paths, (path) => fileStore.removeFile(path)))
    }

    /** Rejects, and keeps the events, when a photo cannot be removed: no photo is left unlisted. */
    async function deleteEvents(events: IntruderEvent[]): Promise<void> {
      const ids = new Set(events.map((event) => event.id))
      const removedPaths = new Set(getPhotoPaths(ids))
      await removePhotos(removedPaths)
      await collection.deleteEntries(events)
      // A capture in progress can add a photo during the removal.
      const addedPaths = getPhotoPaths(ids).filter((path) => !removedPaths.has(path))
      self.removeEvents(ids)
      await removePhotos(addedPaths)
    }

    return {
      async loadEvent(id: string): Promise<void> {
        self.mergeEvents(await collection.readEntries([id], READ_BATCH_SIZE))
      },
      async loadEvents(): Promise<void> {
        self.completeLoading(
          await collection.readEntries(await collection.listIds(), READ_BATCH_SIZE)
        )
      },
      deleteEvents,
      async deleteAllEvents(): Promise<void> {
        await deleteEvents(self.events)
        // A photo belongs to no event if the process ended before its path was written.
        await fileStore.removeDirectory("photos")
      },
    }
  })

export type IntruderLogStore = Instance<typeof IntruderLogModel>

export function createIntruderLogStore(environment: Environment): IntruderLogStore {
  return IntruderLogModel.create({}, environment)
}
