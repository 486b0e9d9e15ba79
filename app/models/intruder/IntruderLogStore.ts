import { runInAction } from "mobx"
import { getEnv, type Instance, types } from "mobx-state-tree"

import { assignSortKey, type EventChange } from "@core/intruder/eventOrder"
import type { IntruderEvent } from "@core/intruder/intruderEvent"
import { logError } from "@/utils/logger"

import type { Environment } from "../environment"
import { EventIndex, type UnsentStatus } from "./EventIndex"

/** The number of events that one task reads, rewrites or deletes. It has to fit in a frame. */
const BATCH_SIZE = 25

export type EventUpdate = (
  event: IntruderEvent
) => Partial<Omit<IntruderEvent, "id" | "occurredAt" | "sortKey">>
type ChangeListener = (changes: EventChange[]) => void

const IntruderLogModel = types
  .model("IntruderLogStore")
  .volatile(() => ({ index: new EventIndex(), isLoaded: false }))
  .views(({ index }) => ({
    /** Newest first. Until isLoaded, it holds the new events and those read so far. */
    get events(): IntruderEvent[] {
      return index.sortedEvents.get()
    },
    get latestEvent(): IntruderEvent | undefined {
      return index.sortedEvents.get().at(0)
    },
    get eventCount(): number {
      return index.eventsById.size
    },
    /** The events that the owner has not opened, newest first. */
    get newEvents(): IntruderEvent[] {
      return index.newEvents.get()
    },
    get newEventCount(): number {
      return index.newEvents.get().length
    },
    findEvent(id: string): IntruderEvent | undefined {
      return index.eventsById.get(id)
    },
    getEventsWithAlerts(status: UnsentStatus): IntruderEvent[] {
      return [...index.eventsByAlertStatus[status].values()]
    },
  }))
  .actions((self) => ({
    completeLoading(): void {
      self.isLoaded = true
    },
  }))
  .actions((self) => {
    const { fileStore, persistence } = getEnv<Environment>(self)
    const collection = persistence.openCollection("intruderEvent")
    const listeners: ChangeListener[] = []
    /** Events that are being, or have been, deleted. A late read or write must not restore them. */
    const deletedIds = new Set<string>()
    /** The events that were added before isLoaded, oldest first. */
    const earlyEventIds: string[] = []

    function writeEvent(event: IntruderEvent): void {
      if (!deletedIds.has(event.id)) collection.writeEntry(event)
    }

    function applyChanges(changes: EventChange[]): void {
      self.index.applyChanges(changes)
      for (const { next } of changes) {
        if (next) writeEvent(next)
      }
      for (const listener of listeners) listener(changes)
    }

    /** An event that is already in memory is newer than its stored copy, so it is kept. */
    async function readEvents(ids: string[]): Promise<void> {
      const events = await collection.readEntries(ids)
      const absentEvents = events.filter(({ id }) => !self.findEvent(id) && !deletedIds.has(id))
      self.index.applyChanges(absentEvents.map((next) => ({ next })))
    }

    function findEvents(ids: string[]): IntruderEvent[] {
      return [...new Set(ids)].flatMap((id) => self.findEvent(id) ?? [])
    }

    /** Moves the early events above the stored ones, which were unknown when they were added. */
    function reorderEarlyEvents(): void {
      const events = findEvents(earlyEventIds)
      self.index.applyChanges(events.map((previous) => ({ previous })))
      for (const event of events) {
        const next = assignSortKey(event, self.latestEvent)
        self.index.applyChanges([{ next }])
        if (next !== event) writeEvent(next)
      }
    }

    /** Skips the events that have been deleted. */
    function updateEvents(ids: string[], getChanges: EventUpdate): void {
      applyChanges(
        findEvents(ids).map((previous) => ({
          previous,
          next: { ...previous, ...getChanges(previous) },
        }))
      )
    }

    /** Stops after a batch that is not stored, because every later write would retry them all. */
    async function updateEventsInBatches(ids: string[], getChanges: EventUpdate): Promise<void> {
      for (const [index, batch] of splitIntoBatches(ids).entries()) {
        if (index > 0 && !(await persistence.writer.flushWrites())) return
        updateEvents(batch, getChanges)
      }
    }

    /** Resolves with whether it succeeded. The key goes first, so that a failure keeps the photos. */
    async function removeFromStorage(event: IntruderEvent): Promise<boolean> {
      deletedIds.add(event.id)
      try {
        await collection.deleteEntry(event)
        await Promise.all(event.photos.map(({ path }) => fileStore.removeFile(path)))
        return true
      } catch (error) {
        logError("Deleting an intruder event", error)
        deletedIds.delete(event.id)
        findEvents([event.id]).forEach(writeEvent)
        return false
      }
    }

    async function deleteBatch(ids: string[]): Promise<void> {
      const events = findEvents(ids)
      const results = await Promise.all(events.map(removeFromStorage))
      const removedEvents = findEvents(getIds(events).filter((_id, index) => results[index]))
      applyChanges(removedEvents.map((previous) => ({ previous })))
      // A capture in progress can add a photo during the removal.
      const changedEvents = removedEvents.filter((event) => !events.includes(event))
      const photos = changedEvents.flatMap((event) => event.photos)
      await Promise.all(photos.map(({ path }) => fileStore.removeFile(path)))
      const keptEvent = events[results.indexOf(false)]
      if (keptEvent) throw new Error(`The event with id "${keptEvent.id}" was not deleted`)
    }

    return {
      updateEvents,
      updateEventsInBatches,

      /** `listener` receives every insertion, update and deletion, but not what is read. */
      addChangeListener(listener: ChangeListener): void {
        listeners.push(listener)
      },
      loadEvent(id: string): Promise<void> {
        return readEvents([id])
      },
      async loadEvents(): Promise<void> {
        for (const ids of splitIntoBatches(await collection.listIds())) await readEvents(ids)
        runInAction(reorderEarlyEvents)
        self.completeLoading()
      },

      /** Adds `event` as the latest one, even if the date has been set back. */
      addEvent(event: IntruderEvent): void {
        if (!self.isLoaded) earlyEventIds.push(event.id)
        applyChanges([{ next: assignSortKey(event, self.latestEvent) }])
      },
      /** Adds `event`, or replaces the one with its id. */
      putEvent(event: IntruderEvent): void {
        applyChanges([{ previous: self.findEvent(event.id), next: event }])
      },
      updateEvent(id: string, getChanges: EventUpdate): void {
        updateEvents([id], getChanges)
      },
      markOpened(id: string): void {
        if (self.findEvent(id)?.isNew) updateEvents([id], () => ({ isNew: false }))
      },
      markAllOpened(): Promise<void> {
        return updateEventsInBatches(getIds(self.newEvents), () => ({ isNew: false }))
      },
      /** Resolves once the deletion is stored. Otherwise it rejects, and the remaining events stay. */
      async deleteEvents(events: IntruderEvent[]): Promise<void> {
        for (const batch of splitIntoBatches(events)) await deleteBatch(getIds(batch))
      },
    }
  })

function getIds(events: IntruderEvent[]): string[] {
  return events.map((event) => event.id)
}

function splitIntoBatches<T>(items: T[]): T[][] {
  return Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, index) =>
    items.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE)
  )
}

export type IntruderLogStore = Instance<typeof IntruderLogModel>

export function createIntruderLogStore(environment: Environment): IntruderLogStore {
  return IntruderLogModel.create({}, environment)
}
